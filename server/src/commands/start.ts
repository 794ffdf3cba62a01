import { getDatabaseUrl, getListenOptions } from '../config';
import { createServer } from '../createServer';
import { applyMigrations } from '../database/applyMigrations';
import { runWithClient } from '../database/runWithClient';
import { runCommand } from './runCommand';

runCommand(async () => {
  const databaseUrl = getDatabaseUrl(process.env);
  const listenOptions = getListenOptions(process.env);
  await runWithClient(databaseUrl, applyMigrations);

  const server = await createServer(databaseUrl);
  const address = await server.listen(listenOptions);
  // close() refuses new connections, finishes the requests in flight and then closes the pool.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => runCommand(() => server.close()));
  }
  console.log(`Blog server listening at ${address}`);
});

import { spawn, spawnSync } from 'node:child_process';
import path from 'node:path';

import Fastify from 'fastify';
import getPort, { portNumbers } from 'get-port';

import { addFakeBlogRoutes } from './fakeBlogRoutes';
import { createFakeBlogSource } from './fakeBlogSource';
import { SAMPLE_LINKS } from './fixtures/sampleLinks';
import { startFixtureServer } from './fixtures/startFixtureServer';
import { addRelayRoute } from './preview/relayRoute';

const PROJECT_DIRECTORY = path.join(__dirname, '..');

/** A phone on the same network reads the blog, so it listens on every interface, as Metro does. */
const BLOG_HOST = '0.0.0.0';

/** Runs a Node script until either it or this process exits. */
function startChildProcess(args: string[], cwd: string, env: Record<string, string>): void {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  child.on('exit', (exitCode) => process.exit(exitCode));
  process.on('exit', () => child.kill());
}

async function startRelay(relayPort: number, previewPort: number): Promise<void> {
  const { fetchNoRedirect } = await startFixtureServer();
  const previewOrigins = [`http://localhost:${previewPort}`, `http://127.0.0.1:${previewPort}`];
  const server = Fastify();
  addRelayRoute(server, {
    fetchNoRedirect,
    isPreviewOrigin: (origin) => previewOrigins.includes(origin),
  });
  await server.listen({ host: '127.0.0.1', port: relayPort });
}

async function startFakeBlog(port: number): Promise<void> {
  const server = Fastify();
  addFakeBlogRoutes(server, createFakeBlogSource());
  await server.listen({ host: BLOG_HOST, port });
  console.log('Blog: sample posts. Set DATABASE_URL to use the real server.');
}

function startRealBlog(port: number): void {
  const serverDirectory = path.join(PROJECT_DIRECTORY, 'server');
  const { status } = spawnSync(process.execPath, ['--import=tsx', 'src/commands/publish.ts'], {
    cwd: serverDirectory,
    stdio: 'inherit',
  });
  // The command has already printed the cause.
  if (status !== 0) process.exit(1);
  startChildProcess(['--import=tsx', 'src/commands/start.ts'], serverDirectory, {
    HOST: BLOG_HOST,
    PORT: String(port),
  });
}

async function startDevEnvironment(): Promise<void> {
  const previewPort = await getPort({ port: portNumbers(8081, 8099) });
  const relayPort = await getPort();
  const blogPort = await getPort();

  await startRelay(relayPort, previewPort);
  if (process.env.DATABASE_URL) startRealBlog(blogPort);
  else await startFakeBlog(blogPort);

  console.log('\nSample links for the browser preview (they need no internet):');
  for (const { url, description } of Object.values(SAMPLE_LINKS))
    console.log(`  ${url}\n    ${description}`);
  console.log(`\nBrowser preview: http://localhost:${previewPort}\n`);

  startChildProcess(
    [require.resolve('expo/bin/cli'), 'start', '--port', String(previewPort)],
    __dirname,
    {
      // The app uses no Expo account or cloud service, so the CLI need not contact one.
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_DEV_RELAY_PORT: String(relayPort),
      EXPO_PUBLIC_DEV_BLOG_PORT: String(blogPort),
    },
  );
}

// Node does not emit `exit` when a signal's default action ends the process.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

void startDevEnvironment();

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

type Environment = Record<string, string>;

function spawnCommand(name: 'start' | 'publish', environment: Environment, args: string[] = []) {
  const scriptPath = path.join(__dirname, `../src/commands/${name}.ts`);
  return spawn(process.execPath, ['--import', 'tsx', scriptPath, ...args], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
}

/** Runs one of the server's commands in its own process, until it exits. */
export async function runServerCommand(...spawnArguments: Parameters<typeof spawnCommand>) {
  const child = spawnCommand(...spawnArguments);
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { exitCode: child.exitCode, stdout, stderr };
}

/** Starts the server in its own process, on a free loopback port. */
export async function startServerProcess(databaseUrl: string) {
  const child = spawnCommand('start', { DATABASE_URL: databaseUrl });
  const exit = once(child, 'exit');
  const stderr = text(child.stderr);

  /** Sends SIGTERM and resolves to the exit code. */
  async function stop(): Promise<number | null> {
    child.kill('SIGTERM');
    await exit;
    return child.exitCode;
  }

  for await (const line of createInterface({ input: child.stdout })) {
    const baseUrl = /listening at (\S+)/.exec(line)?.[1];
    if (baseUrl) return { baseUrl, stop };
  }
  throw new Error(`The server exited before listening: ${await stderr}`);
}

import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

type RunOptions = { workingDirectory: string; environment?: Record<string, string> };

/** Runs a binary of the expo package and resolves to its standard output. */
export async function runExpoBinary(
  binaryName: 'cli' | 'autolinking',
  binaryArguments: string[],
  { workingDirectory, environment }: RunOptions,
): Promise<string> {
  // The result must not depend on the developer's shell or .env files.
  const { NODE_ENV, EXPO_PUBLIC_BLOG_URL, ...inheritedEnvironment } = process.env;
  const env = {
    ...inheritedEnvironment,
    CI: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_OFFLINE: '1',
    ...environment,
  };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin', binaryName), ...binaryArguments],
    { cwd: workingDirectory, env: env as unknown as NodeJS.ProcessEnv },
  );
  return stdout;
}

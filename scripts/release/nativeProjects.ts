import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpoBinary } from './runExpo';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];

/** Generates android/ and ios/ in `outputDirectory`, so that the checkout stays unchanged. */
export async function prebuildNativeProjects(outputDirectory: string): Promise<void> {
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  await symlink(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  await runExpoBinary('cli', ['prebuild', '--no-install'], { workingDirectory: outputDirectory });
}

export async function queryAutolinking<Result>(
  command: 'resolve' | 'react-native-config',
  platform: 'android' | 'apple',
): Promise<Result> {
  const output = await runExpoBinary('autolinking', [command, '--platform', platform, '--json'], {
    workingDirectory: PROJECT_DIRECTORY,
  });
  return JSON.parse(output);
}

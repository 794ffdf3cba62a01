// `npm run test:release`: checks the generated native projects and the production bundles.

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './checkAndroidProject';
import { checkBundles } from './checkBundles';
import { checkIosProject } from './checkIosProject';
import { prebuildNativeProjects } from './nativeProjects';

async function checkRelease(): Promise<void> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'release-check-'));
  try {
    const prebuildDirectory = path.join(temporaryDirectory, 'prebuild');
    await prebuildNativeProjects(prebuildDirectory);
    await checkAndroidProject(path.join(prebuildDirectory, 'android'));
    await checkIosProject(path.join(prebuildDirectory, 'ios'));
    await checkBundles(temporaryDirectory);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

checkRelease().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

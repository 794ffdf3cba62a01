import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { runCheck } from './runCheck';
import { PROJECT_DIRECTORY, runExpoBinary } from './runExpo';

const BLOG_URL = 'https://blog.release-check.example';
const MAX_ANDROID_BUNDLE_BYTE_COUNT = 6_500_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
// Source paths are relative to the project, and start with a slash.
const TOOLING_SOURCE_PATTERN =
  /^\/(dev|test|e2e|bench|scripts|server)\/|\/link-fetcher\/contract\//;

async function readBundle(exportDirectory: string, platform: string) {
  const readExportedFile = (filePath: string) => readFile(path.join(exportDirectory, filePath));
  const { fileMetadata } = JSON.parse(String(await readExportedFile('metadata.json')));
  const bundlePath = fileMetadata[platform].bundle;
  const sourceMap = JSON.parse(String(await readExportedFile(`${bundlePath}.map`)));
  return { bytecode: await readExportedFile(bundlePath), sources: sourceMap.sources as string[] };
}

export async function checkBundles(temporaryDirectory: string): Promise<void> {
  const exportDirectory = path.join(temporaryDirectory, 'export');
  // As in a Gradle release build, a source map moves the debug information out of the bytecode.
  const exportArguments = ['export', '--source-maps', '--output-dir', exportDirectory];
  // What Gradle and Xcode run in a release build.
  const embedArguments = [
    ...['export:embed', '--dev', 'false', '--platform', 'android'],
    ...['--bundle-output', path.join(temporaryDirectory, 'embedded.bundle')],
  ];

  function runBundler(bundlerArguments: string[], blogUrl?: string) {
    // Metro's cache is in TMPDIR, and would keep the blog URL that an earlier build inlined.
    const environment = {
      TMPDIR: temporaryDirectory,
      ...(blogUrl && { EXPO_PUBLIC_BLOG_URL: blogUrl }),
    };
    return runExpoBinary('cli', bundlerArguments, {
      workingDirectory: PROJECT_DIRECTORY,
      environment,
    });
  }

  for (const bundlerArguments of [exportArguments, embedArguments]) {
    for (const blogUrl of [undefined, 'blog.example', 'http://blog.example']) {
      await runCheck(`expo ${bundlerArguments[0]} fails if the blog URL is ${blogUrl}`, () =>
        assert.rejects(runBundler(bundlerArguments, blogUrl), /requires EXPO_PUBLIC_BLOG_URL/),
      );
    }
  }

  await runBundler(exportArguments, BLOG_URL);

  for (const platform of ['android', 'ios']) {
    const { bytecode, sources } = await readBundle(exportDirectory, platform);

    await runCheck(`The ${platform} bundle is Hermes bytecode`, () => {
      assert.equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC_NUMBER);
    });

    await runCheck(`The ${platform} bundle contains the blog URL`, () => {
      assert.ok(bytecode.includes(BLOG_URL));
    });

    await runCheck(`The ${platform} bundle contains the app and no development tooling`, () => {
      assert.ok(sources.includes('/src/App.tsx'));
      const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
      assert.deepEqual(toolingSources, []);
    });
  }

  const { length: byteCount } = (await readBundle(exportDirectory, 'android')).bytecode;
  await runCheck(
    `The android bundle has ${byteCount} bytes, at most ${MAX_ANDROID_BUNDLE_BYTE_COUNT}`,
    () => assert.ok(byteCount <= MAX_ANDROID_BUNDLE_BYTE_COUNT),
  );
}

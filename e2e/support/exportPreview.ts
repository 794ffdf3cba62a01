import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Bundles the dev entry point for the browser into a directory that lasts until this process exits. */
export function exportPreview(): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'link-checker-preview-'));
  process.on('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform',
      'web',
      '--output-dir',
      outputDirectory,
    ],
    {
      cwd: path.join(__dirname, '../../dev'),
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', CI: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  return outputDirectory;
}

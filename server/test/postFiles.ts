import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runServerCommand } from './commands';

export function createPostFile(title: string): string {
  return `---\ntitle: ${title}\nsummary: A tip.\ntags: [links]\npublishedAt: 2020-01-01\n---\n\nBody.\n`;
}

/** Runs `callback` with a temporary directory that holds `files`, keyed by file name. */
export async function runWithPostFiles<Result>(
  files: Record<string, string>,
  callback: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'posts-'));
  try {
    for (const [fileName, content] of Object.entries(files)) {
      await writeFile(path.join(directory, fileName), content);
    }
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Runs the publish command on a directory that holds only `files`. */
export function publishFiles(databaseUrl: string, files: Record<string, string>) {
  return runWithPostFiles(files, (directory) =>
    runServerCommand('publish', { DATABASE_URL: databaseUrl }, [directory]),
  );
}

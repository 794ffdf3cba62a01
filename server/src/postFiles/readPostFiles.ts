import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { getErrorMessage } from '../getErrorMessage';
import { parsePostFile, type SourcePost } from './parsePostFile';

export const POSTS_DIRECTORY = path.join(__dirname, '../../posts');

/**
 * Reads every post in `directory`, ignoring hidden files. Throws one error that lists every invalid
 * file. An empty directory is an error too, because publishing it would remove every post.
 */
export async function readPostFiles(directory: string): Promise<SourcePost[]> {
  const fileNames = (await readdir(directory)).filter((name) => !name.startsWith('.')).sort();
  if (fileNames.length === 0) throw new Error(`${directory} contains no post files.`);

  const posts: SourcePost[] = [];
  const errorMessages: string[] = [];
  for (const fileName of fileNames) {
    try {
      posts.push(parsePostFile(fileName, await readFile(path.join(directory, fileName))));
    } catch (error) {
      errorMessages.push(`${fileName}: ${getErrorMessage(error)}.`);
    }
  }
  if (errorMessages.length > 0) throw new Error(errorMessages.join('\n'));
  return posts;
}

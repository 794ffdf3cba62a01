import { Directory, File, Paths } from 'expo-file-system';

import type { PngImage } from '../services';

// An Android app can read a shared file long after the share sheet has closed.
const RETENTION_MS = 60 * 60 * 1000;

function getExportsDirectory(): Directory {
  return new Directory(Paths.cache, 'exported-images');
}

/**
 * Writes `image` to the cache and deletes the expired exports. Each export has a directory named
 * by its timestamp, so it cannot overwrite a file of the same name that is still being read.
 */
export function writeExportedImage({ fileName, base64 }: PngImage): File {
  const directory = new Directory(getExportsDirectory(), String(Date.now()));
  directory.create({ intermediates: true, idempotent: true });

  deleteExpiredImages();

  const file = new File(directory, fileName);
  file.write(base64, { encoding: 'base64' });
  return file;
}

export function deleteExpiredImages(): void {
  const directory = getExportsDirectory();
  for (const entry of directory.exists ? directory.list() : []) {
    // The absolute value also expires exports made while the clock was ahead.
    if (Math.abs(Date.now() - Number(entry.name)) > RETENTION_MS) entry.delete();
  }
}

export async function deleteExportedImages(): Promise<void> {
  const directory = getExportsDirectory();
  if (directory.exists) directory.delete();
}

import type { Database } from '../../database/database';
import type { Services } from '../../services';
import type { AppData } from '../stores';

export type RecordCounts = { checkCount: number; qrCodeCount: number; postCount: number };

export async function countLocalRecords(database: Database): Promise<RecordCounts | undefined> {
  const [counts] = await database.getRows<RecordCounts>(`
    SELECT (SELECT count(*) FROM link_checks) AS checkCount,
           (SELECT count(*) FROM qr_codes) AS qrCodeCount,
           (SELECT count(*) FROM blog_posts) AS postCount`);
  return counts;
}

/**
 * Deletes every check, code, post and exported image, and keeps the two settings. The connection's
 * `secure_delete` pragma overwrites the deleted rows in the database file.
 */
export async function deleteAllLocalData(
  { database, stores }: AppData,
  services: Services,
): Promise<void> {
  // Work in flight would otherwise write its result after the deletion.
  stores.check.getState().cancelCheck();
  await stores.blog.getState().cancelSync();

  await database.runTransaction((transaction) =>
    transaction.runScript(`
      DELETE FROM link_checks;
      DELETE FROM qr_codes;
      DELETE FROM blog_posts;
      DELETE FROM sync_state;`),
  );
  for (const store of [stores.check, stores.history, stores.qr, stores.blog])
    store.getState().reset();
  // A toast's Undo action could restore a deleted code.
  stores.toast.getState().hideToast();

  await services.deleteExportedImages();
}

import type { Database, Queries } from '../../database/database';
import { getPublicContent, QR_TYPE_NAMES } from './content/describeQrCode';
import { normalizeSearchText } from '../normalizeSearchText';
import { removeUnsupportedCharacters } from './content/textLimits';
import type { QrCode } from './qrCode';

type PageRequest = {
  /** Each word must occur in the label, the type's name or the public content. */
  query: string;
  limit: number;
  /** The last code of the previous page. */
  after?: QrCode;
};

const COLUMNS = `id, type, content, label, error_correction AS errorCorrection,
  created_at AS createdAt, last_used_at AS lastUsedAt`;

const INSERT_CODE = `INSERT INTO qr_codes
  (id, type, content, label, error_correction, search_text, created_at, last_used_at)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?)`;

function getSearchText(code: QrCode): string {
  const fields = [code.label ?? '', QR_TYPE_NAMES[code.type], getPublicContent(code)];
  return normalizeSearchText(fields.join('\n'));
}

function getInsertParameters(code: QrCode) {
  const { id, type, content, label, errorCorrection, createdAt, lastUsedAt } = code;
  return [id, type, content, label, errorCorrection, getSearchText(code), createdAt, lastUsedAt];
}

/**
 * Inserts `code`, or updates `lastUsedAt` of the record that has its type and content. Returns
 * the id of the record.
 */
export async function upsertCode(database: Queries, code: QrCode): Promise<string> {
  const [row] = await database.getRows<{ id: string }>(
    `${INSERT_CODE} ON CONFLICT (type, content) DO UPDATE SET last_used_at = excluded.last_used_at
     RETURNING id`,
    getInsertParameters(code),
  );
  if (!row) throw new Error(`The upsert of QR code ${code.id} returned no row.`);
  return row.id;
}

/** Reinserts a deleted code. If it was generated again meanwhile, that record gets its label. */
export function restoreCode(database: Queries, code: QrCode): Promise<void> {
  return database.runStatement(
    `${INSERT_CODE} ON CONFLICT (type, content) DO UPDATE
     SET label = excluded.label, search_text = excluded.search_text WHERE label IS NULL`,
    getInsertParameters(code),
  );
}

export function updateLabel(database: Queries, code: QrCode): Promise<void> {
  return database.runStatement('UPDATE qr_codes SET label = ?, search_text = ? WHERE id = ?', [
    code.label,
    getSearchText(code),
    code.id,
  ]);
}

/** Returns the deleted code, or null if there was none with `id`. */
export function deleteCode(database: Database, id: string): Promise<QrCode | null> {
  return database.runTransaction(async (transaction) => {
    const code = await getCode(transaction, id);
    await transaction.runStatement('DELETE FROM qr_codes WHERE id = ?', [id]);
    return code;
  });
}

export async function getCode(database: Queries, id: string): Promise<QrCode | null> {
  const [code] = await database.getRows<QrCode>(`SELECT ${COLUMNS} FROM qr_codes WHERE id = ?`, [
    id,
  ]);
  return code ?? null;
}

export async function countCodes(database: Queries): Promise<number> {
  const [row] = await database.getRows<{ count: number }>('SELECT count(*) AS count FROM qr_codes');
  return row?.count ?? 0;
}

/** Returns one page, most recently used first. Without a query, it reads only `limit` rows. */
export function getCodes(
  database: Queries,
  { query, limit, after }: PageRequest,
): Promise<QrCode[]> {
  const words = normalizeSearchText(removeUnsupportedCharacters(query)).match(/\S+/g) ?? [];
  // instr has no wildcards, unlike LIKE. The words are one JSON parameter because SQLite limits
  // the depth of an expression, and a pasted query can have any number of them.
  return database.getRows<QrCode>(
    `SELECT ${COLUMNS} FROM qr_codes
     WHERE NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(search_text, value) = 0)
     ${after ? 'AND (last_used_at, id) < (?, ?)' : ''}
     ORDER BY last_used_at DESC, id DESC LIMIT ?`,
    [JSON.stringify(words), ...(after ? [after.lastUsedAt, after.id] : []), limit],
  );
}

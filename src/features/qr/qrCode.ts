export const ERROR_CORRECTION_LEVEL = 'M';

export type QrType = 'url' | 'password' | 'text';

export type QrCode = {
  id: string;
  type: QrType;
  /** The exact text that the symbol encodes. For a Wi-Fi network, the whole `WIFI:` payload. */
  content: string;
  label: string | null;
  errorCorrection: typeof ERROR_CORRECTION_LEVEL;
  /** ISO 8601, in UTC. */
  createdAt: string;
  /** ISO 8601, in UTC. Updated each time the same type and content are generated. */
  lastUsedAt: string;
};

/** The fields that identify a code: generating the same pair again reuses the record. */
export type QrPayload = Pick<QrCode, 'type' | 'content'>;

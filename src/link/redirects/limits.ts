/** The limit for the HEAD and the GET of one hop together. */
export const HOP_TIMEOUT_MS = 8_000;

export const TOTAL_TIMEOUT_MS = 15_000;

export const MAX_HOP_COUNT = 10;

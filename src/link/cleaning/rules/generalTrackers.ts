import type { KeyList } from './types';

export const GENERAL_KEYS: KeyList = `
  utm_* fbclid gclid dclid msclkid mc_eid mc_cid igshid yclid _hsenc _hsmi ref_src`;

export const RECIPIENT_KEYS: KeyList = `mkt_tok`;

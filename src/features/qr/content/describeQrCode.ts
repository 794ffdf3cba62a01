import { parseUrl } from '../../../link/url';
import type { QrCode, QrPayload, QrType } from '../qrCode';
import { parseWifiPayload, type WifiNetwork } from './wifiPayload';

export const QR_TYPE_NAMES: Record<QrType, string> = {
  url: 'Website',
  password: 'Password',
  text: 'Text',
};

export function getWifiNetwork({ type, content }: QrPayload): WifiNetwork | null {
  return type === 'password' ? parseWifiPayload(content) : null;
}

/** Returns null if the code holds no password: a website, a text or an open network. */
export function getPassword(payload: QrPayload): string | null {
  if (payload.type !== 'password') return null;
  const network = getWifiNetwork(payload);
  return network ? network.password : payload.content;
}

/** The part of the content that may appear in a title or match a search. Never a password. */
export function getPublicContent(payload: QrPayload): string {
  return payload.type === 'password' ? (getWifiNetwork(payload)?.ssid ?? '') : payload.content;
}

/**
 * The single-line title of a code that has no label.
 *
 * @example getDefaultTitle({ type: 'url', content: 'https://menu.example/a?b' }) // 'menu.example/a'
 * @example getDefaultTitle({ type: 'password', content: 'hunter2' }) // 'Untitled'
 */
function getDefaultTitle(payload: QrPayload): string {
  const url = payload.type === 'url' ? parseUrl(payload.content) : null;
  if (url) return `${url.host}${url.pathname}`.replace(/\/$/, '');
  return getPublicContent(payload).replace(/\s+/g, ' ').trim() || 'Untitled';
}

export function getTitle(code: QrCode): string {
  return code.label ?? getDefaultTitle(code);
}

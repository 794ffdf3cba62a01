export type WifiNetwork = {
  ssid: string;
  /** Null for an open network. */
  password: string | null;
  isHidden: boolean;
};

const RESERVED_CHARACTER = /[\\;,:"]/g;
const ESCAPED_VALUE = String.raw`(?:[^\\;,:"]|\\[\\;,:"])+`;
const WIFI_PAYLOAD = new RegExp(
  `^WIFI:T:(?:WPA;S:(${ESCAPED_VALUE});P:(${ESCAPED_VALUE})|nopass;S:(${ESCAPED_VALUE}));(H:true;)?;$`,
);

function escapeValue(value: string): string {
  return value.replace(RESERVED_CHARACTER, '\\$&');
}

function unescapeValue(value: string): string {
  return value.replace(/\\(.)/g, '$1');
}

/**
 * Formats `network` in ZXing's Wi-Fi syntax, which the Android and iOS cameras read.
 *
 * @example formatWifiPayload({ ssid: 'A;B', password: 'x', isHidden: false }) // 'WIFI:T:WPA;S:A\\;B;P:x;;'
 */
export function formatWifiPayload({ ssid, password, isHidden }: WifiNetwork): string {
  const securityType = password === null ? 'nopass' : 'WPA';
  const passwordField = password === null ? '' : `P:${escapeValue(password)};`;
  const hiddenField = isHidden ? 'H:true;' : '';
  return `WIFI:T:${securityType};S:${escapeValue(ssid)};${passwordField}${hiddenField};`;
}

/** The inverse of `formatWifiPayload`. Returns null for any text that it would not produce. */
export function parseWifiPayload(content: string): WifiNetwork | null {
  const [, securedSsid, password, openSsid, hiddenField] = WIFI_PAYLOAD.exec(content) ?? [];
  const ssid = securedSsid ?? openSsid;
  if (ssid === undefined) return null;
  return {
    ssid: unescapeValue(ssid),
    password: password === undefined ? null : unescapeValue(password),
    isHidden: hiddenField !== undefined,
  };
}

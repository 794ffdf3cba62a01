const BASE64_PATTERN = /^[\w+/-]*={0,2}$/;

/** Decodes either base64 alphabet to a string of one character per byte. Null if malformed. */
export function decodeBase64(text: string): string | null {
  if (!BASE64_PATTERN.test(text)) return null;
  const digits = text.replaceAll('=', '').replaceAll('-', '+').replaceAll('_', '/');
  if (digits.length % 4 === 1) return null;
  return atob(digits.padEnd(Math.ceil(digits.length / 4) * 4, '='));
}

/** Percent-encodes the bytes above 0x7F in a string of one character per byte. */
export function escapeHighBytes(bytes: string): string {
  return bytes.replace(
    /[\x80-\xff]/g,
    (byte) => `%${byte.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

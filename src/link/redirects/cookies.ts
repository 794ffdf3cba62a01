import type { CookieJar } from 'tough-cookie';

import type { FetchResponse } from '../fetchNoRedirect';
import type { ParsedUrl } from '../url';

// iOS joins Set-Cookie lines with ", ". The comma of an Expires date has no "name=" after it.
const COOKIE_SEPARATOR = /, (?=[^\s=;,]+=)/;

// Browsers accept 4,096 bytes (RFC 6265, section 6.1). A control character could inject a request
// header, and the grammar in section 4.1.1 allows only ASCII.
const ACCEPTED_COOKIE = /^[\x20-\x7e]{1,4096}$/;

const MAX_COOKIES_PER_RESPONSE = 100;

// The jar receives parsed URLs because it would parse a string with the global URL class.

export function storeCookies(jar: CookieJar, url: ParsedUrl, { headers }: FetchResponse): void {
  const cookies = (headers['set-cookie'] ?? []).flatMap((line) => line.split(COOKIE_SEPARATOR));
  for (const cookie of cookies.slice(0, MAX_COOKIES_PER_RESPONSE)) {
    if (ACCEPTED_COOKIE.test(cookie)) jar.setCookieSync(cookie, url, { ignoreError: true });
  }
}

export function getCookieHeaders(jar: CookieJar, url: ParsedUrl): { Cookie?: string } {
  const cookie = jar.getCookieStringSync(url);
  return cookie === '' ? {} : { Cookie: cookie };
}

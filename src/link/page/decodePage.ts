import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import sniffHtmlEncoding from 'html-encoding-sniffer';

import type { FetchResponse } from '../fetchNoRedirect';

const CHARSET_PARAMETER = /;\s*charset\s*=\s*["']?([^\s"';,]+)/i;

/** Decodes the body by its byte order mark, then its header, then its meta tag, then as UTF-8. */
export function decodePage({ headers, bodySnippet }: FetchResponse): string {
  const contentType = headers['content-type']?.join(', ') ?? '';
  const encoding = sniffHtmlEncoding(bodySnippet, {
    transportLayerEncodingLabel: CHARSET_PARAMETER.exec(contentType)?.[1],
    defaultEncoding: 'UTF-8',
  });
  return legacyHookDecode(bodySnippet, encoding);
}

import type { FetchResponse } from '../fetchNoRedirect';
import { isShortenerWarningPage } from '../shorteners/shorteners';
import type { ParsedUrl } from '../url';
import { isBotChallenge } from '../warnings/isBotChallenge';
import { decodePage } from './decodePage';
import { findPageRedirect, type PageRedirect } from './findPageRedirect';
import { parsePage } from './parsePage';

const DOWNLOAD_CONTENT_TYPE = /^\s*application\/(?!xhtml)/i;
const ATTACHMENT = /^\s*attachment/i;

/** Reads the title and any refresh or script redirect from a non-3xx `response` to `url`. */
export function readPage(
  url: ParsedUrl,
  response: FetchResponse,
): { title: string | null; redirect: PageRedirect | null } {
  // A challenge page stands in front of the site, so its title and scripts are not the site's.
  if (isBotChallenge(response.headers)) return { title: null, redirect: null };

  const page = parsePage(decodePage(response));
  const canRedirect = !isDownload(response) && !isShortenerWarningPage(url);
  return {
    title: page.title,
    redirect: canRedirect ? findPageRedirect(url, response, page) : null,
  };
}

/** A browser saves such a response and ignores its `Refresh` header. */
function isDownload({ headers }: FetchResponse): boolean {
  return (
    DOWNLOAD_CONTENT_TYPE.test(headers['content-type']?.[0] ?? '') ||
    ATTACHMENT.test(headers['content-disposition']?.[0] ?? '')
  );
}

import { Parser } from 'htmlparser2';

import { normalizeTitle } from './normalizeTitle';

export type Page = {
  title: string | null;
  baseHref: string | null;
  /** The `content` of each refresh meta tag outside `<noscript>`. */
  refreshValues: string[];
  noscriptRefreshValues: string[];
  /** The source of each inline script and of the body's `onload` handler. */
  scripts: string[];
  hasExternalScript: boolean;
  /** True if the page shows no more than a notice such as "Redirecting, please wait". */
  isEmpty: boolean;
};

type Attributes = Record<string, string>;

const MAX_NOTICE_LENGTH = 150;

/** Elements whose descendants do not act on the document. */
const INERT_ELEMENTS = new Set(['svg', 'math', 'template']);
/** Elements whose text a browser with scripting does not render. */
const HIDDEN_ELEMENTS = new Set(['title', 'script', 'style', 'noscript', 'noframes', 'iframe']);
const CONTENT_ELEMENTS = new Set(['article', 'input', 'select', 'textarea', 'video', 'audio']);
const JAVASCRIPT_TYPE = /^$|^module$|(java|ecma)script/i;
const URLS_AND_WHITE_SPACE = /https?:\/\/\S+|\s+/g;

/** Extracts the title and the possible redirects from `html` in one pass, without building a DOM. */
export function parsePage(html: string): Page {
  const page: Page = {
    title: null,
    baseHref: null,
    refreshValues: [],
    noscriptRefreshValues: [],
    scripts: [],
    hasExternalScript: false,
    isEmpty: true,
  };
  let inertDepth = 0;
  let hiddenDepth = 0;
  let noscriptDepth = 0;
  let hasTitleElement = false;
  let visibleText = '';
  /** The text of the open `<title>` or `<script>`, or null if that element is not needed. */
  let capturedText: string | null = null;

  function readElement(name: string, attributes: Attributes): void {
    if (name === 'meta' && attributes['http-equiv']?.trim().toLowerCase() === 'refresh') {
      const values = noscriptDepth > 0 ? page.noscriptRefreshValues : page.refreshValues;
      values.push(attributes.content ?? '');
    }
    if (noscriptDepth > 0) return;

    if (name === 'title' && !hasTitleElement) {
      hasTitleElement = true;
      capturedText = '';
    } else if (name === 'script' && JAVASCRIPT_TYPE.test(attributes.type ?? '')) {
      if (attributes.src === undefined) capturedText = '';
      else page.hasExternalScript = true;
    } else if (name === 'body' && attributes.onload) {
      page.scripts.push(attributes.onload);
    } else if (name === 'base') {
      page.baseHref ??= attributes.href ?? null;
    } else if (CONTENT_ELEMENTS.has(name) && attributes.type?.toLowerCase() !== 'hidden') {
      page.isEmpty = false;
    }
  }

  function updateDepths(name: string, change: 1 | -1): void {
    if (INERT_ELEMENTS.has(name)) inertDepth += change;
    if (HIDDEN_ELEMENTS.has(name)) hiddenDepth += change;
    if (name === 'noscript') noscriptDepth += change;
  }

  new Parser({
    onopentagname(name) {
      updateDepths(name, 1);
    },
    onopentag(name, attributes) {
      if (inertDepth === 0) readElement(name, attributes);
    },
    ontext(text) {
      if (capturedText !== null) capturedText += text;
      else if (inertDepth === 0 && hiddenDepth === 0) visibleText += text;
    },
    onclosetag(name) {
      updateDepths(name, -1);
      if (capturedText === null) return;
      if (name === 'title') page.title = normalizeTitle(capturedText);
      else page.scripts.push(capturedText);
      capturedText = null;
    },
  }).end(html);

  page.isEmpty &&= visibleText.replace(URLS_AND_WHITE_SPACE, '').length <= MAX_NOTICE_LENGTH;
  return page;
}

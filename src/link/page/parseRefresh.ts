export type Refresh = {
  delaySeconds: number;
  /** The URL as written. An empty string reloads the page. */
  target: string;
};

const DELAY =
  /^[\t\n\f\r ]*(?=[\d.])(\d*)(?:\.[\d.]*)?(?=$|[\t\n\f\r ;,])[\t\n\f\r ]*[;,]?[\t\n\f\r ]*/;
const URL_PREFIX = /^url[\t\n\f\r ]*=[\t\n\f\r ]*/i;

/**
 * Parses a `Refresh` header or the `content` of a refresh meta tag, by the HTML Standard's "shared
 * declarative refresh steps". Returns null if a browser would ignore the value.
 *
 * @example parseRefresh("5; URL='/next'") // { delaySeconds: 5, target: '/next' }
 * @example parseRefresh('url=/next') // null
 */
export function parseRefresh(value: string): Refresh | null {
  const delay = DELAY.exec(value);
  if (!delay) return null;
  const target = value.slice(delay[0].length).replace(URL_PREFIX, '');
  return { delaySeconds: Number(delay[1]), target: removeQuotes(target) };
}

function removeQuotes(text: string): string {
  const quote = text.charAt(0);
  if (quote !== '"' && quote !== "'") return text;
  const closingIndex = text.indexOf(quote, 1);
  return text.slice(1, closingIndex === -1 ? undefined : closingIndex);
}

import { URLSearchParams } from 'whatwg-url-minimum';

/** Like `decodeURIComponent`, but keeps a malformed escape instead of throwing. */
export function decodePercentEscapes(text: string): string {
  if (!text.includes('%')) return text;
  return new URLSearchParams(`text=${text.replace(/[&+]/g, encodeURIComponent)}`).get('text') ?? '';
}

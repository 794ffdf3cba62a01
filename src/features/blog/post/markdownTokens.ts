import type { MarkedToken, Token } from 'marked';

/** marked's `Token` type also admits the tokens of extensions, and the app registers none. */
export function narrowTokens(tokens: Token[]): MarkedToken[] {
  return tokens as MarkedToken[];
}

/** Metro evaluates a module at its first `require`, so marked costs nothing at start-up. */
export function parseMarkdown(markdown: string): Token[] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would evaluate at start-up.
  const { Lexer } = require('marked') as typeof import('marked');
  return Lexer.lex(markdown);
}

// An unterminated comment or string matches to its natural limit, which keeps tokenising linear.
const TOKEN =
  /\/\/.*|<!--.*|\/\*[^]*?(?:\*\/|$)|"(?:\\[^]|[^"\\\n]+)*"?|'(?:\\[^]|[^'\\\n]+)*'?|`(?:\\[^]|[^`\\]+)*`?|[\w$]+|&&|\|\||=[=>]+|\S/g;
const COMMENT = /^(\/[/*]|<!--)/;
const STRING_LITERAL = /^(["'`])[^]*\1$/;
const ESCAPE_SEQUENCE = /\\(?:x([\da-f]{2})|u([\da-f]{4})|([^]))/gi;
/** A token that cannot continue an expression: a closer, or the first word of a statement. */
const EXPRESSION_END = /^([;,)}]|[\w$]+)$/;

const WINDOW_NAMES = new Set(['window', 'document', 'self', 'top', 'parent', 'globalThis']);
const DECLARATION_KEYWORDS = new Set(['const', 'let', 'var']);
/** The rest of a statement that has one of these runs only on a condition or a click. */
const CONDITION_TOKEN = /^(if|else|switch|catch|\?|&&|\|\||["']?(on)?click["']?)$/;

/**
 * Returns one entry for each statement in `source` that navigates through `location`: the URL if
 * it is an unconditional string literal, or null if only running the script would tell.
 *
 * @example findScriptTargets('location.replace("/next")') // ['/next']
 * @example findScriptTargets('location.href = base + id') // [null]
 * @example findScriptTargets('log(location.href)') // []
 */
export function findScriptTargets(source: string): (string | null)[] {
  if (!source.includes('location')) return [];
  const tokens = (source.match(TOKEN) ?? []).filter((token) => !COMMENT.test(token));

  const targets: (string | null)[] = [];
  /** For each open block, whether it runs only under a condition. */
  const blocks: boolean[] = [];
  let isConditional = false;
  tokens.forEach((token, index) => {
    if (CONDITION_TOKEN.test(token)) isConditional = true;
    if (token === '{') blocks.push(isConditional);
    if (token === '}') blocks.pop();
    if (token === '}' || token === ';') isConditional = blocks[blocks.length - 1] ?? false;

    const valueIndex = token === 'location' ? findValueIndex(tokens, index) : null;
    if (valueIndex !== null) targets.push(isConditional ? null : readLiteral(tokens, valueIndex));
  });
  return targets;
}

/** Returns the index of the URL expression if the `location` token at `index` navigates. */
function findValueIndex(tokens: string[], index: number): number | null {
  const previousToken = tokens[index - 1] ?? '';
  if (DECLARATION_KEYWORDS.has(previousToken)) return null;
  if (previousToken === '.' && !WINDOW_NAMES.has(tokens[index - 2] ?? '')) return null;

  if (tokens[index + 1] === '=') return index + 2;
  const memberAccess = tokens.slice(index + 1, index + 4).join('');
  return ['.href=', '.replace(', '.assign('].includes(memberAccess) ? index + 4 : null;
}

function readLiteral(tokens: string[], index: number): string | null {
  const token = tokens[index] ?? '';
  const hasSubstitution = token.startsWith('`') && token.includes('${');
  const isWholeExpression = EXPRESSION_END.test(tokens[index + 1] ?? ';');
  if (!STRING_LITERAL.test(token) || hasSubstitution || !isWholeExpression) return null;
  return decodeEscapes(token.slice(1, -1));
}

/** Returns null if `text` has an escape other than `\xNN`, `\uNNNN` or escaped punctuation. */
function decodeEscapes(text: string): string | null {
  let isSupported = true;
  const decodedText = text.replace(
    ESCAPE_SEQUENCE,
    (_sequence, byte?: string, codeUnit?: string, character = '') => {
      const hexDigits = byte ?? codeUnit;
      if (hexDigits) return String.fromCharCode(parseInt(hexDigits, 16));
      if (/\w/.test(character)) isSupported = false;
      return character;
    },
  );
  return isSupported ? decodedText : null;
}

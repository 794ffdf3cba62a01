import { isAlias, isScalar, parseDocument, Scalar, visit } from 'yaml';

const QUOTING_HINT = 'Put quotes around a value that has ": " or " #" or starts with punctuation';

/** Parses front matter with every scalar as a string, so that `title: 2027` stays text. */
export function parseYaml(yamlText: string): unknown {
  const document = parseDocument(yamlText, { schema: 'failsafe', prettyErrors: false });

  function createLineError(offset: number, reason: string): Error {
    const lineIndex = yamlText.slice(0, offset).split('\n').length - 1;
    const line = yamlText.split('\n')[lineIndex];
    return new Error(`front matter line "${line}" is invalid (${reason}). ${QUOTING_HINT}`);
  }

  const [problem] = document.errors;
  if (problem) throw createLineError(problem.pos[0], problem.message);

  // In an unquoted value, " #" starts a comment and a leading "&", "*" or "!" is an anchor, an alias
  // or a tag. Each would silently cut the value: `title: Tip #1` would be published as "Tip".
  visit(document, {
    Node(_key, node) {
      const isCutByComment = isScalar(node) && node.type === Scalar.PLAIN && node.comment;
      if (isCutByComment || isAlias(node) || node.anchor || node.tag) {
        throw createLineError(node.range?.[0] ?? 0, 'part of the value is YAML syntax');
      }
    },
  });
  return document.toJS();
}

import { parseDocument, Scalar, visit } from 'yaml';

/** Parses front matter with every scalar as a string, so that `title: 2027` stays text. */
export function parseYaml(yamlText: string): unknown {
  const document = parseDocument(yamlText, { schema: 'failsafe', prettyErrors: false });

  function throwLineError(offset: number, reason: string): never {
    const lineIndex = yamlText.slice(0, offset).split('\n').length - 1;
    const line = yamlText.split('\n')[lineIndex];
    throw new Error(
      `front matter line "${line}" is invalid (${reason}). Put quotes around a value that has ": " or " #" or starts with punctuation`,
    );
  }

  const [problem] = [...document.errors, ...document.warnings];
  if (problem) throwLineError(problem.pos[0], problem.message);

  // YAML reads `title: Tip #1` as "Tip" and a comment, which would cut the title silently.
  visit(document, {
    Scalar(_key, { type, comment, range }) {
      if (type === Scalar.PLAIN && comment) throwLineError(range?.[0] ?? 0, '# starts a comment');
    },
  });
  return document.toJS();
}

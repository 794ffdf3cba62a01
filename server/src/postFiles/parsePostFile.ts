import type { PublishedPost } from '../../../src/features/blog/postSchema';
import { frontMatterSchema } from './frontMatterSchema';
import { parseYaml } from './parseYaml';

/** A post as its file defines it. Publishing assigns `updatedAt`. */
export type SourcePost = Omit<PublishedPost, 'updatedAt'>;

const MAX_BODY_LENGTH = 20_000;
const FILE_NAME_PATTERN = /^([a-z0-9]+(?:-[a-z0-9]+)*)\.md$/;

/**
 * Parses a Markdown file with YAML front matter. The file name without `.md` is the post's id and
 * slug. Throws an error that names the invalid field.
 */
export function parsePostFile(fileName: string, bytes: Uint8Array): SourcePost {
  const slug = FILE_NAME_PATTERN.exec(fileName)?.[1];
  if (!slug) {
    throw new Error('file name must be lower-case letters, digits and hyphens, followed by .md');
  }
  const { yamlText, bodyMarkdown } = splitFrontMatter(normalizeText(decodeText(bytes)));

  const frontMatter = frontMatterSchema.safeParse(parseYaml(yamlText));
  if (!frontMatter.success) {
    const messages = frontMatter.error.issues.map(
      ({ path, message }) => `${path.join('.') || 'front matter'} ${message}`,
    );
    throw new Error(messages.join('; '));
  }
  validateBody(bodyMarkdown);
  return { id: slug, slug, ...frontMatter.data, bodyMarkdown };
}

/** Decodes UTF-8, dropping a BOM. */
function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new Error('encoding must be UTF-8', { cause: error });
  }
}

/**
 * Removes differences that an editor does not show, so that they neither break the syntax nor count
 * as an edit. Two trailing spaces stay, because they are a line break in Markdown.
 */
function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replaceAll('\u00a0', ' ')
    .replace(/(?<![ \t])[ \t]$/gm, '');
}

function splitFrontMatter(text: string): { yamlText: string; bodyMarkdown: string } {
  const lines = text.trim().split('\n');
  const [startIndex, endIndex] = lines.flatMap((line, index) =>
    line.trimEnd() === '---' ? [index] : [],
  );
  if (startIndex !== 0 || endIndex === undefined) {
    throw new Error('front matter must start the file, between two lines of "---"');
  }
  const bodyLines = lines.slice(endIndex + 1);
  return {
    yamlText: lines.slice(1, endIndex).join('\n'),
    // Leading spaces stay, because they can start an indented code block.
    bodyMarkdown: bodyLines.join('\n').replace(/^\s*\n/, ''),
  };
}

function validateBody(bodyMarkdown: string): void {
  if (bodyMarkdown === '') throw new Error('body is empty');
  if (bodyMarkdown.length > MAX_BODY_LENGTH) {
    throw new Error(`body is longer than ${MAX_BODY_LENGTH} characters`);
  }
  // PostgreSQL's text type cannot store U+0000.
  if (bodyMarkdown.includes('\0')) throw new Error('body contains a NUL character');
}

import * as z from 'zod';

const MAX_TITLE_LENGTH = 120;
const MAX_SUMMARY_LENGTH = 200;
const MAX_TAG_LENGTH = 24;
const MAX_TAG_COUNT = 5;

const DATE_HINT =
  'a date such as 2027-03-01, or a time with its offset such as 2027-03-01 09:00 +01:00';

function createLineSchema(maxLength: number) {
  return z
    .string({ error: ({ input }) => (input === undefined ? 'is missing' : 'must be text') })
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(1, 'is empty')
    .max(maxLength, `is longer than ${maxLength} characters`)
    .regex(/^\P{Cc}*$/u, 'contains a control character');
}

/** Accepts a YAML list or one line such as `links, scams`. */
const tagsSchema = z.preprocess(
  (value) => (typeof value === 'string' ? value.split(/[,;]/).filter((tag) => tag.trim()) : value),
  z
    .array(createLineSchema(MAX_TAG_LENGTH).toLowerCase(), 'must be a list such as [links, scams]')
    .overwrite((tags) => [...new Set(tags)])
    .min(1, 'must have at least one tag')
    .max(MAX_TAG_COUNT, `has more than ${MAX_TAG_COUNT} tags`),
);

/**
 * Rewrites the accepted spellings as RFC 3339. A date alone is midnight UTC. A time without an
 * offset is ambiguous, so it stays invalid.
 *
 * @example normalizeTimestamp('2027-03-01 09:00 +0100') // '2027-03-01T09:00:00+01:00'
 */
function normalizeTimestamp(text: string): string {
  if (/^\d{4}-\d\d-\d\d$/.test(text)) return `${text}T00:00:00Z`;
  return text
    .replace(/^(\S{10}) (?=\d)/, '$1T')
    .replace(/ ?(Z|UTC)$/, 'Z')
    .replace(/ ?([+-]\d\d):?(\d\d)$/, '$1:$2')
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00');
}

const publishedAtSchema = createLineSchema(64)
  .refine((text) => z.iso.datetime({ offset: true }).safeParse(normalizeTimestamp(text)).success, {
    error: ({ input }) => `is "${String(input)}" but must be ${DATE_HINT}`,
  })
  .transform((text) => new Date(normalizeTimestamp(text)).toISOString());

/** Strict, so that a misspelled field, or `draft: true`, is reported instead of ignored. */
export const frontMatterSchema = z.strictObject(
  {
    title: createLineSchema(MAX_TITLE_LENGTH),
    summary: createLineSchema(MAX_SUMMARY_LENGTH),
    tags: tagsSchema,
    publishedAt: publishedAtSchema,
  },
  {
    error: (issue) =>
      issue.code === 'unrecognized_keys'
        ? `has the unknown field "${issue.keys.join('", "')}"`
        : 'must have the fields title, summary, tags and publishedAt',
  },
);

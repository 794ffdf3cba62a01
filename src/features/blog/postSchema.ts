import * as z from 'zod/mini';

/** A post as the server publishes it. The server and the app both validate with this schema. */
export const publishedPostSchema = z.object({
  id: z.string(),
  slug: z.string(),
  title: z.string(),
  summary: z.string(),
  bodyMarkdown: z.string(),
  tags: z.array(z.string()),
  publishedAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type PublishedPost = z.infer<typeof publishedPostSchema>;

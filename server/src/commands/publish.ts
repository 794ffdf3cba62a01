import path from 'node:path';

import { getDatabaseUrl } from '../config';
import { applyMigrations } from '../database/applyMigrations';
import { publishPosts } from '../database/publishPosts';
import { runWithClient } from '../database/runWithClient';
import { POSTS_DIRECTORY, readPostFiles } from '../postFiles/readPostFiles';
import { runCommand } from './runCommand';

runCommand(async () => {
  const databaseUrl = getDatabaseUrl(process.env);
  // npm runs a workspace's script inside the workspace; INIT_CWD is where npm was called.
  const directory = path.resolve(process.env.INIT_CWD ?? '', process.argv[2] ?? POSTS_DIRECTORY);
  const posts = await readPostFiles(directory);

  const { addedIds, updatedIds, removedIds } = await runWithClient(databaseUrl, async (client) => {
    await applyMigrations(client);
    return publishPosts(client, posts);
  });

  for (const id of addedIds) console.log(`Added ${id}`);
  for (const id of updatedIds) console.log(`Updated ${id}`);
  for (const id of removedIds) console.log(`Removed ${id}`);
  for (const { id, publishedAt } of posts) {
    if (Date.parse(publishedAt) > Date.now()) console.log(`Scheduled ${id} for ${publishedAt}`);
  }
  const unchangedCount = posts.length - addedIds.length - updatedIds.length;
  console.log(
    `${addedIds.length} added, ${updatedIds.length} updated, ${removedIds.length} removed, ${unchangedCount} unchanged.`,
  );
});

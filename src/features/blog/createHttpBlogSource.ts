import axios from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import * as z from 'zod/mini';

import type { BlogSource } from './blogSource';
import { publishedPostSchema } from './postSchema';

const TIMEOUT_MS = 10_000;
const MAX_RETRY_COUNT = 2;

const postsSchema = z.array(publishedPostSchema);
const idsSchema = z.array(z.string());

/**
 * Reads the blog server at `baseUrl`. A network error, a 429 or a 5xx is retried twice, and one
 * 10 s timeout covers both routes and their retries.
 */
export function createHttpBlogSource(baseUrl: string): BlogSource {
  // React Native's XMLHttpRequest stores and sends cookies unless withCredentials is false.
  const client = axios.create({ baseURL: baseUrl, withCredentials: false });
  axiosRetry(client, { retries: MAX_RETRY_COUNT, retryDelay: exponentialDelay });

  return {
    fetchPosts: (updatedAfter, callerSignal) =>
      runWithTimeout(callerSignal, async (signal) => {
        // /posts/ids ignores updatedAfter. It is sent as part of the cache key, so that a CDN
        // cannot answer with an id list older than the posts that this phone already has.
        const config = { params: { updatedAfter }, signal };
        const [postsResponse, idsResponse] = await Promise.all([
          client.get<unknown>('/posts', config),
          client.get<unknown>('/posts/ids', config),
        ]);
        const posts = postsSchema.safeParse(postsResponse.data);
        if (!posts.success) throw new Error('GET /posts did not return an array of posts.');
        const ids = idsSchema.safeParse(idsResponse.data);
        if (!ids.success) throw new Error('GET /posts/ids did not return an array of ids.');
        return { posts: posts.data, ids: ids.data };
      }),
  };
}

/**
 * Aborts `operation`'s signal at the timeout, when `callerSignal` aborts or when `operation`
 * settles. axios's `timeout` option is not enough: on iOS it measures only the idle time between
 * packets.
 */
async function runWithTimeout<Result>(
  callerSignal: AbortSignal | undefined,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortOperation = () => controller.abort();
  const timer = setTimeout(abortOperation, TIMEOUT_MS);
  callerSignal?.addEventListener('abort', abortOperation);
  if (callerSignal?.aborted) abortOperation();
  try {
    return await operation(controller.signal);
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !callerSignal?.aborted;
    if (!hasTimedOut) throw error;
    throw new Error(`The blog server did not respond within ${TIMEOUT_MS} ms.`, { cause: error });
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abortOperation);
    abortOperation();
  }
}

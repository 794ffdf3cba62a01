import { createStore } from 'zustand';

import type { Database } from '../../database/database';
import type { Services, Unsubscribe } from '../../services';
import {
  type BlogPost,
  getPosts,
  getSyncState,
  INITIAL_SYNC_STATE,
  savePostAsRead,
  type SyncState,
} from './blogRepository';
import { isSyncDue, syncPosts } from './syncPosts';

type BlogData = {
  /** Newest first. */
  posts: BlogPost[];
  /** The posts that a sync added and the list has not shown yet. */
  newPostIds: ReadonlySet<string>;
  syncState: SyncState;
  isCacheLoaded: boolean;
  isSyncing: boolean;
  /** True after the user has deleted the posts. It suspends automatic syncs. */
  isEmptied: boolean;
  query: string;
};

type BlogActions = {
  /** Loads the cache, and syncs now, on foregrounding and on reconnection. */
  start(): Unsubscribe;
  /** An automatic sync: skipped while offline and within 15 minutes of the last success. */
  syncIfDue(): Promise<void>;
  /** A sync that the user asked for. A failure sets `syncState.lastError` instead of rejecting. */
  refreshPosts(): Promise<void>;
  /** Once this resolves, the sync that was in flight writes nothing. */
  cancelSync(): Promise<void>;
  markPostAsRead(id: string): Promise<void>;
  clearNewPostIds(): void;
  setQuery(query: string): void;
  /** Empties the state, after the tables have been emptied. */
  reset(): void;
};

const INITIAL_DATA: BlogData = {
  posts: [],
  newPostIds: new Set(),
  syncState: INITIAL_SYNC_STATE,
  isCacheLoaded: false,
  isSyncing: false,
  isEmptied: false,
  query: '',
};

type BlogStoreOptions = { database: Database; services: Services };

export function createBlogStore({ database, services }: BlogStoreOptions) {
  const { blogSource, getCurrentTime } = services;
  let activeSync: { controller: AbortController; completion: Promise<void> } | null = null;

  return createStore<BlogData & BlogActions>((set, get) => {
    /** Reports a failure of the database itself, which cannot be stored there. */
    function setDatabaseError(error: unknown): void {
      set({ isCacheLoaded: true, syncState: { ...get().syncState, lastError: String(error) } });
    }

    async function loadCache(): Promise<void> {
      const [posts, syncState] = await Promise.all([getPosts(database), getSyncState(database)]);
      const { isCacheLoaded, posts: previousPosts } = get();
      const newPostIds = new Set(isCacheLoaded ? posts.map((post) => post.id) : []);
      for (const post of previousPosts) newPostIds.delete(post.id);
      set({ posts, newPostIds, syncState, isCacheLoaded: true });
    }

    async function runSync(signal: AbortSignal): Promise<void> {
      set({ isSyncing: true, isEmptied: false });
      await syncPosts({ database, blogSource, getCurrentTime, signal })
        .then(loadCache)
        .catch(setDatabaseError);
      if (!signal.aborted) stopSync();
    }

    function stopSync(): void {
      activeSync?.controller.abort();
      activeSync = null;
      set({ isSyncing: false });
    }

    return {
      ...INITIAL_DATA,

      start() {
        const requestSync = () => void get().syncIfDue();
        const unsubscribeFromForeground = services.subscribeToForeground(requestSync);
        const unsubscribeFromNetwork = services.subscribeToIsOnline(requestSync);
        void loadCache().catch(setDatabaseError).then(requestSync);
        return () => {
          unsubscribeFromForeground();
          unsubscribeFromNetwork();
          stopSync();
        };
      },

      async syncIfDue() {
        if (!(await services.getIsOnline())) return;
        const { isCacheLoaded, isEmptied, syncState } = get();
        if (!isCacheLoaded || isEmptied) return;
        if (isSyncDue(syncState.lastBlogSyncAt, getCurrentTime())) await get().refreshPosts();
      },

      refreshPosts() {
        if (!activeSync) {
          const controller = new AbortController();
          activeSync = { controller, completion: runSync(controller.signal) };
        }
        return activeSync.completion;
      },

      async cancelSync() {
        stopSync();
        // The database runs operations in order, so this also waits for a write already begun.
        await loadCache().catch(setDatabaseError);
      },

      async markPostAsRead(id) {
        await savePostAsRead(database, id);
        set({
          posts: get().posts.map((post) => (post.id === id ? { ...post, isRead: true } : post)),
        });
      },

      clearNewPostIds: () => set({ newPostIds: INITIAL_DATA.newPostIds }),

      setQuery: (query) => set({ query }),

      reset() {
        stopSync();
        set({ ...INITIAL_DATA, isCacheLoaded: true, isEmptied: true });
      },
    };
  });
}

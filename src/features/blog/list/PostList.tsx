import { useScrollToTop } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { formatShortDate } from '../../../ui/format';
import { KEYBOARD_SCROLL_PROPS } from '../../../ui/Screen';
import { useColors } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';
import { useCurrentTime } from '../../shell/useCurrentTime';
import { useBlogStore } from '../../stores';
import type { BlogPost } from '../blogRepository';
import { EmptyBlog } from './EmptyBlog';
import { NoSearchResults } from './NoSearchResults';
import { PostCard } from './PostCard';
import { createPostSearch } from './searchPosts';
import { SyncBanner } from './SyncBanner';

export function PostList() {
  const colors = useColors();
  const now = useCurrentTime();
  const posts = useBlogStore((state) => state.posts);
  const query = useBlogStore((state) => state.query);
  const newPostIds = useBlogStore((state) => state.newPostIds);
  const clearNewPostIds = useBlogStore((state) => state.clearNewPostIds);
  const refreshPosts = useBlogStore((state) => state.refreshPosts);

  const searchPosts = useMemo(() => createPostSearch(posts), [posts]);
  const matchingPosts = useMemo(() => searchPosts(query), [searchPosts, query]);

  const listRef = useRef<FlatList<BlogPost>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  // A card that mounts later, after a search or a scroll, does not slide in.
  useEffect(() => {
    if (newPostIds.size > 0) clearNewPostIds();
  }, [newPostIds, clearNewPostIds]);

  // Automatic syncs run without the spinner.
  const [isPullRefreshing, setIsPullRefreshing] = useState(false);
  async function handlePullToRefresh() {
    setIsPullRefreshing(true);
    await refreshPosts();
    setIsPullRefreshing(false);
  }

  const hasPosts = posts.length > 0;
  return (
    <FlatList
      {...KEYBOARD_SCROLL_PROPS}
      ref={listRef}
      testID="post-list"
      data={matchingPosts}
      renderItem={({ item: post }) => (
        <PostCard
          post={post}
          dateLabel={formatShortDate(post.publishedAt, now)}
          hasCover={post === posts[0]}
          isNew={newPostIds.has(post.id)}
        />
      )}
      ListHeaderComponent={hasPosts ? SyncBanner : null}
      ListEmptyComponent={hasPosts ? <NoSearchResults /> : <EmptyBlog />}
      refreshControl={
        <RefreshControl
          refreshing={isPullRefreshing}
          onRefresh={handlePullToRefresh}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg, paddingBottom: SPACING.sm },
});

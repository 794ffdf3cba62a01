import { router, useLocalSearchParams } from 'expo-router';

import { MessageScreen } from '../../ui/MessageScreen';
import { useBlogStore } from '../stores';
import { PostArticle } from './post/PostArticle';

export function BlogPostScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const post = useBlogStore((state) => state.posts.find((candidate) => candidate.id === id));
  const isCacheLoaded = useBlogStore((state) => state.isCacheLoaded);

  if (post) return <PostArticle post={post} />;
  if (!isCacheLoaded) return null;
  return (
    <MessageScreen
      title="This tip isn’t available"
      message="It may have been removed from the blog."
      actionLabel="See all tips"
      onAction={() => router.dismissTo('/blog')}
    />
  );
}

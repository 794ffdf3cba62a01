import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { EmptyBlogIllustration } from '../../../ui/illustrations/EmptyBlogIllustration';
import { SPACING } from '../../../ui/tokens';
import { useBlogStore, useNetworkStore } from '../../stores';
import { PostListSkeleton } from './PostListSkeleton';

type EmptyReason = 'emptied' | 'offline' | 'failed' | 'unpublished';

const CONTENT: Record<EmptyReason, { title: string; message?: string; actionLabel: string }> = {
  emptied: {
    title: 'No saved tips',
    message: 'Load them again whenever you like.',
    actionLabel: 'Load tips',
  },
  offline: { title: 'Tips will appear once you’re online.', actionLabel: 'Try again' },
  failed: {
    title: 'Couldn’t load the tips',
    message: 'Check your connection, or try again in a moment.',
    actionLabel: 'Try again',
  },
  unpublished: {
    title: 'No tips yet',
    message: 'New ones will appear here.',
    actionLabel: 'Refresh',
  },
};

/** Returns why there are no posts, or null if they are still loading. */
function useEmptyReason(): EmptyReason | null {
  const isOnline = useNetworkStore((state) => state.isOnline);
  return useBlogStore(({ isCacheLoaded, isSyncing, isEmptied, syncState }) => {
    if (!isCacheLoaded || isSyncing) return null;
    if (isEmptied) return 'emptied';
    if (!isOnline) return 'offline';
    if (syncState.lastError !== null) return 'failed';
    return syncState.lastBlogSyncAt === null ? null : 'unpublished';
  });
}

/** Fills the list while no post is cached. */
export function EmptyBlog() {
  const reason = useEmptyReason();
  const refreshPosts = useBlogStore((state) => state.refreshPosts);
  if (reason === null) return <PostListSkeleton />;

  const { actionLabel, ...text } = CONTENT[reason];
  const isDisconnected = reason === 'offline' || reason === 'failed';
  return (
    <View style={styles.container}>
      <EmptyState
        {...text}
        illustration={<EmptyBlogIllustration hasOfflineBadge={isDisconnected} />}
      >
        <Button
          variant="tonal"
          icon={RotateCw}
          label={actionLabel}
          onPress={refreshPosts}
          style={styles.button}
        />
      </EmptyState>
      <View style={styles.spacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 288 },
  // Lifts the content slightly above the centre.
  spacer: { flexGrow: 0.3 },
  button: { paddingHorizontal: SPACING.xxl },
});

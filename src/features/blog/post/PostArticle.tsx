import { useEffect, useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatLongDate } from '../../../ui/format';
import { HeaderBackdrop } from '../../../ui/HeaderBackdrop';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { SIZE, SPACING } from '../../../ui/tokens';
import { BackButton, TopBar } from '../../../ui/TopBar';
import { useScrollFade } from '../../../ui/useScrollFade';
import { useBlogStore, useToastStore } from '../../stores';
import type { BlogPost } from '../blogRepository';
import { PostMetadata } from '../PostMetadata';
import { MarkdownBlocks } from './MarkdownBlocks';
import { parseMarkdown } from './markdownTokens';

/** Shows `post` and marks it as read. Its title moves into the top bar on scroll. */
export function PostArticle({ post }: { post: BlogPost }) {
  const { id, title, tags, publishedAt, bodyMarkdown, isRead } = post;
  const insets = useSafeAreaInsets();
  const { opacity, scrollProps } = useScrollFade(40, 80);
  const tokens = useMemo(() => parseMarkdown(bodyMarkdown), [bodyMarkdown]);

  const markPostAsRead = useBlogStore((state) => state.markPostAsRead);
  const showError = useToastStore((state) => state.showError);
  useEffect(() => {
    if (!isRead) markPostAsRead(id).catch(() => showError('Couldn’t mark this tip as read.'));
  }, [id, isRead, markPostAsRead, showError]);

  return (
    <Screen background="surface">
      <TopBar background="primaryContainer">
        <BackButton />
        <Animated.View aria-hidden style={[styles.barTitle, { opacity }]}>
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
        </Animated.View>
      </TopBar>
      <Animated.ScrollView
        {...scrollProps}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View style={styles.header}>
          <HeaderBackdrop color="primaryContainer" overlapHeight={0} />
          <Text
            variant="display"
            role="heading"
            textBreakStrategy="balanced"
            lineBreakStrategyIOS="push-out"
            style={styles.title}
          >
            {title}
          </Text>
          <PostMetadata
            tags={tags}
            dateLabel={formatLongDate(publishedAt)}
            tagBackground="surface"
          />
        </View>
        <View style={styles.body}>
          <MarkdownBlocks tokens={tokens} />
        </View>
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  barTitle: { flex: 1, alignItems: 'center', marginEnd: SIZE.touchTarget },
  header: { gap: SPACING.lg, padding: SPACING.xxl, paddingTop: SPACING.sm },
  title: { maxWidth: 300 },
  body: { padding: SPACING.xxl },
});

import { router } from 'expo-router';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { Card } from '../../../ui/Card';
import { PostCoverIllustration } from '../../../ui/illustrations/PostCoverIllustration';
import { SlideIn } from '../../../ui/SlideIn';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { DURATION_MS, RADIUS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import type { BlogPost } from '../blogRepository';
import { PostMetadata } from '../PostMetadata';

export const CARD_GAP = 10;

type PostCardProps = {
  post: BlogPost;
  dateLabel: string;
  hasCover: boolean;
  /** Read once, on mount: whether the card slides in. */
  isNew: boolean;
};

export const PostCard = memo(function PostCard({
  post,
  dateLabel,
  hasCover,
  isNew,
}: PostCardProps) {
  const styles = useStyles();
  const [shouldSlideIn] = useState(isNew);
  const { id, title, summary, tags, isRead } = post;

  const card = (
    <Touchable
      accessibilityLabel={isRead ? title : `${title}, unread`}
      accessibilityValue={{ text: `${summary} ${tags.join(', ')}. ${dateLabel}` }}
      onPress={() => router.navigate({ pathname: '/posts/[id]', params: { id } })}
      style={styles.target}
    >
      <Card variant="list">
        {hasCover && <PostCoverIllustration />}
        <View style={styles.content}>
          <View style={styles.titleRow}>
            <Text variant="title">{title}</Text>
            {!isRead && <View testID="unread-dot" style={styles.unreadDot} />}
          </View>
          <Text color="textSecondary" style={styles.summary}>
            {summary}
          </Text>
          <PostMetadata tags={tags} dateLabel={dateLabel} tagBackground="primaryContainer" />
        </View>
      </Card>
    </Touchable>
  );

  if (!shouldSlideIn) return card;
  return (
    <SlideIn durationMs={DURATION_MS.slideIn} offsetY={-SPACING.xxl}>
      {card}
    </SlideIn>
  );
});

const useStyles = createStylesHook((colors) => ({
  target: { marginBottom: CARD_GAP },
  content: { padding: SPACING.lg, paddingTop: 14 },
  // The end padding reserves the dot's width, so that reading a post does not rewrap its title.
  titleRow: { paddingEnd: SPACING.xl },
  unreadDot: {
    position: 'absolute',
    top: SPACING.sm,
    end: 0,
    width: 10,
    height: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  summary: { marginTop: 3, marginBottom: SPACING.md },
}));

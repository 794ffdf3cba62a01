import { useMemo } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../../ui/EmptyState';
import { NotFoundIllustration } from '../../../ui/illustrations/NotFoundIllustration';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useBlogStore } from '../../stores';
import { getTopTags } from './searchPosts';

const SUGGESTED_TAG_COUNT = 3;
/** A longer query, such as pasted text, is not repeated in the title. */
const MAX_QUOTED_QUERY_LENGTH = 40;

export function NoSearchResults() {
  const styles = useStyles();
  const posts = useBlogStore((state) => state.posts);
  const query = useBlogStore((state) => state.query.trim());
  const setQuery = useBlogStore((state) => state.setQuery);
  const tags = useMemo(() => getTopTags(posts, SUGGESTED_TAG_COUNT), [posts]);
  useAnnouncement('No tips match');

  const subject = query.length > MAX_QUOTED_QUERY_LENGTH ? 'your search' : `“${query}”`;
  return (
    <>
      <EmptyState
        illustration={<NotFoundIllustration />}
        title={`No tips match ${subject}`}
        message="Try another word, or pick a tag."
      >
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Touchable
              key={tag}
              accessibilityLabel={`Search for ${tag}`}
              onPress={() => setQuery(tag)}
              style={styles.tag}
            >
              <Text weight="semibold" color="primary">
                {tag}
              </Text>
            </Touchable>
          ))}
        </View>
      </EmptyState>
      <View style={styles.spacer} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Lifts the tags towards the area that the keyboard leaves visible.
  spacer: { flexGrow: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  tag: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 18,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.primaryContainer,
  },
}));

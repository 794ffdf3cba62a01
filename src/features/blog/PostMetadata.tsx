import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../ui/colors';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

type PostMetadataProps = { tags: string[]; dateLabel: string; tagBackground: ColorName };

/** A post's tags and date, on one line if they fit. */
export function PostMetadata({ tags, dateLabel, tagBackground }: PostMetadataProps) {
  const backgroundColor = useColors()[tagBackground];
  return (
    <View style={styles.row}>
      {tags.map((tag) => (
        <View key={tag} style={[styles.tag, { backgroundColor }]}>
          <Text variant="caption" color="primary">
            {tag}
          </Text>
        </View>
      ))}
      <Text variant="footnote" color="textSecondary" style={styles.date}>
        {dateLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
  },
  date: { marginStart: 'auto' },
});

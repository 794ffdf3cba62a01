import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SIZE, SPACING } from './tokens';

type SectionHeaderProps = { title: string; note?: string; action?: ReactNode };

export function SectionHeader({ title, note, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      {note !== undefined && (
        <Text variant="footnote" color="textSecondary" style={styles.note}>
          {note}
        </Text>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.touchTarget,
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { maxWidth: '100%' },
  note: { maxWidth: '100%' },
});

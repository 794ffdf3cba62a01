import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from './tokens';

type ButtonRowProps = { hasEqualWidths?: boolean; children: ReactNode };

/** Lays buttons side by side, or one above the other when their labels do not fit. */
export function ButtonRow({ hasEqualWidths = false, children }: ButtonRowProps) {
  const cellStyle = [styles.cell, hasEqualWidths && styles.halfWidthCell];
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={cellStyle}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  halfWidthCell: { minWidth: '47%' },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow } from './ButtonRow';
import { createStylesHook } from './theme';
import { SPACING } from './tokens';

const VERTICAL_PADDING = 10;

/** The buttons at the bottom of a screen, above the home indicator. */
export function ActionBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, VERTICAL_PADDING) }]}>
      <ButtonRow hasEqualWidths>{children}</ButtonRow>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    paddingTop: VERTICAL_PADDING,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from './colors';
import { IconButton } from './IconButton';
import { navigateBack } from './navigation';
import { useColors } from './theme';
import { SIZE, SPACING } from './tokens';

type TopBarProps = { background?: ColorName; children: ReactNode };

/** A row of controls that also fills the area under the status bar. */
export function TopBar({ background = 'transparent', children }: TopBarProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors[background] }}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

export function BackButton({ color = 'textPrimary' }: { color?: ColorName }) {
  return (
    <IconButton
      icon={ChevronLeft}
      size={26}
      color={color}
      accessibilityLabel="Back"
      onPress={navigateBack}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

import { useIsFocused } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconText } from './IconText';
import { createStylesHook } from './theme';
import { RADIUS, SPACING } from './tokens';
import { useAnnouncement } from './useAnnouncement';

type BannerProps = { icon: LucideIcon; message: string; action?: ReactNode };

/** A persistent notice, such as the offline state. */
export function Banner({ icon, message, action }: BannerProps) {
  const styles = useStyles();
  // An inactive tab stays mounted.
  useAnnouncement(useIsFocused() ? message : null);
  return (
    <View style={styles.banner}>
      <IconText icon={icon} iconSize={20} gap={10} color="onInverseSurface" style={styles.message}>
        {message}
      </IconText>
      {action}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inverseSurface,
  },
  message: { paddingVertical: 13 },
}));

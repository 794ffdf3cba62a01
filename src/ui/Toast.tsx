import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconText } from './IconText';
import { SlideIn } from './SlideIn';
import { TextButton } from './TextButton';
import { createStylesHook } from './theme';
import { DURATION_MS, SPACING } from './tokens';
import { useAnnouncement } from './useAnnouncement';

/** Clears the tab bar and the action bar. */
const BOTTOM_OFFSET = 80;

export type ToastProps = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

export function Toast({ message, isError = false, action }: ToastProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <View
      pointerEvents="box-none"
      style={[styles.layer, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <SlideIn durationMs={DURATION_MS.slideIn} offsetY={SPACING.lg} style={styles.toast}>
        <IconText
          icon={isError ? CircleAlert : Check}
          iconSize={18}
          gap={SPACING.sm}
          color="onInverseSurface"
          style={styles.message}
        >
          {message}
        </IconText>
        {action && <TextButton {...action} color="inversePrimary" />}
      </SlideIn>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  layer: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xl,
    borderRadius: SPACING.xxl,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  message: { paddingVertical: SPACING.md },
}));

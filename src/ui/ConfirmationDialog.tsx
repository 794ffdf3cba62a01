import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Overlay, type OverlayProps } from './Overlay';
import { useIsShortScreen } from './screenSize';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { RADIUS, SIZE, SPACING } from './tokens';

type ConfirmationDialogProps = OverlayProps & {
  icon: LucideIcon;
  title: string;
  message: string;
  /** What the action applies to, shown in a box below the message. */
  details?: ReactNode;
};

/** Asks before a destructive or risky action. `children` are its buttons. */
export function ConfirmationDialog({
  icon,
  title,
  message,
  details,
  children,
  ...overlayProps
}: ConfirmationDialogProps) {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const insets = useSafeAreaInsets();
  return (
    <Overlay {...overlayProps}>
      <View
        pointerEvents="box-none"
        style={[styles.layer, { marginTop: insets.top, marginBottom: insets.bottom }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          {!isShortScreen && (
            <View style={styles.iconCircle}>
              <Icon icon={icon} color="danger" size={26} />
            </View>
          )}
          <Text variant="headline" role="heading">
            {title}
          </Text>
          <Text color="textSecondary" style={styles.message}>
            {message}
          </Text>
          {details && <View style={styles.details}>{details}</View>}
          <View style={styles.buttons}>{children}</View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  layer: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { padding: SPACING.xxl },
  iconCircle: {
    width: SIZE.button,
    height: SIZE.button,
    marginBottom: SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.dangerContainer,
  },
  message: { marginTop: SPACING.sm },
  details: {
    marginTop: SPACING.lg,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    gap: SPACING.xl,
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.surfaceVariant,
  },
  buttons: { marginTop: SPACING.xxl, gap: SPACING.sm },
}));

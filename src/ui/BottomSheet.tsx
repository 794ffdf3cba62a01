import { type ReactNode, useMemo } from 'react';
import { PanResponder, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay, type OverlayProps } from './Overlay';
import { SlideIn } from './SlideIn';
import { createStylesHook } from './theme';
import { DURATION_MS, RADIUS, SPACING } from './tokens';

const RISE_DISTANCE = 240;
const CLOSE_DRAG_DISTANCE = 32;

type BottomSheetProps = OverlayProps & {
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
};

export function BottomSheet({ children, footer, ...overlayProps }: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { onRequestClose } = overlayProps;
  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderRelease: (_event, { dy }) => {
          if (dy > CLOSE_DRAG_DISTANCE) onRequestClose();
        },
      }),
    [onRequestClose],
  );

  return (
    <Overlay {...overlayProps}>
      <View
        pointerEvents="box-none"
        style={[styles.layer, { paddingTop: insets.top + SPACING.lg }]}
      >
        <SlideIn
          durationMs={DURATION_MS.sheet}
          offsetY={RISE_DISTANCE}
          style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.sm }]}
        >
          <View {...dragResponder.panHandlers} style={styles.handleArea}>
            <View style={styles.handle} />
          </View>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <View style={styles.footer}>{footer}</View>
        </SlideIn>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  layer: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: { height: 30, alignItems: 'center', paddingTop: SPACING.sm },
  handle: {
    width: 36,
    height: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  content: { paddingHorizontal: SPACING.xl },
  footer: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg },
}));

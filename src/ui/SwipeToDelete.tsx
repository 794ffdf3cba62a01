import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef, useState } from 'react';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';

import { Icon } from './Icon';
import { useAnimatedValue, useIsMotionReduced } from './motion';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { DURATION_MS, SIZE, SPACING } from './tokens';
import { Touchable } from './Touchable';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

type SwipeToDeleteProps = {
  /** Describes the row to screen readers. */
  accessibilityLabel: string;
  onPress: () => void;
  /** Called after the row has collapsed. If it is still mounted afterwards, it expands again. */
  onDelete: () => Promise<unknown>;
  children: ReactNode;
};

/**
 * A pressable row of a full-width card that reveals a Delete button when swiped. The gesture is a
 * horizontal scroll view's, so it runs on the UI thread without a gesture library.
 */
export function SwipeToDelete({
  accessibilityLabel,
  onPress,
  onDelete,
  children,
}: SwipeToDeleteProps) {
  const styles = useStyles();
  const rowWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const scrollView = useRef<ScrollView>(null);
  const [rowHeight, setRowHeight] = useState(0);
  const [isCollapsing, setIsCollapsing] = useState(false);
  const remainingFraction = useAnimatedValue(1);
  const isMotionReduced = useIsMotionReduced();

  function deleteRow() {
    if (isCollapsing) return;
    setIsCollapsing(true);
    Animated.timing(remainingFraction, {
      toValue: 0,
      duration: isMotionReduced ? DURATION_MS.reducedMotion : DURATION_MS.rowCollapse,
      // The native driver cannot animate height.
      useNativeDriver: false,
    }).start(async () => {
      await onDelete();
      scrollView.current?.scrollTo({ x: 0, animated: false });
      remainingFraction.setValue(1);
      setIsCollapsing(false);
    });
  }

  const collapseStyle = isMotionReduced
    ? { opacity: remainingFraction }
    : { opacity: remainingFraction, height: Animated.multiply(remainingFraction, rowHeight) };

  return (
    <Animated.View style={[styles.container, isCollapsing && collapseStyle]}>
      <ScrollView
        ref={scrollView}
        horizontal
        bounces={false}
        overScrollMode="never"
        showsHorizontalScrollIndicator={false}
        snapToOffsets={[0, SIZE.swipeAction]}
        decelerationRate="fast"
        keyboardShouldPersistTaps="handled"
        scrollsToTop={false}
        style={styles.scrollView}
      >
        <View
          style={{ width: rowWidth }}
          onLayout={(event) => setRowHeight(event.nativeEvent.layout.height)}
        >
          <Touchable
            accessibilityLabel={accessibilityLabel}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={deleteRow}
            onPress={onPress}
          >
            {children}
          </Touchable>
        </View>
        <Touchable
          accessibilityLabel={`Delete ${accessibilityLabel}`}
          onPress={deleteRow}
          style={styles.action}
        >
          <Icon icon={Trash} color="onHeader" />
          <Text variant="caption" color="onHeader">
            Delete
          </Text>
        </Touchable>
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { overflow: 'hidden', backgroundColor: colors.surface },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  action: {
    width: SIZE.swipeAction,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.dangerHeader,
  },
}));

import { useEffect } from 'react';
import { Animated, I18nManager, View } from 'react-native';

import { createTiming, useAnimatedValue, useIsMotionReduced } from './motion';
import { createStylesHook } from './theme';
import { DURATION_MS, RADIUS } from './tokens';

const THUMB_ON_OFFSET = I18nManager.isRTL ? -20 : 20;

/** The track and thumb of a switch. The row that contains it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const thumbOffset = isOn ? THUMB_ON_OFFSET : 0;
  const translateX = useAnimatedValue(thumbOffset);
  const durationMs = useIsMotionReduced() ? 0 : DURATION_MS.toggle;
  useEffect(() => {
    createTiming(translateX, thumbOffset, durationMs).start();
  }, [translateX, thumbOffset, durationMs]);

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 51,
    height: 31,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 27, height: 27, borderRadius: RADIUS.pill, backgroundColor: colors.onPrimary },
}));

import { Animated, type ViewProps } from 'react-native';

import { useEntranceProgress, useIsMotionReduced } from './motion';

type SlideInProps = ViewProps & {
  durationMs: number;
  /** The starting vertical offset in points: positive rises, negative drops. */
  offsetY: number;
};

/** Fades and slides its children in on mount. With Reduce Motion it only fades. */
export function SlideIn({ durationMs, offsetY, style, ...viewProps }: SlideInProps) {
  const progress = useEntranceProgress(durationMs);
  const startY = useIsMotionReduced() ? 0 : offsetY;
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [startY, 0] });
  return (
    <Animated.View
      {...viewProps}
      style={[style, { opacity: progress, transform: [{ translateY }] }]}
    />
  );
}

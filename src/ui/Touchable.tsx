import { type ReactNode, useState } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { createTiming, useAnimatedValue, useIsMotionReduced } from './motion';
import { DURATION_MS, SIZE } from './tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type TouchableProps = Omit<PressableProps, 'style' | 'children'> & {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: a role, a label, a 44 pt target and press feedback. */
export function Touchable({ role = 'button', style, ...pressableProps }: TouchableProps) {
  const progress = useAnimatedValue(0);
  const [{ scale, opacity }] = useState(() => ({
    scale: progress.interpolate({ inputRange: [0, 1], outputRange: [1, 0.98] }),
    opacity: progress.interpolate({ inputRange: [0, 1], outputRange: [1, 0.8] }),
  }));
  const feedbackStyle = useIsMotionReduced() ? { opacity } : { opacity, transform: [{ scale }] };
  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      onPressIn={() => createTiming(progress, 1, DURATION_MS.press).start()}
      onPressOut={() => createTiming(progress, 0, DURATION_MS.press).start()}
      style={[styles.target, style, feedbackStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget },
});

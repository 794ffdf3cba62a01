import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

import { DURATION_MS } from './tokens';

const ReduceMotionContext = createContext(false);

/** Subscribes once to the system's Reduce Motion setting. */
export function ReduceMotionProvider({ children }: { children: ReactNode }) {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return <ReduceMotionContext value={isMotionReduced}>{children}</ReduceMotionContext>;
}

export function useIsMotionReduced(): boolean {
  return use(ReduceMotionContext);
}

export function useAnimatedValue(initialValue: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  return value;
}

/** Creates an ease-out animation of an opacity or transform value, run on the UI thread. */
export function createTiming(value: Animated.Value, toValue: number, durationMs: number) {
  return Animated.timing(value, {
    toValue,
    duration: durationMs,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  });
}

/** Returns a value that goes from 0 to 1 after mounting; Reduce Motion shortens `durationMs`. */
export function useEntranceProgress(durationMs: number): Animated.Value {
  const progress = useAnimatedValue(0);
  const effectiveDurationMs = useIsMotionReduced() ? DURATION_MS.reducedMotion : durationMs;
  useEffect(() => {
    const animation = createTiming(progress, 1, effectiveDurationMs);
    animation.start();
    return () => animation.stop();
  }, [progress, effectiveDurationMs]);
  return progress;
}

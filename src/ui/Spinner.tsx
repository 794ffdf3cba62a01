import { useEffect } from 'react';
import { Animated, Easing } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ColorName } from './colors';
import { useAnimatedValue, useIsMotionReduced } from './motion';
import { useColors } from './theme';

const ROTATION_DURATION_MS = 900;

export function Spinner({ color, size = 20 }: { color: ColorName; size?: number }) {
  const stroke = useColors()[color];
  const progress = useAnimatedValue(0);
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => {
    if (isMotionReduced) return;
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: ROTATION_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [progress, isMotionReduced]);

  const rotate = progress.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '360deg'] });
  return (
    <Animated.View aria-hidden style={{ transform: [{ rotate }] }}>
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none" strokeWidth={3}>
        <Circle cx={12} cy={12} r={9} stroke={stroke} strokeOpacity={0.22} />
        <Path d="M12 3a9 9 0 0 1 9 9" stroke={stroke} strokeLinecap="round" />
      </Svg>
    </Animated.View>
  );
}

import { useState } from 'react';
import { Animated } from 'react-native';

/**
 * Returns an opacity that goes from 0 to 1 while an `Animated.ScrollView` or `Animated.FlatList`
 * scrolls from `startY` to `endY`, and the props to spread on that view.
 */
export function useScrollFade(startY: number, endY: number) {
  const [scrollFade] = useState(() => {
    const scrollY = new Animated.Value(0);
    const onScroll = Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
      useNativeDriver: true,
    });
    const opacity = scrollY.interpolate({
      inputRange: [startY, endY],
      outputRange: [0, 1],
      extrapolate: 'clamp',
    });
    return { opacity, scrollProps: { onScroll, scrollEventThrottle: 16 } };
  });
  return scrollFade;
}

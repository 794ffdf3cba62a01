import { Animated, StyleSheet } from 'react-native';

import { useEntranceProgress } from '../../../ui/motion';
import { useColors } from '../../../ui/theme';
import { DURATION_MS } from '../../../ui/tokens';

/** Covers the verdict's colour with the Check tab's blue, which fades out as the result opens. */
export function FadingBrandColor() {
  const backgroundColor = useColors().header;
  const progress = useEntranceProgress(DURATION_MS.verdict);
  const opacity = progress.interpolate({ inputRange: [0, 1], outputRange: [1, 0] });
  return <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor, opacity }]} />;
}

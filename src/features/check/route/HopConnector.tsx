import { Animated, StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { ColorName } from '../../../ui/colors';
import { useEntranceProgress, useIsMotionReduced } from '../../../ui/motion';
import { useColors } from '../../../ui/theme';
import { DURATION_MS } from '../../../ui/tokens';

const WIDTH = 3;

/** The line from a hop's node down to the next one. It grows when it appears. */
export function HopConnector({ color, isDotted }: { color: ColorName; isDotted: boolean }) {
  const stroke = useColors()[color];
  const progress = useEntranceProgress(DURATION_MS.hopArrival);
  const entranceStyle = useIsMotionReduced()
    ? { opacity: progress }
    : { transform: [{ scaleY: progress }] };
  return (
    <Animated.View
      style={[styles.connector, !isDotted && { backgroundColor: stroke }, entranceStyle]}
    >
      {isDotted && (
        <Svg width={WIDTH} height="100%" style={StyleSheet.absoluteFill}>
          <Line
            x1={WIDTH / 2}
            x2={WIDTH / 2}
            y1={5}
            y2="100%"
            stroke={stroke}
            strokeWidth={WIDTH}
            strokeLinecap="round"
            strokeDasharray="0.1 6"
          />
        </Svg>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ connector: { flex: 1, width: WIDTH, transformOrigin: 'top' } });

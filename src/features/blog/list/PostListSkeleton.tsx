import { useEffect } from 'react';
import { Animated, View } from 'react-native';

import { Card } from '../../../ui/Card';
import { createTiming, useAnimatedValue, useIsMotionReduced } from '../../../ui/motion';
import { createStylesHook } from '../../../ui/theme';
import { DURATION_MS, RADIUS, SPACING } from '../../../ui/tokens';
import { CARD_GAP } from './PostCard';

const LINE_WIDTHS = [
  { title: '71%', summary: '46%' },
  { title: '78%', summary: '89%' },
  { title: '83%', summary: '80%' },
  { title: '60%', summary: '86%' },
] as const;

/** Stands in for the first cards while there is nothing cached. Static with Reduce Motion. */
export function PostListSkeleton() {
  const styles = useStyles();
  const opacity = usePulsingOpacity();
  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel="Loading tips"
      style={[styles.list, { opacity }]}
    >
      {LINE_WIDTHS.map((widths, index) => (
        <Card key={index} variant="list">
          {index === 0 && <View style={styles.cover} />}
          <View style={styles.content}>
            <View style={[styles.shape, styles.title, { width: widths.title }]} />
            <View style={[styles.shape, styles.summary, { width: widths.summary }]} />
            <View style={styles.metadata}>
              <View style={[styles.shape, styles.tag]} />
              <View style={[styles.shape, styles.date]} />
            </View>
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

function usePulsingOpacity(): Animated.Value {
  const opacity = useAnimatedValue(1);
  const isMotionReduced = useIsMotionReduced();
  useEffect(() => {
    if (isMotionReduced) return;
    const halfPeriodMs = DURATION_MS.skeletonPulse / 2;
    const pulse = Animated.loop(
      Animated.sequence([
        createTiming(opacity, 0.6, halfPeriodMs),
        createTiming(opacity, 1, halfPeriodMs),
      ]),
    );
    pulse.start();
    return () => {
      pulse.stop();
      opacity.setValue(1);
    };
  }, [opacity, isMotionReduced]);
  return opacity;
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: CARD_GAP },
  cover: { height: 124, backgroundColor: colors.divider },
  content: { padding: SPACING.lg, paddingTop: 18 },
  shape: { borderRadius: RADIUS.chip, backgroundColor: colors.surfaceVariant },
  title: { height: 18 },
  summary: { height: 12, marginTop: 11, marginBottom: SPACING.lg },
  metadata: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tag: { width: 56, height: 24 },
  date: { width: 40, height: 12 },
}));

import { StyleSheet } from 'react-native';

import type { Hop } from '../../../link/types';
import { formatCount } from '../../../ui/format';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { HopTimeline } from '../route/HopTimeline';

export function LiveRoute({ hops }: { hops: Hop[] }) {
  useAnnouncement('Checking the link');
  const redirectCount = Math.max(0, hops.length - 1);
  return (
    <>
      <SectionHeader title="Route so far" note={formatCount(redirectCount, 'redirect')} />
      <HopTimeline hops={hops} outcome={null} />
      <Text variant="footnote" color="textSecondary" style={styles.note}>
        Nothing opens in your browser during a check.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ note: { marginTop: SPACING.lg, textAlign: 'center' } });

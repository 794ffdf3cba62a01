import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Hop } from '../../../link/types';
import { Card } from '../../../ui/Card';
import type { ColorName } from '../../../ui/colors';
import { IconText } from '../../../ui/IconText';
import { SlideIn } from '../../../ui/SlideIn';
import { Text } from '../../../ui/Text';
import { DURATION_MS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { UrlLine, UrlText } from '../../../ui/UrlText';
import { type CheckOutcome, describeHops, type HopDescription } from './describeHops';
import { HopConnector } from './HopConnector';
import { HopNode, NODE_WIDTH } from './HopNode';

type HopTimelineProps = {
  hops: Hop[];
  /** Null while the check is running. */
  outcome: CheckOutcome | null;
  destinationColor?: ColorName;
};

export function HopTimeline({ hops, outcome, destinationColor = 'primary' }: HopTimelineProps) {
  const descriptions = describeHops(hops, outcome);
  return (
    <Card style={styles.card}>
      {descriptions.map((description, index) => (
        <SlideIn key={index} durationMs={DURATION_MS.hopArrival} offsetY={0}>
          <HopRow
            description={description}
            nextDescription={descriptions[index + 1]}
            destinationColor={destinationColor}
          />
        </SlideIn>
      ))}
    </Card>
  );
}

type HopRowProps = {
  description: HopDescription;
  nextDescription: HopDescription | undefined;
  destinationColor: ColorName;
};

function HopRow({ description, nextDescription, destinationColor }: HopRowProps) {
  const { hop, kind, caption, isDowngrade } = description;
  const [isExpanded, setIsExpanded] = useState(false);
  const status = hop.statusCode === null ? '' : `, status ${hop.statusCode}`;
  return (
    <Touchable
      accessibilityLabel={`Step ${hop.index + 1}, ${caption}${status}, ${hop.url}`}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.row}
    >
      <View style={styles.track}>
        <HopNode description={description} destinationColor={destinationColor} />
        {nextDescription && <HopConnector {...getConnectorProps(description, nextDescription)} />}
      </View>
      <View style={styles.texts}>
        {isExpanded ? <UrlText url={hop.url} /> : <UrlLine url={hop.url} />}
        <View style={styles.captionRow}>
          <Text
            variant="footnote"
            color={isDowngrade ? 'danger' : 'textSecondary'}
            weight={isDowngrade ? 'semibold' : 'regular'}
            style={styles.caption}
          >
            {caption}
          </Text>
          {hop.statusCode !== null && (
            <SchemeLabel url={hop.url} isDestination={kind === 'destination'} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

function getConnectorProps({ isDowngrade }: HopDescription, { kind: nextKind }: HopDescription) {
  if (isDowngrade) return { color: 'danger', isDotted: true } as const;
  if (nextKind === 'failed' || nextKind === 'blocked')
    return { color: 'outline', isDotted: true } as const;
  return { color: 'primary', isDotted: nextKind === 'pending' } as const;
}

function SchemeLabel({ url, isDestination }: { url: string; isDestination: boolean }) {
  const isHttps = url.startsWith('https:');
  const isEmphasised = isDestination && !isHttps;
  return (
    <IconText
      icon={isHttps ? Lock : LockOpen}
      iconSize={14}
      gap={3}
      variant="footnote"
      color={isEmphasised ? 'danger' : 'textSecondary'}
      weight={isEmphasised ? 'semibold' : 'regular'}
    >
      {isHttps ? 'https' : 'http, not secure'}
    </IconText>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: 2 },
  row: { flexDirection: 'row', gap: SPACING.md },
  track: { minWidth: NODE_WIDTH, alignItems: 'center' },
  texts: { flex: 1, gap: 2, paddingTop: 1, paddingBottom: 14 },
  captionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  caption: { maxWidth: '100%' },
});

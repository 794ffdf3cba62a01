import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Route from 'lucide-react-native/icons/route';
import ShieldQuestion from 'lucide-react-native/icons/shield-question-mark';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';

import { ERROR_MESSAGES } from '../../../link/errorMessages';
import type { LinkCheck } from '../../../link/types';
import { Card } from '../../../ui/Card';
import { Divider } from '../../../ui/Divider';
import { formatCount, formatRelativeTime } from '../../../ui/format';
import { IconText } from '../../../ui/IconText';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useCurrentTime } from '../../shell/useCurrentTime';
import { DestinationText } from '../DestinationText';
import { getVerdict } from '../verdict';

export function DestinationCard({ check }: { check: LinkCheck }) {
  const time = formatRelativeTime(check.createdAt, useCurrentTime());
  const isDone = check.status === 'done';
  const hasReachedDestination = isDone && check.blockingWarningCode === null;
  const { text: connectionText, ...connectionProps } = describeConnection(check);

  return (
    <Card isRaised style={styles.card}>
      <View style={[styles.row, styles.captionRow]}>
        <Text variant="caption" color="textSecondary">
          {hasReachedDestination ? 'Goes to' : 'Stopped at'}
        </Text>
        <Text variant="caption" weight="regular" color="textSecondary">
          Checked {time.replace(/^[A-Z]/, (letter) => letter.toLowerCase())}
        </Text>
      </View>
      <DestinationText check={check} variant="host" />
      <Text numberOfLines={3} style={styles.summary}>
        {getSummary(check)}
      </Text>
      <Divider />
      <View style={[styles.row, styles.facts]}>
        <IconText icon={Route} variant="footnote" weight="semibold">
          {formatCount(check.redirectCount, 'redirect') + (isDone ? '' : ' so far')}
        </IconText>
        <IconText {...connectionProps} variant="footnote" weight="semibold">
          {connectionText}
        </IconText>
      </View>
    </Card>
  );
}

function getSummary(check: LinkCheck): string {
  if (check.blockingWarningCode) return 'This address wasn’t contacted.';
  if (!check.errorCode) return check.pageTitle ?? 'No title found';
  // The header of a failed check shows the error message, unless Danger takes its place.
  return getVerdict(check) === 'failed'
    ? 'The destination is still unknown.'
    : ERROR_MESSAGES[check.errorCode];
}

function describeConnection({ isSecure, errorCode, blockingWarningCode, durationMs }: LinkCheck) {
  if (isSecure) return { icon: Lock, text: 'Secure: yes' };
  if (errorCode === 'TIMEOUT') {
    return { icon: Timer, text: `No answer in ${Math.round(durationMs / 1000)} s` };
  }
  const isUnknown =
    blockingWarningCode !== null || (errorCode !== null && errorCode !== 'TLS_ERROR');
  if (isUnknown) return { icon: ShieldQuestion, text: 'Secure: not checked' };
  return { icon: LockOpen, text: 'Secure: no', color: 'danger' } as const;
}

const styles = StyleSheet.create({
  card: { paddingTop: 13, paddingBottom: 11 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
  captionRow: { justifyContent: 'space-between', marginBottom: 1 },
  summary: { marginBottom: 10 },
  facts: { marginTop: 11, rowGap: SPACING.xs },
});

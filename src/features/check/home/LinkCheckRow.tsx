import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import type { LinkCheck } from '../../../link/types';
import { useServices } from '../../../services';
import { Divider } from '../../../ui/Divider';
import { formatRelativeTime } from '../../../ui/format';
import { splitUrlForDisplay } from '../../../ui/splitUrlForDisplay';
import { SwipeToDelete } from '../../../ui/SwipeToDelete';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { UrlLine } from '../../../ui/UrlText';
import { useHistoryStore, useToastStore } from '../../stores';
import { DestinationText } from '../DestinationText';
import { getLastUrl, getVerdict, VERDICT_APPEARANCES } from '../verdict';
import { SafetyBadge } from './SafetyBadge';

type LinkCheckRowProps = { check: LinkCheck; now: Date; hasDivider: boolean };

export const LinkCheckRow = memo(function LinkCheckRow({
  check,
  now,
  hasDivider,
}: LinkCheckRowProps) {
  const styles = useStyles();
  const { playHaptic } = useServices();
  const deleteCheck = useHistoryStore((state) => state.deleteCheck);
  const showError = useToastStore((state) => state.showError);
  const verdict = getVerdict(check);
  const time = formatRelativeTime(check.createdAt, now);
  const { domain } = splitUrlForDisplay(getLastUrl(check));

  function deleteRow() {
    playHaptic('medium');
    return deleteCheck(check.id).catch(() => showError('Couldn’t delete this check. Try again.'));
  }

  return (
    <>
      {hasDivider && <Divider inset={38} />}
      <SwipeToDelete
        accessibilityLabel={`${domain}, ${VERDICT_APPEARANCES[verdict].badgeLabel}, ${time}, from ${check.inputUrl}`}
        onPress={() => router.navigate(`/checks/${check.id}`)}
        onDelete={deleteRow}
      >
        <View style={styles.row}>
          <View style={styles.track}>
            <View style={styles.dot} />
            <View style={styles.trackLine} />
            <View style={[styles.dot, styles.filledDot]} />
          </View>
          <View style={styles.lines}>
            <View style={styles.line}>
              <View style={styles.inputUrl}>
                <UrlLine url={check.inputUrl} variant="footnote" domainColor="textSecondary" />
              </View>
              <SafetyBadge verdict={verdict} />
            </View>
            <View style={styles.line}>
              <DestinationText check={check} variant="field" />
              <Text variant="footnote" color="textSecondary">
                {time}
              </Text>
            </View>
          </View>
        </View>
      </SwipeToDelete>
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    gap: 11,
    paddingVertical: SPACING.md,
    paddingStart: 17,
    paddingEnd: 14,
  },
  track: { alignItems: 'center', paddingTop: 7, paddingBottom: 6 },
  dot: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  filledDot: { backgroundColor: colors.primary },
  trackLine: { flex: 1, width: 2, backgroundColor: colors.primary },
  lines: { flex: 1, gap: SPACING.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  // The badge moves to its own line when less than this width would remain.
  inputUrl: { flexGrow: 1, flexBasis: 116 },
}));

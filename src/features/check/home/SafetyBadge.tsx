import { StyleSheet } from 'react-native';

import { IconText } from '../../../ui/IconText';
import { useColors } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { type Verdict, VERDICT_APPEARANCES } from '../verdict';

export function SafetyBadge({ verdict }: { verdict: Verdict }) {
  const colors = useColors();
  const { icon, badgeLabel, badgeColors } = VERDICT_APPEARANCES[verdict];
  return (
    <IconText
      icon={icon}
      iconSize={15}
      gap={SPACING.xs}
      variant="caption"
      color={badgeColors.content}
      style={[styles.badge, { backgroundColor: colors[badgeColors.background] }]}
    >
      {badgeLabel}
    </IconText>
  );
}

const styles = StyleSheet.create({
  badge: { paddingVertical: SPACING.xs, paddingStart: 6, paddingEnd: 9, borderRadius: RADIUS.pill },
});

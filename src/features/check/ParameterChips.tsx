import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';

import { IconText } from '../../ui/IconText';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

type ParameterChipsProps = {
  names: string[];
  leadingText?: string;
  /** The names beyond this count are summarised in one chip. */
  maxChipCount: number;
};

/** The tracking parameters that cleaning removes. */
export function ParameterChips({ names, leadingText, maxChipCount }: ParameterChipsProps) {
  const styles = useStyles();
  const hiddenCount = names.length - maxChipCount;
  return (
    <View style={styles.row}>
      {leadingText !== undefined && (
        <Text variant="footnote" color="textSecondary" style={styles.leadingText}>
          {leadingText}
        </Text>
      )}
      {names.slice(0, maxChipCount).map((name, index) => (
        <IconText
          key={index}
          icon={Minus}
          iconSize={14}
          iconColor="textSecondary"
          gap={SPACING.xs}
          variant="footnote"
          numberOfLines={1}
          style={styles.chip}
        >
          {name}
        </IconText>
      ))}
      {hiddenCount > 0 && (
        <IconText variant="footnote" style={styles.chip}>
          {hiddenCount} more
        </IconText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  leadingText: { marginHorizontal: SPACING.xs },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.surfaceVariant,
  },
}));

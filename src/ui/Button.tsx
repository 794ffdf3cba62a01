import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from './colors';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useColors } from './theme';
import { RADIUS, SIZE, SPACING } from './tokens';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', border: 'transparent', content: 'onPrimary' },
  tonal: { fill: 'primaryContainer', border: 'transparent', content: 'primary' },
  neutral: { fill: 'surfaceVariant', border: 'transparent', content: 'textPrimary' },
  outline: { fill: 'transparent', border: 'outline', content: 'textPrimary' },
  danger: { fill: 'danger', border: 'transparent', content: 'onPrimary' },
  dangerOutline: { fill: 'transparent', border: 'danger', content: 'danger' },
  disabled: { fill: 'surfaceVariant', border: 'transparent', content: 'textSecondary' },
} satisfies Record<string, Record<'fill' | 'border' | 'content', ColorName>>;

export type ButtonVariant = Exclude<keyof typeof VARIANT_COLORS, 'disabled'>;

type ButtonProps = {
  label: string;
  onPress?: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { fill, border, content } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
    >
      {isBusy ? (
        <Spinner color={content} />
      ) : (
        icon && <Icon icon={icon} color={content} size={18} />
      )}
      <Text variant="label" color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

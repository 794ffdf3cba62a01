import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, useColorScheme, View } from 'react-native';

import { Icon } from './Icon';
import { IconText } from './IconText';
import { Text } from './Text';
import { createStylesHook, useColors } from './theme';
import { RADIUS, SIZE, SPACING } from './tokens';
import { VARIANT_STYLES } from './typography';
import { useAnnouncement } from './useAnnouncement';

export type TextFieldProps = TextInputProps & {
  ref?: Ref<TextInput>;
  label: string;
  /** Leaves `label` to screen readers, for a field whose placeholder or heading names it. */
  isLabelHidden?: boolean;
  /** Shown opposite the label, such as "Optional" or a character count. */
  labelNote?: string;
  icon?: LucideIcon;
  /** A control at the end of the field. */
  accessory?: ReactNode;
  /** `search` is shorter, and has a border only in the dark scheme. */
  variant?: 'form' | 'search';
  helpText?: string;
  errorMessage?: string | null;
};

export function TextField({
  label,
  isLabelHidden = false,
  labelNote,
  icon,
  accessory,
  variant = 'form',
  helpText,
  errorMessage,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const hasBorder = useColorScheme() === 'dark' || variant === 'form';
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);

  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <Text variant="footnote" weight="semibold" aria-hidden style={styles.label}>
            {label}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {labelNote}
          </Text>
        </View>
      )}
      <View style={[styles.field, variant === 'search' && styles.searchField]}>
        {hasBorder && (
          <View
            style={[
              styles.border,
              inputProps.readOnly ? styles.readOnly : isFocused && styles.focused,
              !!errorMessage && styles.invalid,
            ]}
          />
        )}
        {icon && <Icon icon={icon} color="textSecondary" size={18} />}
        <TextInput
          accessibilityLabel={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.headerAccent}
          cursorColor={colors.primary}
          {...inputProps}
          style={[
            VARIANT_STYLES.field,
            styles.input,
            !inputProps.multiline && styles.singleLineInput,
            !accessory && styles.inputWithoutAccessory,
            style,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {accessory}
      </View>
      {errorMessage ? (
        <IconText icon={CircleAlert} iconSize={18} gap={10} color="danger" style={styles.error}>
          {errorMessage}
        </IconText>
      ) : (
        helpText !== undefined && (
          <Text variant="footnote" color="textSecondary" style={styles.helpText}>
            {helpText}
          </Text>
        )
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  label: { maxWidth: '100%' },
  field: {
    minHeight: SIZE.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 15,
    paddingEnd: 6,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  searchField: { minHeight: SIZE.button },
  // The border is a separate layer so that a change in its width does not move the text.
  border: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    pointerEvents: 'none',
  },
  readOnly: { borderColor: colors.divider },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderWidth: 2, borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    // iOS gives a multiline input its own top padding unless paddingTop is set.
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    paddingHorizontal: 0,
    color: colors.textPrimary,
  },
  // iOS draws the text of a single-line input off centre if it has a line height.
  singleLineInput: { lineHeight: undefined },
  inputWithoutAccessory: { marginEnd: 10 },
  error: { paddingHorizontal: 15, marginTop: SPACING.xs },
  helpText: { paddingHorizontal: SPACING.xs },
}));

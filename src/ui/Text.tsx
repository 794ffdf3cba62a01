import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './colors';
import { useColors } from './theme';
import { type FontWeight, type TextVariant, VARIANT_STYLES, WEIGHT_STYLES } from './typography';

type TextSpanProps = NativeTextProps & { color?: ColorName; weight?: FontWeight };

export type TextProps = TextSpanProps & { variant?: TextVariant };

/** Above these scales a single word of a large heading no longer fits a 320 pt screen. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  headline: 1.6,
  host: 1.6,
};

export function Text({ variant = 'body', color = 'textPrimary', style, ...props }: TextProps) {
  return (
    <TextSpan
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      color={color}
      style={[VARIANT_STYLES[variant], props.weight && WEIGHT_STYLES[props.weight], style]}
    />
  );
}

/** A run inside `Text`. It inherits whatever it does not set. */
export function TextSpan({ color, weight, style, ...props }: TextSpanProps) {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[weight && WEIGHT_STYLES[weight], color && { color: colors[color] }, style]}
    />
  );
}

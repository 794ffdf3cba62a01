import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorName } from './colors';
import { Icon } from './Icon';
import { Text, type TextProps } from './Text';

type IconTextProps = Omit<TextProps, 'style'> & {
  icon?: LucideIcon;
  iconSize?: number;
  iconColor?: ColorName;
  gap?: number;
  style?: StyleProp<ViewStyle>;
};

/** An optional icon followed by text that wraps. */
export function IconText({
  icon,
  iconSize = 16,
  color = 'textPrimary',
  iconColor = color,
  gap = 6,
  style,
  ...textProps
}: IconTextProps) {
  return (
    <View style={[styles.row, { gap }, style]}>
      {icon && <Icon icon={icon} size={iconSize} color={iconColor} />}
      <Text {...textProps} color={color} style={styles.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  text: { flexShrink: 1 },
});

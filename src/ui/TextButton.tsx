import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from './colors';
import { IconText } from './IconText';
import { Touchable } from './Touchable';

type TextButtonProps = {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
};

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  color = 'primary',
  style,
}: TextButtonProps) {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <IconText icon={icon} iconSize={18} color={color} weight="semibold">
        {label}
      </IconText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'center', maxWidth: '100%' } });

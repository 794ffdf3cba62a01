import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import type { ColorName } from './colors';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
};

export function IconButton({ icon, color = 'textSecondary', size, ...props }: IconButtonProps) {
  return (
    <Touchable {...props} style={styles.button}>
      <Icon icon={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });

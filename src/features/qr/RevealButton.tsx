import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../ui/TextButton';
import { SPACING } from '../../ui/tokens';

type RevealButtonProps = { isRevealed: boolean; onChange: (isRevealed: boolean) => void };

/** Shows or hides a password. */
export function RevealButton({ isRevealed, onChange }: RevealButtonProps) {
  const label = isRevealed ? 'Hide' : 'Show';
  return (
    <TextButton
      label={label}
      accessibilityLabel={`${label} password`}
      icon={isRevealed ? EyeOff : Eye}
      onPress={() => onChange(!isRevealed)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingEnd: SPACING.sm } });

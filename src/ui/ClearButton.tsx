import CircleX from 'lucide-react-native/icons/circle-x';

import { IconButton } from './IconButton';

/** The accessory that empties a text field. */
export function ClearButton({ onPress }: { onPress: () => void }) {
  return <IconButton icon={CircleX} accessibilityLabel="Clear text" onPress={onPress} />;
}

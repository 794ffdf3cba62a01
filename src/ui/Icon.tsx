import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from './colors';
import { useColors } from './theme';

type IconProps = { icon: LucideIcon; color: ColorName; size?: number };

/** A decorative icon: screen readers skip it. */
export function Icon({ icon: Glyph, color, size = 20 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

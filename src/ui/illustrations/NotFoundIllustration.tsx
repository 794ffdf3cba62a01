import { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '../theme';
import { IllustrationFrame } from './IllustrationFrame';

export function NotFoundIllustration() {
  const colors = useColors();
  return (
    <IllustrationFrame>
      <Circle cx="110" cy="70" r="66" fill={colors.primaryContainer} />
      <Rect
        x="42"
        y="26"
        width="112"
        height="38"
        rx="12"
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth="3"
      />
      <Path d="M57 40h52" stroke={colors.primary} strokeWidth="4" />
      <Path d="M57 51h34" stroke={colors.headerAccent} strokeWidth="3.5" />
      <Rect
        x="42"
        y="76"
        width="112"
        height="38"
        rx="12"
        stroke={colors.primary}
        strokeWidth="3"
        strokeDasharray="0.1 7.170"
      />
      <Circle
        cx="142"
        cy="80"
        r="29"
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth="4"
      />
      <Path d="M164 102l19 19" stroke={colors.primary} strokeWidth="7" />
      <Path d="M134 72l16 16m0-16l-16 16" stroke={colors.primary} strokeWidth="3.5" />
    </IllustrationFrame>
  );
}

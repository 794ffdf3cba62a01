import { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '../theme';
import { IllustrationFrame } from './IllustrationFrame';

export function EmptyQrCodesIllustration() {
  const colors = useColors();
  return (
    <IllustrationFrame>
      <Circle cx="110" cy="70" r="66" fill={colors.primaryContainer} />
      <Rect
        x="62"
        y="22"
        width="96"
        height="96"
        rx="18"
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth="3"
      />
      <Rect x="76" y="36" width="24" height="24" rx="7" stroke={colors.primary} strokeWidth="3" />
      <Rect x="83.5" y="43.5" width="9" height="9" rx="2.5" fill={colors.primary} />
      <Rect x="120" y="36" width="24" height="24" rx="7" stroke={colors.primary} strokeWidth="3" />
      <Rect x="127.5" y="43.5" width="9" height="9" rx="2.5" fill={colors.primary} />
      <Rect x="76" y="80" width="24" height="24" rx="7" stroke={colors.primary} strokeWidth="3" />
      <Rect x="83.5" y="87.5" width="9" height="9" rx="2.5" fill={colors.primary} />
      <Path
        d="M110 38v22m-32 10h22m20 0h23m-33 10v23"
        stroke={colors.headerAccent}
        strokeWidth="4"
        strokeDasharray="0.1 10.5"
      />
      <Circle
        cx="150"
        cy="110"
        r="21"
        fill={colors.primary}
        stroke={colors.background}
        strokeWidth="4"
      />
      <Path d="M150 102v16m-8-8h16" stroke={colors.onPrimary} strokeWidth="3" />
    </IllustrationFrame>
  );
}

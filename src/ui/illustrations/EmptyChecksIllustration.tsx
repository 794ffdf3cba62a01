import { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '../theme';
import { IllustrationFrame } from './IllustrationFrame';

export function EmptyChecksIllustration() {
  const colors = useColors();
  return (
    <IllustrationFrame>
      <Circle cx="152" cy="82" r="54" fill={colors.primaryContainer} />
      <Path
        d="M88 26h14a16 16 0 0 1 0 32H56a20 20 0 0 0 0 40h26"
        stroke={colors.primary}
        strokeWidth="3"
      />
      <Path d="M98 98h22" stroke={colors.primary} strokeWidth="3" strokeDasharray="0.1 7" />
      <Rect
        x="12"
        y="10"
        width="76"
        height="32"
        rx="16"
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth="3"
      />
      <Circle cx="29" cy="26" r="5" fill={colors.primary} />
      <Path d="M42 26h31" stroke={colors.headerAccent} strokeWidth="5" />
      <Circle
        cx="72"
        cy="58"
        r="6.5"
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth="3"
      />
      <Circle
        cx="84"
        cy="98"
        r="6.5"
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth="3"
      />
      <Circle
        cx="152"
        cy="80"
        r="29"
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth="4"
      />
      <Path d="M174 102l19 19" stroke={colors.primary} strokeWidth="7" />
      <Path
        d="M144.5 73a8 8 0 1 1 11.5 7.200c-2.6 1.3-4 2.6-4 5.3"
        stroke={colors.primary}
        strokeWidth="3.5"
      />
      <Circle cx="152" cy="93" r="2.4" fill={colors.primary} />
    </IllustrationFrame>
  );
}

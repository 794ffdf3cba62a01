import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '../theme';

export function PostCoverIllustration() {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="124"
      preserveAspectRatio="xMidYMid slice"
      viewBox="0 0 358 124"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Rect width="358" height="124" fill={colors.primaryContainer} />
      <Path
        d="M-4 28h44a17 17 0 0 1 17 17a17 17 0 0 0 17 17h10M274 62h14a17 17 0 0 1 17 17a17 17 0 0 0 17 17h40"
        stroke={colors.primary}
        strokeWidth="3"
      />
      <Circle cx="26" cy="28" r="6" fill={colors.surface} stroke={colors.primary} strokeWidth="3" />
      <Circle
        cx="334"
        cy="96"
        r="6"
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth="3"
      />
      <Rect
        x="84"
        y="42"
        width="190"
        height="40"
        rx="20"
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth="3"
      />
      <Path d="M104 62h20m11 0h12M246 62h10" stroke={colors.headerAccent} strokeWidth="6" />
      <Circle
        cx="198"
        cy="60"
        r="35"
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth="5"
      />
      <Path d="M225 87l17 17" stroke={colors.primary} strokeWidth="9" />
      <G transform="translate(180 42) scale(1.5)" stroke={colors.primary} strokeWidth="2.4">
        <Path d="M10 13a5 5 0 0 0 7.54.54l3-3a5 5 0 0 0-7.07-7.07l-1.72 1.71M14 11a5 5 0 0 0-7.54-.54l-3 3a5 5 0 0 0 7.07 7.07l1.71-1.71" />
      </G>
    </Svg>
  );
}

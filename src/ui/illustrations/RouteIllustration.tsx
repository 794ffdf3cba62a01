import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '../theme';

export function RouteIllustration() {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width="100%"
      preserveAspectRatio="xMaxYMid"
      height="92"
      viewBox="0 0 128 92"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path
        d="M132 10H66a16 16 0 0 0 0 32h26a16 16 0 0 1 0 32H44"
        stroke={colors.headerAccent}
        strokeWidth="3"
      />
      <Circle
        cx="86"
        cy="10"
        r="5.5"
        fill={colors.header}
        stroke={colors.onHeader}
        strokeWidth="3"
      />
      <Circle
        cx="76"
        cy="42"
        r="5.5"
        fill={colors.header}
        stroke={colors.onHeader}
        strokeWidth="3"
      />
      <Circle
        cx="36"
        cy="74"
        r="11"
        fill={colors.header}
        stroke={colors.onHeader}
        strokeWidth="3"
      />
      <Circle cx="36" cy="74" r="4.5" fill={colors.onHeader} />
    </Svg>
  );
}

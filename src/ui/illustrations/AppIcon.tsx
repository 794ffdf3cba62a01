import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { LIGHT_COLORS } from '../colors';

export function AppIcon() {
  return (
    <Svg aria-hidden width="72" height="72" viewBox="0 0 1024 1024">
      <Rect rx="228" width="1024" height="1024" fill={LIGHT_COLORS.header} />
      <G
        transform="translate(12 -14)"
        fill="none"
        strokeWidth="64"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d="M664 284H384a108 108 0 0 0 0 216h256a108 108 0 0 1 0 216H470"
          stroke={LIGHT_COLORS.headerAccent}
        />
        <Circle cx="704" cy="284" r="68" fill={LIGHT_COLORS.onHeader} />
        <Circle cx="346" cy="716" r="100" stroke={LIGHT_COLORS.onHeader} strokeWidth="52" />
        <Circle cx="346" cy="716" r="38" fill={LIGHT_COLORS.onHeader} />
      </G>
    </Svg>
  );
}

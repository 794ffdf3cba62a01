import { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '../theme';
import { IllustrationFrame } from './IllustrationFrame';

export function EmptyBlogIllustration({ hasOfflineBadge = true }: { hasOfflineBadge?: boolean }) {
  const colors = useColors();
  return (
    <IllustrationFrame>
      <Circle cx="110" cy="70" r="66" fill={colors.primaryContainer} />
      <Rect
        x="62"
        y="24"
        width="76"
        height="94"
        rx="14"
        transform="rotate(-9 100 70)"
        fill={colors.headerAccent}
      />
      <Rect
        x="74"
        y="20"
        width="80"
        height="100"
        rx="14"
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth="3"
      />
      <Path d="M90 42h46m-46 12h28" stroke={colors.primary} strokeWidth="5" />
      <Path d="M89 74h48m-48 12h38m-38 12h26" stroke={colors.headerAccent} strokeWidth="3.5" />
      {hasOfflineBadge && (
        <G>
          <Circle
            cx="154"
            cy="106"
            r="24"
            fill={colors.primary}
            stroke={colors.background}
            strokeWidth="4"
          />
          <G transform="translate(142 94)" stroke={colors.onPrimary} strokeWidth="2.2">
            <Path d="M10.94 5.274A7 7 0 0 1 15.71 10h1.79a4.5 4.5 0 0 1 4.222 6.057" />
            <Path d="M18.796 18.81A4.5 4.5 0 0 1 17.5 19H9A7 7 0 0 1 5.79 5.78" />
            <Path d="m2 2 20 20" />
          </G>
        </G>
      )}
    </IllustrationFrame>
  );
}

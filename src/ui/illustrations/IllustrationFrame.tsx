import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

/** The canvas and stroke style that the empty-state illustrations share. */
export function IllustrationFrame({ children }: { children: ReactNode }) {
  return (
    <Svg
      aria-hidden
      width={220}
      height={140}
      viewBox="0 0 220 140"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {children}
    </Svg>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from './colors';
import { useColors } from './theme';

/** Covers the area that an iOS scroll view exposes when it is pulled past its top. */
const OVERSCROLL_HEIGHT = 1000;

type HeaderBackdropProps = {
  color: ColorName;
  /** How far the colour extends below the parent, behind the card that follows it. */
  overlapHeight: number;
  children?: ReactNode;
};

/** Colours its parent, which is the first view of a scroll view. Render it as the first child. */
export function HeaderBackdrop({ color, overlapHeight, children }: HeaderBackdropProps) {
  const colors = useColors();
  return (
    <View style={[styles.backdrop, { bottom: -overlapHeight, backgroundColor: colors[color] }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});

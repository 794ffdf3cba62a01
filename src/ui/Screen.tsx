import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, type ScrollViewProps } from 'react-native';

import type { ColorName } from './colors';
import { useColors } from './theme';

/** Spread on every screen's ScrollView or FlatList, to keep the focused field visible on iOS. */
export const KEYBOARD_SCROLL_PROPS = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} satisfies ScrollViewProps;

type ScreenProps = {
  /** True if the area under the status bar is dark in both colour schemes. */
  hasDarkHeader?: boolean;
  background?: ColorName;
  children: ReactNode;
};

export function Screen({
  hasDarkHeader = false,
  background = 'background',
  children,
}: ScreenProps) {
  const colors = useColors();
  return (
    // An edge-to-edge Android window is not resized for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={{ flex: 1, backgroundColor: colors[background] }}
    >
      <FocusedStatusBar style={hasDarkHeader ? 'light' : 'auto'} />
      {children}
    </KeyboardAvoidingView>
  );
}

/** Inactive tabs stay mounted, and the last mounted StatusBar would otherwise win. */
function FocusedStatusBar({ style }: { style: 'light' | 'auto' }) {
  return useIsFocused() && <StatusBar style={style} />;
}

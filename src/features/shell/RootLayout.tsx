import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../../services';
import { useIsMotionReduced } from '../../ui/motion';
import { useColors } from '../../ui/theme';
import { usePrefillCheck } from '../check/usePrefillCheck';
import { useAppData } from '../stores';
import { ToastHost } from './ToastHost';

export function RootLayout() {
  const services = useServices();
  const { stores } = useAppData();
  const prefillCheck = usePrefillCheck();
  const { background } = useColors();
  const animation = useIsMotionReduced() ? 'fade' : 'default';

  useEffect(() => stores.network.getState().start(), [stores]);
  useEffect(() => stores.blog.getState().start(), [stores]);
  useEffect(() => services.subscribeToIncomingText(prefillCheck), [services, prefillCheck]);
  // An exported image can hold a password, so it must not wait for the next export to be deleted.
  useEffect(() => void services.deleteExpiredImages(), [services]);

  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <Stack screenOptions={{ headerShown: false, animation }} />
      <ToastHost />
    </ThemeProvider>
  );
}

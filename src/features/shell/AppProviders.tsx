import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import { type Services, ServicesContext } from '../../services';
import { MessageScreen } from '../../ui/MessageScreen';
import { ReduceMotionProvider } from '../../ui/motion';
import { FONT_FILES } from '../../ui/typography';
import { type AppData, AppDataContext } from '../stores';
import { loadAppData } from './loadAppData';

type AppProvidersProps = { services: Services; children: ReactNode };

export function AppProviders({ services, children }: AppProvidersProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [appData, setAppData] = useState<AppData | 'loading' | 'failed'>('loading');

  useEffect(() => {
    if (appData === 'loading') loadAppData(services).then(setAppData, () => setAppData('failed'));
  }, [appData, services]);

  // After a font error the system font is used.
  const isReady = appData !== 'loading' && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (appData === 'failed') {
    return (
      <MessageScreen
        title="Your saved data couldn’t be opened"
        message="Nothing has been deleted. Make sure your phone has free storage and the app is up to date, then try again."
        actionLabel="Retry"
        onAction={() => setAppData('loading')}
      />
    );
  }
  return (
    <ServicesContext value={services}>
      <AppDataContext value={appData}>
        <ReduceMotionProvider>{children}</ReduceMotionProvider>
      </AppDataContext>
    </ServicesContext>
  );
}

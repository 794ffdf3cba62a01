import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { AppProviders } from './features/shell/AppProviders';
import type { Services } from './services';

// AppProviders hides the splash screen once the fonts and the database are ready.
void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createNativeFetch } from '../modules/link-fetcher';
import { App } from '../src/App';
import { createHttpBlogSource } from '../src/features/blog/createHttpBlogSource';
import { createPlatformServices } from '../src/platform/createPlatformServices';
import type { Services } from '../src/services';
import { createBrowserServices } from './preview/browserServices';

// `npm run dev` sets both ports. An exported preview is served together with the relay and the
// blog, so it has neither.
const relayPort = process.env.EXPO_PUBLIC_DEV_RELAY_PORT;
const blogPort = process.env.EXPO_PUBLIC_DEV_BLOG_PORT;

function createPreviewServices(): Services {
  const getOrigin = (port: string | undefined) =>
    port ? `http://127.0.0.1:${port}` : location.origin;
  return {
    ...createPlatformServices(),
    ...createBrowserServices(getOrigin(relayPort)),
    blogSource: createHttpBlogSource(getOrigin(blogPort)),
  };
}

function createPhoneServices(): Services {
  const computerHostname = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
  return {
    ...createPlatformServices(),
    fetchNoRedirect: createNativeFetch(),
    blogSource: createHttpBlogSource(`http://${computerHostname}:${blogPort}`),
  };
}

const services = Platform.OS === 'web' ? createPreviewServices() : createPhoneServices();

registerRootComponent(() => <App services={services} />);

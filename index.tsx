import { registerRootComponent } from 'expo';

import { createNativeFetch } from './modules/link-fetcher';
import { App } from './src/App';
import { createHttpBlogSource } from './src/features/blog/createHttpBlogSource';
import { createPlatformServices } from './src/platform/createPlatformServices';
import type { Services } from './src/services';

const services: Services = {
  ...createPlatformServices(),
  fetchNoRedirect: createNativeFetch(),
  // A release build fails without this variable. In a debug build without it, each sync fails.
  blogSource: createHttpBlogSource(process.env.EXPO_PUBLIC_BLOG_URL ?? ''),
};

registerRootComponent(() => <App services={services} />);

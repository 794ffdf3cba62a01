export { RenderErrorScreen as ErrorBoundary } from '../features/shell/RenderErrorScreen';
export { RootLayout as default } from '../features/shell/RootLayout';

/** Keeps the tabs beneath a screen that a link opens directly, so that Back leads to them. */
export const unstable_settings = { anchor: '(tabs)' };

import { router } from 'expo-router';

/** Goes to the previous screen, or to the Check tab if this one was opened directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every stacked screen and selects a tab. */
export function navigateToTab(path: '/' | '/qr' | '/blog'): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}

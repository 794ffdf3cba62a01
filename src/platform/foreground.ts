import { AppState } from 'react-native';

import type { Unsubscribe } from '../services';

/** Ignores iOS's `inactive` state, which a system prompt or Control Center also causes. */
export function subscribeToForeground(listener: () => void): Unsubscribe {
  let isInBackground = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      isInBackground = true;
    } else if (state === 'active' && isInBackground) {
      isInBackground = false;
      listener();
    }
  });
  return () => subscription.remove();
}

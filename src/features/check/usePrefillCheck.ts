import { router } from 'expo-router';
import { useCallback } from 'react';

import { useCheckStore } from '../stores';

/** Returns a function that shows the Check tab with `text` in its field. It makes no request. */
export function usePrefillCheck(): (text: string) => void {
  const receiveText = useCheckStore((state) => state.receiveText);
  return useCallback(
    (text) => {
      receiveText(text);
      if (router.canDismiss()) router.dismissAll();
      router.navigate('/');
    },
    [receiveText],
  );
}

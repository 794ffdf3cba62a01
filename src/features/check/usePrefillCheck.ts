import { useCallback } from 'react';

import { navigateToTab } from '../../ui/navigation';
import { useCheckStore } from '../stores';

/** Returns a function that shows the Check tab with `text` in its field. It makes no request. */
export function usePrefillCheck(): (text: string) => void {
  const receiveText = useCheckStore((state) => state.receiveText);
  return useCallback(
    (text) => {
      receiveText(text);
      navigateToTab('/');
    },
    [receiveText],
  );
}

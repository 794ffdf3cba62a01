import { ERROR_MESSAGES } from '../../../link/errorMessages';
import { useCheckStore, useNetworkStore, useToastStore } from '../../stores';
import type { CheckOptions } from '../checkStore';
import { usePrefillCheck } from '../usePrefillCheck';

/** Returns a function that goes back to the Check tab and checks `url` there, with live hops. */
export function useRecheck() {
  const isOnline = useNetworkStore((state) => state.isOnline);
  const runCheck = useCheckStore((state) => state.runCheck);
  const showError = useToastStore((state) => state.showError);
  const prefillCheck = usePrefillCheck();

  return function recheckUrl(url: string, options?: CheckOptions): void {
    // An offline attempt would replace the saved result with a failure.
    if (!isOnline) return showError(ERROR_MESSAGES.OFFLINE);
    prefillCheck(url);
    void runCheck(url, options);
  };
}

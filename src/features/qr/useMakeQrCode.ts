import { useQrStore, useToastStore } from '../stores';
import { validateUrl } from './form/validateQrForm';
import { useOpenSavedCode } from './useOpenSavedCode';

/** Returns a function that saves `url` as a Website code and opens it, or says why it cannot. */
export function useMakeQrCode(): (url: string) => void {
  const saveCode = useQrStore((state) => state.saveCode);
  const showError = useToastStore((state) => state.showError);
  const openSavedCode = useOpenSavedCode();

  return (url) => {
    const validation = validateUrl(url);
    if (validation.kind === 'invalid') showError(validation.message);
    else void openSavedCode(() => saveCode(validation.payload));
  };
}

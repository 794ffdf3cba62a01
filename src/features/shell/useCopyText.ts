import { useServices } from '../../services';
import { useToastStore } from '../stores';

/** Returns a function that copies `text` and then shows `confirmation`, or an error, in a toast. */
export function useCopyText() {
  const services = useServices();
  const showToast = useToastStore((state) => state.showToast);
  const showError = useToastStore((state) => state.showError);

  return async function copyText(text: string, confirmation: string): Promise<void> {
    try {
      await services.writeClipboard(text);
      services.playHaptic('light');
      showToast({ message: confirmation });
    } catch {
      showError('Couldn’t copy. Try again.');
    }
  };
}

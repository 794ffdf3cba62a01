import { useServices } from '../../services';
import { useQrStore, useToastStore } from '../stores';

/** Returns a function that deletes a code and offers Undo. It resolves to false on failure. */
export function useDeleteCode(): (id: string) => Promise<boolean> {
  const { playHaptic } = useServices();
  const deleteCode = useQrStore((state) => state.deleteCode);
  const undoDelete = useQrStore((state) => state.undoDelete);
  const showToast = useToastStore((state) => state.showToast);
  const showError = useToastStore((state) => state.showError);

  function restoreCode() {
    undoDelete().catch(() =>
      showToast({
        message: 'Couldn’t bring the code back.',
        isError: true,
        action: { label: 'Retry', onPress: restoreCode },
      }),
    );
  }

  return async (id) => {
    playHaptic('medium');
    try {
      await deleteCode(id);
      showToast({ message: 'Code deleted', action: { label: 'Undo', onPress: restoreCode } });
      return true;
    } catch {
      showError('Couldn’t delete this code. Try again.');
      return false;
    }
  };
}

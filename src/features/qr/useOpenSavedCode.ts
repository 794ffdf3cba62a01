import { router } from 'expo-router';
import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { useToastStore } from '../stores';

/**
 * Returns a function that runs `saveCode` and opens the code whose id it returns, if any. It
 * reports a failed save, and ignores calls while one is in progress.
 */
export function useOpenSavedCode() {
  const showError = useToastStore((state) => state.showError);
  const isSaving = useRef(false);

  return async function openSavedCode(saveCode: () => Promise<string | null>): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    try {
      const id = await saveCode();
      if (id === null) return;
      Keyboard.dismiss();
      router.navigate(`/codes/${id}`);
    } catch {
      showError('Couldn’t save this code. Check your phone’s storage and try again.');
    } finally {
      isSaving.current = false;
    }
  };
}

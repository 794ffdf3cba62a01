import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { Toast } from '../../ui/Toast';
import { useToastStore } from '../stores';

const CONFIRMATION_DURATION_MS = 2000;
/** An error takes longer to read, and an action takes time to reach. */
const EXTENDED_DURATION_MS = 6000;

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const hideToast = useToastStore((state) => state.hideToast);

  useEffect(() => {
    if (!toast) return;
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    const isExtended = toast.isError || toast.action;
    const timer = setTimeout(
      hideToast,
      isExtended ? EXTENDED_DURATION_MS : CONFIRMATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { id, action, ...toastProps } = toast;
  const hidingAction = action && {
    label: action.label,
    onPress: () => {
      hideToast();
      action.onPress();
    },
  };
  return <Toast key={id} {...toastProps} action={hidingAction} />;
}

import { createStore } from 'zustand';

import type { ToastProps } from '../../ui/Toast';

type ToastState = {
  toast: (ToastProps & { id: number }) | null;
  /** Replaces the toast on screen, if there is one. */
  showToast(toast: ToastProps): void;
  showError(message: string): void;
  hideToast(): void;
};

export function createToastStore() {
  let toastCount = 0;
  return createStore<ToastState>((set, get) => ({
    toast: null,
    showToast: (toast) => set({ toast: { ...toast, id: ++toastCount } }),
    showError: (message) => get().showToast({ message, isError: true }),
    hideToast: () => set({ toast: null }),
  }));
}

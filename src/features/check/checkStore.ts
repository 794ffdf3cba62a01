import { createStore } from 'zustand';

import { checkLink } from '../../link/checkLink';
import { type LinkInput, parseLinkInput } from '../../link/input/parseLinkInput';
import type { AllowableWarningCode, Hop, LinkCheck } from '../../link/types';
import type { Services } from '../../services';
import type { HistoryStore } from './historyStore';

export type CheckOptions = {
  allowedWarningCodes?: AllowableWarningCode[];
  shouldSkipHead?: boolean;
};

type CheckData = {
  inputText: string;
  parsedInput: LinkInput;
  isLinkPickerVisible: boolean;
  /** The hops of the check in progress, or null if none is running. */
  liveHops: Hop[] | null;
  /** A finished check whose result screen has not been opened yet. */
  unopenedCheck: LinkCheck | null;
  /** The latest check that could not be saved. Its result is shown from memory. */
  unsavedCheck: LinkCheck | null;
};

type CheckState = CheckData & {
  setInputText(text: string): void;
  /** Replaces the input with pasted or received text, and offers the picker for several links. */
  receiveText(text: string): void;
  setIsLinkPickerVisible(isVisible: boolean): void;
  /** Checks `url` and saves the result. Does nothing while another check is running. */
  runCheck(url: string, options?: CheckOptions): Promise<void>;
  cancelCheck(): void;
  markResultOpened(): void;
  reset(): void;
};

const INITIAL_DATA: CheckData = {
  inputText: '',
  parsedInput: { kind: 'empty' },
  isLinkPickerVisible: false,
  liveHops: null,
  unopenedCheck: null,
  unsavedCheck: null,
};

export function createCheckStore({
  services,
  history,
}: {
  services: Services;
  history: HistoryStore;
}) {
  let abortController: AbortController | undefined;

  async function trySaveCheck(check: LinkCheck): Promise<boolean> {
    try {
      await history.getState().saveCheck(check);
      return true;
    } catch {
      return false;
    }
  }

  return createStore<CheckState>((set, get) => ({
    ...INITIAL_DATA,

    setInputText: (inputText) => set({ inputText, parsedInput: parseLinkInput(inputText) }),

    receiveText(text) {
      get().cancelCheck();
      get().setInputText(text);
      set({ isLinkPickerVisible: get().parsedInput.kind === 'multiple', unopenedCheck: null });
    },

    setIsLinkPickerVisible: (isLinkPickerVisible) => set({ isLinkPickerVisible }),

    async runCheck(url, options) {
      if (get().liveHops) return;
      abortController = new AbortController();
      const { signal } = abortController;
      set({ liveHops: [], isLinkPickerVisible: false });

      const check = await checkLink(url, {
        ...services,
        ...options,
        signal,
        onProgress(liveHops) {
          if (signal.aborted) return;
          if (liveHops.length > 1) services.playHaptic('selection');
          set({ liveHops });
        },
      });
      if (signal.aborted) return;

      const isSaved = await trySaveCheck(check);
      if (signal.aborted) return;

      // A message with several links stays in the field, so that the others can be checked next.
      if (get().parsedInput.kind !== 'multiple') get().setInputText('');
      set({ liveHops: null, unopenedCheck: check, unsavedCheck: isSaved ? null : check });
    },

    cancelCheck() {
      abortController?.abort();
      set({ liveHops: null });
    },

    markResultOpened: () => set({ unopenedCheck: null }),

    reset: () => set(INITIAL_DATA),
  }));
}

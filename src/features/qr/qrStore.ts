import { createStore } from 'zustand/vanilla';

import type { Database } from '../../database/database';
import type { Services } from '../../services';
import { removeUnsupportedCharacters } from './content/textLimits';
import { EMPTY_FORM, getFormFields, type QrForm } from './form/qrForm';
import { validateQrForm, type QrFormError } from './form/validateQrForm';
import { createListSlice, type ListSlice } from './list/listSlice';
import { ERROR_CORRECTION_LEVEL, type QrCode, type QrPayload } from './qrCode';
import * as repository from './qrRepository';

type Dependencies = {
  database: Database;
  services: Pick<Services, 'createId' | 'getCurrentTime'>;
};

/** The functions that write to the database reject if the write fails, and change nothing. */
type QrState = ListSlice & {
  form: QrForm;
  formError: QrFormError | null;
  /** Increases each time the app, not the user, replaces the form's fields. */
  formRevision: number;
  /** The last deleted code, which `undoDelete` restores. It exists only in memory. */
  deletedCode: QrCode | null;

  updateForm(fields: Partial<QrForm>): void;
  /** Selects the type of `payload` and replaces the fields of that type. */
  fillForm(payload: QrPayload): void;
  /** Saves the form's code and returns its id, or sets `formError` and returns null. */
  submitForm(): Promise<string | null>;
  /** Saves a validated payload, reusing an identical one. Returns the record's id. */
  saveCode(payload: QrPayload): Promise<string>;
  getCode(id: string): Promise<QrCode | null>;
  /** Trims `text`. A blank label is stored as null. Returns the updated code. */
  saveLabel(code: QrCode, text: string): Promise<QrCode>;
  deleteCode(id: string): Promise<void>;
  undoDelete(): Promise<void>;
  /** Forgets everything held in memory. Call it after emptying `qr_codes`. */
  reset(): void;
};

export function createQrStore({ database, services }: Dependencies) {
  return createStore<QrState>()((set, get) => ({
    ...createListSlice(database, set, get),
    form: EMPTY_FORM,
    formError: null,
    formRevision: 0,
    deletedCode: null,

    updateForm: (fields) => set({ form: { ...get().form, ...fields }, formError: null }),

    fillForm(payload) {
      get().updateForm(getFormFields(payload));
      set({ formRevision: get().formRevision + 1 });
    },

    async submitForm() {
      const validation = validateQrForm(get().form);
      if (validation.kind === 'invalid') {
        set({ formError: validation });
        return null;
      }
      const id = await get().saveCode(validation.payload);
      get().fillForm({ type: validation.payload.type, content: '' });
      return id;
    },

    async saveCode(payload) {
      const now = services.getCurrentTime().toISOString();
      const id = await repository.upsertCode(database, {
        ...payload,
        id: services.createId(),
        label: null,
        errorCorrection: ERROR_CORRECTION_LEVEL,
        createdAt: now,
        lastUsedAt: now,
      });
      // An active search could hide the new code.
      await get().searchCodes('');
      return id;
    },

    getCode: (id) => repository.getCode(database, id),

    async saveLabel(code, text) {
      const updatedCode = { ...code, label: removeUnsupportedCharacters(text).trim() || null };
      await repository.updateLabel(database, updatedCode);
      set({ codes: get().codes.map((other) => (other.id === code.id ? updatedCode : other)) });
      return updatedCode;
    },

    async deleteCode(id) {
      const deletedCode = await repository.deleteCode(database, id);
      if (!deletedCode) return;
      const codes = get().codes.filter((code) => code.id !== id);
      set({ deletedCode, codes, totalCount: get().totalCount - 1 });
    },

    async undoDelete() {
      const { deletedCode } = get();
      if (!deletedCode) return;
      await repository.restoreCode(database, deletedCode);
      if (get().deletedCode === deletedCode) set({ deletedCode: null });
      await get().loadCodes();
    },

    reset() {
      get().clearList();
      set({ form: EMPTY_FORM, formError: null, deletedCode: null });
    },
  }));
}

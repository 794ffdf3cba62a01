import type { StoreApi } from 'zustand/vanilla';

import type { Database } from '../../../database/database';
import type { QrCode } from '../qrCode';
import { countCodes, getCodes } from '../qrRepository';

const PAGE_SIZE = 40;

type ListState = {
  status: 'loading' | 'ready' | 'failed';
  /** The pages loaded so far that match `query`, most recently used first. */
  codes: QrCode[];
  hasNextPage: boolean;
  /** All saved codes, whether or not they match `query`. */
  totalCount: number;
  query: string;
};

export type ListSlice = ListState & {
  /** Loads the first page, or reads the loaded pages again. A failure sets `status`. */
  loadCodes(): Promise<void>;
  loadNextPage(): Promise<void>;
  searchCodes(query: string): Promise<void>;
  /** Empties the list and discards the result of any read in flight. */
  clearList(): void;
};

const EMPTY_LIST = { codes: [], hasNextPage: false, totalCount: 0, query: '' };

export function createListSlice(
  database: Database,
  set: (state: Partial<ListState>) => void,
  get: StoreApi<ListSlice>['getState'],
): ListSlice {
  let latestRead: Promise<Partial<ListState>> | null = null;

  /** Applies the result of `read` unless a newer read has started. */
  async function applyRead(read: Promise<Partial<ListState>>): Promise<void> {
    latestRead = read;
    const state = await read.catch(() => ({ status: 'failed' as const }));
    if (latestRead !== read) return;
    latestRead = null;
    set(state);
  }

  async function readFromStart(limit: number): Promise<Partial<ListState>> {
    const [codes, totalCount] = await Promise.all([
      getCodes(database, { query: get().query, limit }),
      countCodes(database),
    ]);
    return { status: 'ready', codes, totalCount, hasNextPage: codes.length === limit };
  }

  async function readNextPage(): Promise<Partial<ListState>> {
    const { query, codes } = get();
    const page = await getCodes(database, { query, limit: PAGE_SIZE, after: codes.at(-1) });
    return { codes: [...get().codes, ...page], hasNextPage: page.length === PAGE_SIZE };
  }

  return {
    ...EMPTY_LIST,
    status: 'loading',

    loadCodes: () => applyRead(readFromStart(Math.max(PAGE_SIZE, get().codes.length + 1))),

    async loadNextPage() {
      if (get().hasNextPage && latestRead === null) await applyRead(readNextPage());
    },

    searchCodes(query) {
      set({ query });
      return applyRead(readFromStart(PAGE_SIZE));
    },

    clearList() {
      latestRead = null;
      set({ ...EMPTY_LIST, status: 'ready' });
    },
  };
}

import { createTestStore } from '../../../../test/qr/createTestStore';

let store;

beforeEach(async () => {
  store = await createTestStore();
});

describe('pagination', () => {
  const contents = Array.from({ length: 100 }, (_, index) => `note ${index}`);

  beforeEach(async () => {
    for (const content of contents) await store.saveText(content);
  });

  async function loadAllPages() {
    while (store.getState().hasNextPage) await store.getState().loadNextPage();
  }

  it('holds one page and the total count at first', () => {
    expect(store.getState().codes).toHaveLength(40);
    expect(store.getState().totalCount).toBe(100);
  });

  it('lists every code once, most recently used first', async () => {
    await loadAllPages();

    expect(store.getListedContents()).toEqual(contents.toReversed());
  });

  it('skips no code when all have the same lastUsedAt', async () => {
    await store.database.runStatement("UPDATE qr_codes SET last_used_at = '2026-01-01'");
    await store.getState().loadCodes();

    await loadAllPages();

    expect(store.getListedContents().toSorted()).toEqual(contents.toSorted());
  });

  it('skips no code after a deletion', async () => {
    await store.getState().deleteCode(store.getState().codes[0].id);

    await loadAllPages();

    expect(store.getListedContents()).toEqual(contents.toReversed().slice(1));
  });

  it('loads one page for two concurrent requests', async () => {
    await Promise.all([store.getState().loadNextPage(), store.getState().loadNextPage()]);

    expect(store.getState().codes).toHaveLength(80);
  });

  it('searches codes beyond the loaded page', async () => {
    await store.getState().searchCodes('note 0');

    expect(store.getListedContents()).toContain('note 0');
  });
});

describe('searchCodes', () => {
  const WIFI_CONTENT = 'WIFI:T:WPA;S:Maple House;P:hunter2;;';

  beforeEach(async () => {
    for (const content of ['100% off', 'a_b', `it's "ok"`, 'Café Ωmega', 'back\\slash']) {
      await store.saveText(content);
    }
    await store.getState().saveCode({ type: 'password', content: 'swordfish' });
    await store.getState().saveCode({ type: 'password', content: WIFI_CONTENT });
  });

  it.each([
    ['%', ['100% off']],
    ['_', ['a_b']],
    ["'", [`it's "ok"`]],
    ['"', [`it's "ok"`]],
    ['\\', ['back\\slash']],
    ['100', ['100% off']],
    ['it’s “ok”', [`it's "ok"`]],
    ['CAFE ωMEGA', ['Café Ωmega']],
    [' house  maple ', [WIFI_CONTENT]],
    ['maple\0', [WIFI_CONTENT]],
    ['password', [WIFI_CONTENT, 'swordfish']],
  ])('finds %j', async (query, expected) => {
    await store.getState().searchCodes(query);

    expect(store.getListedContents()).toEqual(expected);
  });

  it.each(['swordfish', 'hunter2'])('does not match the password %j', async (query) => {
    await store.getState().searchCodes(query);

    expect(store.getListedContents()).toEqual([]);
  });

  it('matches an edited label', async () => {
    await store.getState().saveLabel(store.getState().codes[0], 'Upstairs');

    await store.getState().searchCodes('upstairs');

    expect(store.getListedContents()).toEqual([WIFI_CONTENT]);
  });

  it('accepts a query of 2,000 words', async () => {
    await store.getState().searchCodes('maple '.repeat(2000));

    expect(store.getListedContents()).toEqual([WIFI_CONTENT]);
  });

  it('is cleared when a code is saved', async () => {
    await store.getState().searchCodes('maple');

    await store.saveText('new');

    expect(store.getListedContents()[0]).toBe('new');
  });
});

describe('loadCodes', () => {
  it('sets the failed status when the read fails', async () => {
    await store.database.runScript('DROP TABLE qr_codes');

    await store.getState().loadCodes();

    expect(store.getState().status).toBe('failed');
  });
});

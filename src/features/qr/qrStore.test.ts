import { createTestStore } from '../../../test/qr/createTestStore';
import { failWrites } from '../../../test/support/failWrites';
import { EMPTY_FORM } from './form/qrForm';

let store;

beforeEach(async () => {
  store = await createTestStore();
});

async function saveLabelledText(content, label) {
  const id = await store.saveText(content);
  return store.getState().saveLabel(await store.getState().getCode(id), label);
}

describe('saveCode', () => {
  it('changes only lastUsedAt when the type and content are saved again', async () => {
    const code = await saveLabelledText('hello', 'Greeting');

    await store.saveText('hello');

    expect(store.getState().codes).toEqual([{ ...code, lastUsedAt: '2026-03-12T09:00:01.000Z' }]);
  });

  it('moves a reused code to the top', async () => {
    for (const content of ['first', 'second', 'first']) await store.saveText(content);

    expect(store.getListedContents()).toEqual(['first', 'second']);
  });

  it.each([
    ['type', { type: 'password', content: 'hello' }],
    ['case', { type: 'text', content: 'Hello' }],
    ['trailing space', { type: 'text', content: 'hello ' }],
  ])('adds a record for a code that differs only in its %s', async (_description, payload) => {
    await store.saveText('hello');

    await store.getState().saveCode(payload);

    expect(store.getState().totalCount).toBe(2);
  });

  it.each(["'); DROP TABLE qr_codes; --", '007', 'a\r\nb', '👩‍👩‍👧‍👦 مرحبا'])(
    'stores %j unchanged',
    async (content) => {
      await store.saveText(content);

      expect(store.getListedContents()).toEqual([content]);
    },
  );
});

describe('submitForm', () => {
  it('clears the fields of the submitted type only', async () => {
    store.getState().updateForm({ type: 'password', password: 'a', ssid: 'Home', text: 'draft' });

    await store.getState().submitForm();

    expect(store.getState().form).toEqual({ ...EMPTY_FORM, type: 'password', text: 'draft' });
  });

  it('saves nothing when the form is invalid', async () => {
    store.getState().updateForm({ type: 'text', text: '漢'.repeat(800) });

    await store.getState().submitForm();

    expect(await store.getStoredRows()).toEqual([]);
  });
});

describe('saveLabel', () => {
  it.each([
    ['  Door note ', 'Door note'],
    ['   ', null],
    ['a\0b\uD83D', 'ab'],
    ['a\uDE00b😀', 'ab😀'],
  ])('stores %j as %j', async (text, expected) => {
    const { id } = await saveLabelledText('hello', text);

    expect((await store.getState().getCode(id)).label).toBe(expected);
  });
});

describe('undoDelete', () => {
  it('restores the record exactly', async () => {
    const { id } = await saveLabelledText('hello', 'Greeting');
    const expectedRows = await store.getStoredRows();
    await store.getState().deleteCode(id);

    await store.getState().undoDelete();

    expect(await store.getStoredRows()).toEqual(expectedRows);
  });

  it('gives the label to an identical code that was generated meanwhile', async () => {
    const { id } = await saveLabelledText('hello', 'Greeting');
    await store.getState().deleteCode(id);
    await store.saveText('hello');

    await store.getState().undoDelete();

    expect(store.getState().codes).toMatchObject([{ content: 'hello', label: 'Greeting' }]);
  });

  it('restores a code that was deleted twice', async () => {
    const id = await store.saveText('hello');
    await Promise.all([store.getState().deleteCode(id), store.getState().deleteCode(id)]);

    await store.getState().undoDelete();

    expect(store.getListedContents()).toEqual(['hello']);
  });
});

describe('a write that fails halfway', () => {
  it.each([
    ['a new code', 'INSERT', () => store.saveText('other')],
    ['a reused code', 'UPDATE', () => store.saveText('hello')],
    ['a label', 'UPDATE', (code) => store.getState().saveLabel(code, 'Other')],
    ['a deletion', 'DELETE', (code) => store.getState().deleteCode(code.id)],
  ])('leaves the earlier data whole for %s', async (_description, statement, runWrite) => {
    const code = await saveLabelledText('hello', 'Greeting');
    const expectedRows = await store.getStoredRows();
    await failWrites(store.connection, 'qr_codes', statement);

    await expect(runWrite(code)).rejects.toThrow('disk full');

    expect(await store.getStoredRows()).toEqual(expectedRows);
    expect(store.getState().codes).toEqual([code]);
  });
});

describe('reset', () => {
  async function deleteAllData() {
    await store.database.runStatement('DELETE FROM qr_codes');
    store.getState().reset();
  }

  it('forgets the list and the form', async () => {
    await store.saveText('hello');
    store.getState().updateForm({ type: 'password', password: 'secret' });

    await deleteAllData();

    expect(store.getState()).toMatchObject({ codes: [], totalCount: 0, form: EMPTY_FORM });
  });

  it('leaves nothing to undo', async () => {
    await store.getState().deleteCode(await store.saveText('hello'));
    await deleteAllData();

    await store.getState().undoDelete();

    expect(await store.getStoredRows()).toEqual([]);
  });

  it('is not reverted by a late label write', async () => {
    const code = await saveLabelledText('hello', 'Greeting');
    await deleteAllData();

    await store.getState().saveLabel(code, 'Other');

    expect(await store.getStoredRows()).toEqual([]);
  });

  it('discards a list read that is in flight', async () => {
    await store.saveText('hello');
    const read = store.getState().loadCodes();

    store.getState().reset();
    await read;

    expect(store.getState().codes).toEqual([]);
  });
});

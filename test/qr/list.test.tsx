import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import * as describeQrCode from '../../src/features/qr/content/describeQrCode';
import {
  advanceTimers,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  typeText,
} from '../support/renderApp';
import { failWrites } from '../support/failWrites';
import { insertCodes } from './insertCodes';
import {
  generatePassword,
  getDrawnContents,
  getRowLabels,
  getRows,
  renderQrTab,
  saveTexts,
} from './qrActions';

const COLLAPSE_WAIT_MS = 500;

let phone;

beforeEach(async () => {
  phone = await renderQrTab();
});

afterEach(() => jest.restoreAllMocks());

async function restartWithCodes(codeCount) {
  await insertCodes(phone.connection, codeCount);
  await restartApp(phone, '/qr');
}

async function deleteFirstRow() {
  fireEvent(getRows()[0], 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await advanceTimers(COLLAPSE_WAIT_MS);
}

describe('rows', () => {
  it('shows the empty state without codes', () => {
    expect(screen.getByText('Codes you make will appear here.')).toBeOnTheScreen();
  });

  it('lists the codes by last use after a restart', async () => {
    await saveTexts(phone, ['first', 'second']);
    phone.advanceClock(24 * 60 * 60 * 1000);

    await restartApp(phone, '/qr');

    expect(getRowLabels()).toEqual(['second, Text, Yesterday', 'first, Text, Yesterday']);
  });

  it('encodes only the first rows of 5,000', async () => {
    await restartWithCodes(5000);

    expect(screen.getByText('5,000 codes')).toBeOnTheScreen();
    expect(getDrawnContents()).toHaveLength(6);
  });

  it('loads the next page at the end of the list', async () => {
    await restartWithCodes(100);
    const list = screen.UNSAFE_getByType(FlatList);

    fireEvent(list, 'endReached');
    await advanceTimers();

    expect(list.props.data).toHaveLength(80);
  });

  it('renders no row again while the user types in the form', async () => {
    const getTitle = jest.spyOn(describeQrCode, 'getTitle');
    await restartWithCodes(3);
    expect(getTitle).toHaveBeenCalled();
    getTitle.mockClear();

    await typeText('Website address', 'm');

    expect(getTitle).not.toHaveBeenCalled();
  });

  it('loads the codes on Retry after a failed read', async () => {
    await saveTexts(phone, ['hello']);
    await phone.connection.execAsync('ALTER TABLE qr_codes RENAME TO unreadable');
    await restartApp(phone, '/qr');
    await phone.connection.execAsync('ALTER TABLE unreadable RENAME TO qr_codes');

    await pressButton('Retry');

    expect(getRowLabels()).toEqual(['hello, Text, Today']);
  });
});

describe('a password code', () => {
  beforeEach(async () => {
    await generatePassword('hunter2', 'Maple House');
    await pressButton('Back');
  });

  it('is titled by its network name', () => {
    expect(getRowLabels()).toEqual(['Maple House, Password, Today']);
  });

  it('has no thumbnail while masking is on', () => {
    expect(getDrawnContents()).toEqual([]);
  });

  it('has a thumbnail while masking is off', async () => {
    await openTab('Check');
    await pressButton('Settings');
    await pressControl('switch', 'Mask passwords in QR list');

    await restartApp(phone, '/qr');

    expect(getDrawnContents()).toEqual(['WIFI:T:WPA;S:Maple House;P:hunter2;;']);
  });
});

describe('deleting a row', () => {
  beforeEach(() => saveTexts(phone, ['first', 'second']));

  it('removes the code for good', async () => {
    await deleteFirstRow();
    await restartApp(phone, '/qr');

    expect(getRowLabels()).toEqual(['first, Text, Today']);
  });

  it('is reverted by Undo', async () => {
    await deleteFirstRow();

    await pressButton('Undo');

    expect(getRowLabels()).toEqual(['second, Text, Today', 'first, Text, Today']);
  });

  it('can be undone again after Undo fails', async () => {
    await deleteFirstRow();
    const allowWrites = await failWrites(phone.connection, 'qr_codes', 'INSERT');
    await pressButton('Undo');
    await allowWrites();

    await pressButton('Retry');

    expect(getRows()).toHaveLength(2);
  });

  it('reports a failure and keeps the row', async () => {
    await failWrites(phone.connection, 'qr_codes', 'DELETE');

    await deleteFirstRow();

    expect(screen.getByText(/Couldn’t delete this code/)).toBeOnTheScreen();
    expect(getRows()).toHaveLength(2);
  });
});

describe('search', () => {
  it('is not offered for seven codes', async () => {
    await restartWithCodes(7);

    expect(screen.queryByLabelText('Search saved codes')).toBeNull();
  });

  it('filters the rows', async () => {
    await restartWithCodes(8);

    await typeText('Search saved codes', 'note 3');

    expect(getRowLabels()).toEqual(['note 3, Text, 15 Jan']);
  });

  it('offers to clear a query with no results', async () => {
    await restartWithCodes(8);
    await typeText('Search saved codes', '%');

    await pressButton('Clear search');

    expect(getRowLabels()[0]).toBe('note 8, Text, 15 Jan');
  });
});

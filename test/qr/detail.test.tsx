import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePhone } from '../support/fakePhone';
import { advanceTimers, pressButton, renderApp, restartApp, typeText } from '../support/renderApp';
import { failWrites } from '../support/failWrites';
import {
  generatePassword,
  generateText,
  getRowLabels,
  getStoredCodes,
  renderQrTab,
  saveTexts,
} from './qrActions';

let phone;

beforeEach(async () => {
  phone = await renderQrTab();
});

describe('content', () => {
  it('has the password in no text or accessibility label until Show is pressed', async () => {
    await generatePassword('hunter2', 'Maple House');
    expect([...screen.queryAllByText(/hunter2/), ...screen.queryAllByLabelText(/hunter2/)]).toEqual(
      [],
    );

    await pressButton('Show password');

    expect(screen.getByText('Maple House · hunter2')).toBeOnTheScreen();
  });

  it('is copied exactly', async () => {
    await generateText(' two\nlines ');

    await pressButton('Copy content');

    expect(phone.state.clipboardText).toBe(' two\nlines ');
  });
});

describe('label', () => {
  beforeEach(() => generateText('hello'));

  it('shows in the list after going back', async () => {
    await typeText('Label', 'Greeting');

    await pressButton('Back');

    expect(getRowLabels()).toEqual(['Greeting, Text, Today']);
  });

  it('survives closing the app while the field has focus', async () => {
    await typeText('Label', 'Greeting');

    await restartApp(phone, '/qr');

    expect(getRowLabels()).toEqual(['Greeting, Text, Today']);
  });

  it('reports a failed save and keeps the text', async () => {
    await failWrites(phone.connection, 'qr_codes', 'UPDATE');

    await typeText('Label', 'Greeting');

    expect(screen.getByText(/Couldn’t save this label/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Greeting');
  });

  it('retries a failed save when the field loses focus', async () => {
    const allowWrites = await failWrites(phone.connection, 'qr_codes', 'UPDATE');
    await typeText('Label', 'Greeting');
    await allowWrites();

    fireEvent(screen.getByLabelText('Label'), 'blur');
    await advanceTimers();

    expect(await getStoredCodes(phone)).toMatchObject([{ label: 'Greeting' }]);
  });
});

describe('Delete', () => {
  beforeEach(() => generateText('hello'));

  it('returns to the list without the code', async () => {
    await pressButton('Delete');

    expect(screen.getByText('Codes you make will appear here.')).toBeOnTheScreen();
  });

  it('can be undone, label included', async () => {
    await typeText('Label', 'Greeting');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(getRowLabels()).toEqual(['Greeting, Text, Today']);
  });

  it('stays on the screen when it fails', async () => {
    await failWrites(phone.connection, 'qr_codes', 'DELETE');

    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'Text code' })).toBeOnTheScreen();
  });
});

describe('Generate again', () => {
  it('restores every Wi-Fi field', async () => {
    await generatePassword(String.raw`pa:ss\word`, 'A;B', ['Hidden network']);

    await pressButton('Generate again');

    expect(screen.getByLabelText('Password')).toHaveDisplayValue(String.raw`pa:ss\word`);
    expect(screen.getByLabelText('Wi-Fi network name')).toHaveDisplayValue('A;B');
    expect(screen.getByRole('switch', { name: 'Hidden network' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'No password' })).not.toBeChecked();
  });

  it('masks the password although the field was last left revealed', async () => {
    await generatePassword('hunter2');
    await pressButton('Back');
    await pressButton('Show password');
    await pressButton('Untitled, Password, Today');

    await pressButton('Generate again');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  });

  describe('over other typed text', () => {
    beforeEach(async () => {
      await saveTexts(phone, ['hello']);
      await typeText('Text', 'draft');
      await pressButton('hello, Text, Today');
      await pressButton('Generate again');
    });

    it('replaces it after confirmation', async () => {
      await pressButton('Replace');

      expect(screen.getByLabelText('Text')).toHaveDisplayValue('hello');
    });

    it('keeps it after Cancel', async () => {
      await pressButton('Cancel');
      await pressButton('Back');

      expect(screen.getByLabelText('Text')).toHaveDisplayValue('draft');
    });
  });
});

it('explains that an unknown code was deleted', async () => {
  screen.unmount();

  await renderApp(createFakePhone(), '/codes/unknown');

  expect(screen.getByText('This code was deleted')).toBeOnTheScreen();
});

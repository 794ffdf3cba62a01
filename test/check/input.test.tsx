import { act, screen } from '@testing-library/react-native';

import { createPage } from '../support/fakeFetch';
import { advanceTimers, openTab, pressButton, pressControl } from '../support/renderApp';
import { checkUrl, renderWithRoutes, TIPS_ROUTES, TIPS_URL, typeLink } from './checkActions';

const MESSAGE = 'Track it at first.example/a or reply at second.example/b';

const getInputText = () => screen.getByLabelText('Link to check').props.value;

it('starts with the empty state and Check disabled', async () => {
  await renderWithRoutes({});

  expect(screen.getByText('No checks yet.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
});

it('does not read the clipboard until Paste is pressed', async () => {
  const { phone } = await renderWithRoutes({});

  expect(phone.services.readClipboard).not.toHaveBeenCalled();
});

it('explains an empty clipboard', async () => {
  await renderWithRoutes({});

  await pressButton('Paste');

  expect(screen.getByText('Nothing to paste. Copy a link first.')).toBeOnTheScreen();
});

it('keeps over-long text whole and names the limit', async () => {
  await renderWithRoutes({});
  const text = `https://example.org/${'a'.repeat(4096)}`;

  await typeLink(text);

  expect(getInputText()).toBe(text);
  expect(screen.getByText(/4,096/)).toBeOnTheScreen();
});

it('checks the only link in a message', async () => {
  await renderWithRoutes(TIPS_ROUTES);

  await checkUrl(`Have a look (${TIPS_URL}).`);

  expect(screen.getByText('Tips')).toBeOnTheScreen();
});

it('names the site of the only link in a message', async () => {
  await renderWithRoutes({});

  await typeLink(`Have a look (${TIPS_URL}).`);

  expect(screen.getByText('This message has one link, on tips.example.')).toBeOnTheScreen();
});

describe('a message with several links', () => {
  async function pasteMessage() {
    const { phone } = await renderWithRoutes({ 'https://second.example/b': createPage('Second') });
    phone.state.clipboardText = MESSAGE;
    await pressButton('Paste');
    return phone;
  }

  it('opens the picker with the first link selected', async () => {
    await pasteMessage();

    expect(screen.getByRole('radio', { name: 'https://first.example/a' })).toBeChecked();
  });

  it('checks the chosen link', async () => {
    await pasteMessage();

    await pressControl('radio', 'https://second.example/b');
    await pressButton('Check');

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  it('stays in the field so that another of its links can be checked', async () => {
    await pasteMessage();

    await pressButton('Check');
    await pressButton('Back');

    expect(getInputText()).toBe(MESSAGE);
  });

  it('puts the chosen link in the field when offline', async () => {
    const phone = await pasteMessage();
    act(() => phone.setIsOnline(false));

    await pressButton('Use this link');

    expect(getInputText()).toBe('https://first.example/a');
  });
});

describe('text from another app', () => {
  it('is prefilled without a request', async () => {
    const { phone, requests } = await renderWithRoutes(TIPS_ROUTES);

    act(() => phone.sendIncomingText(TIPS_URL));
    await advanceTimers(1000);

    expect(getInputText()).toBe(TIPS_URL);
    expect(requests).toEqual([]);
  });

  it('is prefilled when it launched the app', async () => {
    function subscribeToIncomingText(listener) {
      listener(TIPS_URL);
      return jest.fn();
    }

    await renderWithRoutes({}, { subscribeToIncomingText });

    expect(getInputText()).toBe(TIPS_URL);
  });

  it.each([
    ['another tab', () => openTab('QR')],
    ['a stacked screen', () => pressButton('Settings')],
  ])('returns to the Check tab from %s', async (_description, leaveCheckTab) => {
    const { phone } = await renderWithRoutes({});
    await leaveCheckTab();

    act(() => phone.sendIncomingText(TIPS_URL));
    await advanceTimers();

    expect(screen).toHavePathname('/');
    expect(getInputText()).toBe(TIPS_URL);
  });
});

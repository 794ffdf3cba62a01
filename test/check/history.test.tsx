import { fireEvent, screen } from '@testing-library/react-native';

import * as swipeToDelete from '../../src/ui/SwipeToDelete';
import { failWrites } from '../support/failWrites';
import { createPage } from '../support/fakeFetch';
import { advanceTimers, pressButton, renderApp, restartApp } from '../support/renderApp';
import { checkUrl, getHistoryUrls, renderWithRoutes, saveChecks, typeLink } from './checkActions';

const FIRST_URL = 'https://first.example/';
const SECOND_URL = 'https://second.example/';

async function renderWithTwoChecks() {
  const { phone } = await renderWithRoutes({
    [FIRST_URL]: createPage('First'),
    [SECOND_URL]: createPage('Second'),
  });
  await saveChecks([FIRST_URL, SECOND_URL]);
  return phone;
}

it('keeps the checks across a restart', async () => {
  const phone = await renderWithTwoChecks();

  await restartApp(phone);

  expect(getHistoryUrls()).toEqual([SECOND_URL, FIRST_URL]);
});

it('replaces the earlier check of the same link', async () => {
  await renderWithTwoChecks();

  await saveChecks(['First.example']);

  expect(getHistoryUrls()).toEqual([FIRST_URL, SECOND_URL]);
});

it('deletes a row with its swipe action', async () => {
  await renderWithTwoChecks();

  await pressButton(/^Delete first/);
  await advanceTimers(300);

  expect(getHistoryUrls()).toEqual([SECOND_URL]);
});

it('deletes a row with its accessibility action', async () => {
  await renderWithTwoChecks();

  fireEvent(screen.getByRole('button', { name: /^first/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTimers(300);

  expect(getHistoryUrls()).toEqual([SECOND_URL]);
});

it('keeps a row and says so when deleting it fails', async () => {
  const phone = await renderWithTwoChecks();
  await failWrites(phone.connection, 'link_checks', 'DELETE');

  await pressButton(/^Delete first/);
  await advanceTimers(300);

  expect(getHistoryUrls()).toEqual([SECOND_URL, FIRST_URL]);
  expect(screen.getByText('Couldn’t delete this check. Try again.')).toBeOnTheScreen();
});

it.each([
  ['Clear all', []],
  ['Cancel', [SECOND_URL, FIRST_URL]],
])('answering the Clear all dialog with %s leaves %j', async (answer, expectedUrls) => {
  await renderWithTwoChecks();

  await pressButton('Clear all');
  await pressButton(answer);

  expect(getHistoryUrls()).toEqual(expectedUrls);
});

it('shows a result that could not be saved, with a notice', async () => {
  const phone = await renderWithTwoChecks();
  await failWrites(phone.connection, 'link_checks', 'INSERT');

  await checkUrl(FIRST_URL);

  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
});

it('renders no row again on a keystroke', async () => {
  const renderRow = jest.spyOn(swipeToDelete, 'SwipeToDelete');
  await renderWithTwoChecks();
  expect(renderRow).toHaveBeenCalled();
  renderRow.mockClear();

  await typeLink('example.org/?utm_source=x');

  expect(renderRow).not.toHaveBeenCalled();
});

it('explains a result that no longer exists', async () => {
  await renderApp(undefined, '/checks/deleted');

  expect(screen.getByText('This check is no longer saved')).toBeOnTheScreen();
});

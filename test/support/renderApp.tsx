import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '../../src/features/shell/AppProviders';
import { createFakePhone } from './fakePhone';

/** Runs Jest's fake timers for `durationMs`, with the promises and renders that they cause. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app with its real routes, stores and SQL. expo-router turns on fake timers. */
export async function renderApp(phone = createFakePhone(), initialUrl = '/') {
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={phone.services}>{children}</AppProviders>,
  });
  await advanceTimers();
  return phone;
}

export async function restartApp(phone, initialUrl = '/') {
  screen.unmount();
  await renderApp(phone, initialUrl);
}

/** Presses the control with this role and label, in the open dialog or sheet if there is one. */
export async function pressControl(role, name) {
  const modal = screen.queryByTestId('modal');
  fireEvent.press((modal ? within(modal) : screen).getByRole(role, { name }));
  await advanceTimers();
}

export const pressButton = (name) => pressControl('button', name);

export const openTab = (name) => pressControl('tab', name);

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

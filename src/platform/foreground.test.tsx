import { AppState } from 'react-native';

import { subscribeToForeground } from './foreground';

it.each([
  [['inactive', 'background', 'active'], 1],
  [['background', 'inactive', 'active'], 1],
  [['background', 'active', 'active', 'background', 'active'], 2],
  [['inactive', 'active'], 0],
])('counts the app states %j as %i returns to the foreground', (states, expectedCount) => {
  const listener = jest.fn();
  subscribeToForeground(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  states.forEach((state) => handleChange(state));

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

import { act, screen } from '@testing-library/react-native';

import { createFakePhone } from '../support/fakePhone';
import { advanceTimers, renderApp } from '../support/renderApp';

export const SYNC_INTERVAL_MS = 15 * 60_000;

/** Starts the app on the Blog tab, with `blogSource` as its server. */
export function renderBlog(blogSource) {
  return renderApp(createFakePhone({ blogSource }), '/blog');
}

export async function pullToRefresh() {
  await act(
    async () => void screen.getByTestId('post-list').props.refreshControl.props.onRefresh(),
  );
  await advanceTimers();
}

/** Returns the accessibility label of each card, in order. */
export function getCardLabels() {
  return screen
    .queryAllByRole('button', { name: /^Title of/ })
    .map((card) => card.props.accessibilityLabel);
}

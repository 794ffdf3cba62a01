import { subscribeToIncomingText } from './incomingText';

const mockNativeState = { linkingUrl: null, payloads: [], urlListeners: new Set() };

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockNativeState.linkingUrl,
  clearInitialURL: () => (mockNativeState.linkingUrl = null),
  addEventListener: (_type, listener) => {
    mockNativeState.urlListeners.add(listener);
    return { remove: () => mockNativeState.urlListeners.delete(listener) };
  },
}));
// The functions that request the shared link are absent, so a call to one would throw.
jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => mockNativeState.payloads,
  clearSharedPayloads: () => (mockNativeState.payloads = []),
}));

const LINK = 'https://short.example/a?x=a+b%26c';

function emitUrlEvent(url) {
  for (const listener of mockNativeState.urlListeners) listener({ url });
}

function receiveDeepLink() {
  mockNativeState.linkingUrl = `shortlinkchecker://check?url=${encodeURIComponent(LINK)}`;
  emitUrlEvent(mockNativeState.linkingUrl);
}

function receiveShare(payloads = [{ shareType: 'url', value: LINK }]) {
  mockNativeState.payloads = payloads;
  emitUrlEvent('shortlinkchecker://expo-sharing');
}

function collectTexts() {
  const texts = [];
  const unsubscribe = subscribeToIncomingText((text) => texts.push(text));
  return { texts, unsubscribe };
}

beforeEach(() => {
  Object.assign(mockNativeState, { linkingUrl: null, payloads: [], urlListeners: new Set() });
});

describe.each([
  ['a deep link', receiveDeepLink],
  ['a share', receiveShare],
])('%s', (_description, receiveLink) => {
  it('is delivered at cold start', () => {
    receiveLink();

    expect(collectTexts().texts).toEqual([LINK]);
  });

  it('is delivered each time it arrives while the app runs', () => {
    const { texts } = collectTexts();

    receiveLink();
    receiveLink();

    expect(texts).toEqual([LINK, LINK]);
  });

  it('is not repeated by an event that arrives after the subscription', () => {
    receiveLink();
    const { texts } = collectTexts();

    emitUrlEvent('shortlinkchecker://expo-sharing');

    expect(texts).toEqual([LINK]);
  });

  it('waits for the next subscription if it arrives between two', () => {
    collectTexts().unsubscribe();

    receiveLink();

    expect(collectTexts().texts).toEqual([LINK]);
  });
});

it('joins the text and URL items of one share, and ignores its files', () => {
  receiveShare([
    { shareType: 'text', value: 'Look at this' },
    { shareType: 'image', value: 'file:///cache/photo.png' },
    { shareType: 'url', value: LINK },
  ]);

  expect(collectTexts().texts).toEqual([`Look at this\n${LINK}`]);
});

it('leaves the URL of a route for the router', () => {
  mockNativeState.linkingUrl = 'shortlinkchecker://settings';

  collectTexts();

  expect(mockNativeState.linkingUrl).toBe('shortlinkchecker://settings');
});

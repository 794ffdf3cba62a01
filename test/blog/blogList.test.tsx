import { act, screen } from '@testing-library/react-native';

import * as postMetadataModule from '../../src/features/blog/PostMetadata';
import { SlideIn } from '../../src/ui/SlideIn';
import { createFakePhone } from '../support/fakePhone';
import {
  advanceTimers,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';
import { createPost, createTestBlogSource, holdResponses } from './postFixtures';
import { getCardLabels, pullToRefresh, renderBlog, SYNC_INTERVAL_MS } from './renderBlog';

const BOTH_LABELS = ['Title of cafe, unread', 'Title of padlock, unread'];

let source;

beforeEach(() => {
  source = createTestBlogSource([
    createPost('cafe', { summary: 'Is café Wi-Fi safe?', tags: ['privacy'] }),
    createPost('padlock'),
  ]);
});
afterEach(() => jest.restoreAllMocks());

it('shows a card’s summary, tags and date', async () => {
  await renderBlog(source);
  const card = screen.getByRole('button', { name: 'Title of cafe, unread' });
  expect(card).toHaveTextContent(/Is café Wi-Fi safe\?privacy[12] Jan$/);
});

describe('with nothing cached', () => {
  it('shows the skeleton until the first sync ends', async () => {
    const releaseResponses = holdResponses(source);
    await renderBlog(source);
    expect(screen.getByRole('progressbar', { name: 'Loading tips' })).toBeOnTheScreen();

    releaseResponses();
    await advanceTimers();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('offline, promises tips and loads them on reconnection', async () => {
    const phone = createFakePhone({ blogSource: source });
    phone.setIsOnline(false);
    await renderApp(phone, '/blog');
    expect(screen.getByText('Tips will appear once you’re online.')).toBeOnTheScreen();

    await act(async () => phone.setIsOnline(true));
    await advanceTimers();
    expect(getCardLabels()).toEqual(BOTH_LABELS);
  });

  it('after a failed sync, loads the tips with Try again', async () => {
    source.error = new Error('Network Error');
    await renderBlog(source);
    expect(screen.getByText('Couldn’t load the tips')).toBeOnTheScreen();

    source.error = null;
    await pressButton('Try again');
    expect(getCardLabels()).toEqual(BOTH_LABELS);
  });

  it('says so if the server has no posts', async () => {
    await renderBlog(createTestBlogSource([]));
    expect(screen.getByText('No tips yet')).toBeOnTheScreen();
  });
});

describe('after "Delete all local data"', () => {
  beforeEach(async () => {
    await renderApp(createFakePhone({ blogSource: source }));
    await pressButton('Settings');
    await pressButton('Delete all local data');
    await pressButton('Delete everything');
    await advanceTimers(1000);
    await pressButton('Back');
    await openTab('Blog');
  });

  it('stays empty when the tab opens online', () => {
    expect(screen.getByText('No saved tips')).toBeOnTheScreen();
  });

  it('loads the tips on request', async () => {
    await pressButton('Load tips');
    expect(getCardLabels()).toEqual(BOTH_LABELS);
  });
});

describe('refreshing', () => {
  it('syncs on pull-to-refresh within the 15 minutes', async () => {
    await renderBlog(source);
    source.posts.push(createPost('third'));
    await pullToRefresh();
    expect(getCardLabels()).toContain('Title of third, unread');
  });

  it('syncs when the tab opens after 15 minutes', async () => {
    const phone = await renderApp(createFakePhone({ blogSource: source }));
    source.posts.push(createPost('third'));
    phone.advanceClock(SYNC_INTERVAL_MS);
    await openTab('Blog');
    expect(getCardLabels()).toContain('Title of third, unread');
  });

  it('keeps the cards under a banner after a failure', async () => {
    await renderBlog(source);
    source.error = new Error('Network Error');
    await pullToRefresh();
    expect(screen.getByText('Couldn’t get new tips.')).toBeOnTheScreen();
    expect(getCardLabels()).toEqual(BOTH_LABELS);
  });

  it('removes the banner after a successful Retry', async () => {
    await renderBlog(source);
    source.error = new Error('Network Error');
    await pullToRefresh();
    source.error = null;
    await pressButton('Retry');
    expect(screen.queryByText('Couldn’t get new tips.')).toBeNull();
  });

  it('slides in only the new card', async () => {
    await restartApp(await renderBlog(source), '/blog');
    source.posts.push(createPost('third'));
    await pullToRefresh();
    const slidingCard = screen.UNSAFE_getByType(SlideIn);
    expect(slidingCard.findAllByProps({ children: 'Title of third' })).not.toEqual([]);
  });

  it('does not slide a card in again after a search', async () => {
    await renderBlog(source);
    await typeText('Search tips', 'bluetooth');
    await typeText('Search tips', '');
    expect(screen.UNSAFE_queryAllByType(SlideIn)).toHaveLength(0);
  });
});

describe('searching', () => {
  it('filters the cached posts', async () => {
    await renderBlog(source);
    await typeText('Search tips', 'WIFI');
    expect(getCardLabels()).toEqual(['Title of cafe, unread']);
  });

  it('offers tags when nothing matches', async () => {
    await renderBlog(source);
    await typeText('Search tips', 'bluetooth');
    expect(screen.getByText('No tips match “bluetooth”')).toBeOnTheScreen();

    await pressButton('Search for links');
    expect(getCardLabels()).toEqual(['Title of padlock, unread']);
  });

  it('renders no remaining card again on a keystroke', async () => {
    const renderMetadata = jest.spyOn(postMetadataModule, 'PostMetadata');
    await renderBlog(source);
    expect(renderMetadata).toHaveBeenCalled();

    renderMetadata.mockClear();
    for (const query of ['p', 'pa', 'pad']) await typeText('Search tips', query);
    expect(renderMetadata).not.toHaveBeenCalled();
  });
});

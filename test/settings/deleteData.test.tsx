import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { act, screen } from '@testing-library/react-native';

import { createPost, createTestBlogSource, holdResponses } from '../blog/postFixtures';
import { pullToRefresh, SYNC_INTERVAL_MS } from '../blog/renderBlog';
import { checkUrl, getHistoryUrls, renderWithRoutes, saveChecks } from '../check/checkActions';
import { generatePassword } from '../qr/qrActions';
import { failWrites } from '../support/failWrites';
import { createPage } from '../support/fakeFetch';
import { advanceTimers, openTab, pressButton, restartApp } from '../support/renderApp';
import { createSqliteConnection } from '../support/sqliteConnection';

const CHECKED_URL = 'https://private-matter.example/';
const HANGING_URL = 'https://slow.example/';
const PASSWORD = 'correct-horse-battery-staple';

/** Saves a check, a password code and a post, and ends on the Check tab. */
async function renderWithData(serviceOverrides = {}) {
  const blogSource = createTestBlogSource([createPost('first')]);
  const { phone, requests } = await renderWithRoutes(
    { [CHECKED_URL]: createPage('Private'), [HANGING_URL]: { hangs: true } },
    { blogSource, ...serviceOverrides },
  );
  await saveChecks([CHECKED_URL]);
  await openTab('QR');
  await generatePassword(PASSWORD, 'Home');
  await pressButton('Back');
  await openTab('Check');
  return { phone, requests, blogSource };
}

async function openDeleteDialog() {
  await pressButton('Settings');
  await pressButton('Delete all local data');
}

async function deleteAllData() {
  await openDeleteDialog();
  await pressButton('Delete everything');
  await pressButton('Back');
}

async function expectEmptyLists() {
  expect(screen.getByText('No checks yet.')).toBeOnTheScreen();
  await openTab('QR');
  expect(screen.getByText(/Codes you make\swill appear here\./)).toBeOnTheScreen();
  await openTab('Blog');
  expect(screen.getByText('No saved tips')).toBeOnTheScreen();
}

describe('acceptance check 12: every list is empty after the deletion', () => {
  it('while online, when the next sync is due', async () => {
    const { phone } = await renderWithData();

    await deleteAllData();
    phone.advanceClock(SYNC_INTERVAL_MS);
    act(() => phone.bringToForeground());
    await advanceTimers();

    await expectEmptyLists();
  });

  it('with a sync in flight', async () => {
    const { blogSource } = await renderWithData();
    blogSource.posts.push(createPost('second', { updatedAt: '2026-03-01T12:00:00.000Z' }));
    const releaseResponses = holdResponses(blogSource);
    await openTab('Blog');
    await pullToRefresh();
    await openTab('Check');

    await deleteAllData();
    releaseResponses();
    await advanceTimers();

    await expectEmptyLists();
  });

  it('with a check in flight', async () => {
    await renderWithData();
    await checkUrl(HANGING_URL);

    await deleteAllData();
    await advanceTimers(20_000);

    await expectEmptyLists();
  });
});

it('counts what will be deleted', async () => {
  await renderWithData();

  await openDeleteDialog();

  expect(screen.getByTestId('modal')).toHaveTextContent(/Recent checks1QR codes1Saved posts1/);
});

it('deletes nothing after Cancel', async () => {
  const { phone } = await renderWithData();

  await openDeleteDialog();
  await pressButton('Cancel');
  await restartApp(phone);

  expect(getHistoryUrls()).toEqual([CHECKED_URL]);
});

it('deletes the exported images', async () => {
  const { phone } = await renderWithData();
  phone.services.deleteExportedImages.mockClear();

  await deleteAllData();

  expect(phone.services.deleteExportedImages).toHaveBeenCalled();
});

it('keeps all data and says so when the deletion fails halfway', async () => {
  const { phone } = await renderWithData();
  await failWrites(phone.connection, 'blog_posts', 'DELETE');

  await deleteAllData();

  expect(screen.getByText('Couldn’t delete everything. Try again.')).toBeOnTheScreen();
  await restartApp(phone);
  expect(getHistoryUrls()).toEqual([CHECKED_URL]);
});

describe('the database files', () => {
  let directory;

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'link-checker-database-'));
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  function readDatabaseFiles() {
    return readdirSync(directory, { withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => readFileSync(path.join(directory, entry.name), 'latin1'))
      .join('');
  }

  it.each([PASSWORD, CHECKED_URL, 'Body of first'])('hold no trace of "%s"', async (text) => {
    const connection = createSqliteConnection(path.join(directory, 'app.db'));
    // The app must not depend on this build's default for the pragma.
    await connection.execAsync('PRAGMA secure_delete = OFF');
    await renderWithData({ openSqliteConnection: async () => connection });
    expect(readDatabaseFiles()).toContain(text);

    await deleteAllData();

    expect(readDatabaseFiles()).not.toContain(text);
  });
});

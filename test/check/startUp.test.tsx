import { checkUrl, renderWithRoutes, TIPS_ROUTES, TIPS_URL, typeLink } from './checkActions';

let mockAreCharsetTablesLoaded = false;

// This module is the only one that imports the charset tables.
jest.mock('../../src/link/page/decodePage', () => {
  mockAreCharsetTablesLoaded = true;
  return jest.requireActual('../../src/link/page/decodePage');
});

it('loads the charset tables at the first check, not before', async () => {
  await renderWithRoutes(TIPS_ROUTES);
  await typeLink(TIPS_URL);
  expect(mockAreCharsetTablesLoaded).toBe(false);

  await checkUrl(TIPS_URL);

  expect(mockAreCharsetTablesLoaded).toBe(true);
});

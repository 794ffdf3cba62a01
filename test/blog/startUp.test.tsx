import { pressButton } from '../support/renderApp';
import { createPost, createTestBlogSource } from './postFixtures';
import { renderBlog } from './renderBlog';

const mockRecordLoad = jest.fn();

jest.mock('marked', () => {
  mockRecordLoad();
  return jest.requireActual('marked');
});

it('loads marked only when a post is opened', async () => {
  await renderBlog(createTestBlogSource([createPost('tip')]));
  expect(mockRecordLoad).not.toHaveBeenCalled();

  await pressButton('Title of tip, unread');
  expect(mockRecordLoad).toHaveBeenCalledTimes(1);
});

import { deleteExpiredImages, deleteExportedImages, writeExportedImage } from './exportedImages';

const IMAGE = { fileName: 'qr-code.png', base64: 'iVBORw0KGgo=' };
const MINUTE_MS = 60_000;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2026-03-02T09:00:00Z') });
  await deleteExportedImages();
});

it('writes the decoded bytes', async () => {
  const bytes = await writeExportedImage(IMAGE).bytes();

  expect([...bytes]).toEqual([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
});

it('keeps a recent export of the same name, which another app may still read', async () => {
  const firstFile = writeExportedImage(IMAGE);
  jest.advanceTimersByTime(59 * MINUTE_MS);

  writeExportedImage({ ...IMAGE, base64: 'AAAA' });

  expect(await firstFile.base64()).toBe(IMAGE.base64);
});

it.each([61, -61])('deletes an earlier export once the clock has moved %i minutes', (minutes) => {
  const firstFile = writeExportedImage(IMAGE);
  jest.setSystemTime(Date.now() + minutes * MINUTE_MS);

  writeExportedImage(IMAGE);

  expect(firstFile.exists).toBe(false);
});

it('deletes an expired export without waiting for the next one', () => {
  const file = writeExportedImage(IMAGE);
  jest.advanceTimersByTime(61 * MINUTE_MS);

  deleteExpiredImages();

  expect(file.exists).toBe(false);
});

it('deletes a recent export on request', async () => {
  const file = writeExportedImage(IMAGE);

  await deleteExportedImages();

  expect(file.exists).toBe(false);
});

import { readFile } from 'node:fs/promises';

import { PNG } from 'pngjs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { generateCode, openExportSheet } from './support/qrActions';
import { pressButton } from './support/actions';
import { startPreview } from './support/startPreview';

const WHITE = 0xffffffff;
const MODULE_COLOR = 0x12142bff;

const EMOJI_TEXT = 'Party 🎉 👩‍👩‍👧‍👦 🇯🇵';
const ARABIC_TEXT = 'مرحبا بالعالم';
const MULTILINE_TEXT = '  First line\n\nThird line\n';
const MOST_CHARACTERS = 'Abc 123, déjà vu. '.repeat(56).slice(0, 1000);
const MOST_BYTES = '漢'.repeat(777);

const CONTENT_CASES = [
  ['a URL', { url: 'menu.example/a?b=c+d%26e#f' }, 'https://menu.example/a?b=c+d%26e#f'],
  [
    'Wi-Fi with special characters',
    { ssid: 'A;B "é"', password: String.raw` pa:ss\word, ` },
    String.raw`WIFI:T:WPA;S:A\;B \"é\";P: pa\:ss\\word\, ;;`,
  ],
  ['emoji', { text: EMOJI_TEXT }, EMOJI_TEXT],
  ['Arabic', { text: ARABIC_TEXT }, ARABIC_TEXT],
  ['several lines', { text: MULTILINE_TEXT }, MULTILINE_TEXT],
  ['1,000 characters', { text: MOST_CHARACTERS }, MOST_CHARACTERS],
  ['2,331 bytes', { text: MOST_BYTES }, MOST_BYTES],
];

let preview;

beforeAll(async () => {
  // By default, zxing-wasm downloads this file from a CDN.
  const wasmBinary = await readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary } });
  preview = await startPreview();
});

afterAll(() => preview.close());

const pressShare = (page) => pressButton(page, 'Share');

async function saveFromSheet(page) {
  await openExportSheet(page);
  await pressButton(page, 'Save image');
}

/** Generates a code in a new page and returns the bytes of the PNG that `startExport` downloads. */
async function exportPng(input, pageOptions = {}, startExport = pressShare) {
  const page = await preview.createPage(pageOptions);
  await page.goto('/qr');
  await generateCode(page, input);
  const [download] = await Promise.all([page.waitForEvent('download'), startExport(page)]);
  const png = await readFile(await download.path());
  await page.context().close();
  return png;
}

async function decodePng(png) {
  const symbols = await readBarcodes(new Uint8Array(png), {
    formats: ['QRCode'],
    textMode: 'Plain',
  });
  return symbols.map(({ text, ecLevel }) => ({ text, ecLevel }));
}

/** Returns the image's width and its pixels, row by row, as RGBA numbers. */
function readPixels(png) {
  const { width, height, data } = PNG.sync.read(png);
  const pixels = Array.from({ length: width * height }, (_, index) => data.readUInt32BE(4 * index));
  return { width, height, pixels };
}

describe.each(['light', 'dark'])('in %s mode', (colorScheme) => {
  it.each(CONTENT_CASES)('the PNG of %s decodes exactly', async (_description, input, text) => {
    const png = await exportPng(input, { colorScheme });

    expect(await decodePng(png)).toEqual([{ text, ecLevel: 'M' }]);
  });
});

describe.each([
  ['the smallest symbol', 'hello', { size: 1044, moduleSize: 36 }],
  ['the largest symbol', MOST_BYTES, { size: 1110, moduleSize: 6 }],
])('the PNG of %s, in dark mode', (_description, text, { size, moduleSize }) => {
  let image;

  beforeAll(async () => {
    image = readPixels(await exportPng({ text }, { colorScheme: 'dark' }));
  });

  it(`is ${size} px square`, () => {
    expect([image.width, image.height]).toEqual([size, size]);
  });

  it('has only opaque white and the module colour', () => {
    expect(new Set(image.pixels)).toEqual(new Set([WHITE, MODULE_COLOR]));
  });

  it('has a quiet zone of four modules on each side', () => {
    const quietZoneSize = 4 * moduleSize;
    const lastIndex = size - quietZoneSize - 1;
    const bounds = { left: size, top: size, right: 0, bottom: 0 };

    image.pixels.forEach((pixel, index) => {
      if (pixel === WHITE) return;
      bounds.left = Math.min(bounds.left, index % size);
      bounds.right = Math.max(bounds.right, index % size);
      bounds.top = Math.min(bounds.top, Math.floor(index / size));
      bounds.bottom = Math.floor(index / size);
    });

    expect(bounds).toEqual({
      left: quietZoneSize,
      top: quietZoneSize,
      right: lastIndex,
      bottom: lastIndex,
    });
  });
});

it.each([2, 2.625, 3])('exports the same PNG from a 320 pt screen at %dx', async (scale) => {
  const smallScreen = { viewport: { width: 320, height: 568 }, deviceScaleFactor: scale };
  const expectedPng = await exportPng({ text: 'hello' });

  const png = await exportPng({ text: 'hello' }, smallScreen);

  expect(png.equals(expectedPng)).toBe(true);
});

it('saves the PNG after a long press', async () => {
  const png = await exportPng({ text: 'hello' }, {}, saveFromSheet);

  expect(await decodePng(png)).toEqual([{ text: 'hello', ecLevel: 'M' }]);
});

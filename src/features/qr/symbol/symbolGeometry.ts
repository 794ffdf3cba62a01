import { ERROR_CORRECTION_LEVEL } from '../qrCode';
import { loadEncoder } from './loadEncoder';

/** The margin on each side that ISO/IEC 18004 requires. */
export const QUIET_ZONE_MODULE_COUNT = 4;

const MIN_EXPORT_PIXEL_SIZE = 1024;

// A multiple of both iOS screen scales (2 and 3), so that the image is a whole number of points.
const MODULE_PIXEL_SIZE_STEP = 6;

/** Returns the number of modules along one side of the symbol, without the quiet zone. */
export function countModules(content: string): number {
  // The mask does not affect the size, and choosing one is most of the cost of encoding.
  const options = { errorCorrectionLevel: ERROR_CORRECTION_LEVEL, maskPattern: 0 } as const;
  return loadEncoder().createSymbol(content, options).modules.size;
}

/**
 * Returns the side of the exported PNG, quiet zone included. Each module is a whole number of
 * pixels, so no edge is anti-aliased.
 *
 * @example getExportPixelSize(21) // 1044: 29 modules of 36 px
 */
export function getExportPixelSize(moduleCount: number): number {
  const step = (moduleCount + 2 * QUIET_ZONE_MODULE_COUNT) * MODULE_PIXEL_SIZE_STEP;
  return Math.ceil(MIN_EXPORT_PIXEL_SIZE / step) * step;
}

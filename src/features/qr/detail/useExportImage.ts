import { useRef, useState } from 'react';

import { useServices } from '../../../services';
import { useToastStore } from '../../stores';
import { QR_TYPE_NAMES } from '../content/describeQrCode';
import type { QrType } from '../qrCode';
import type { PngSourceHandle } from '../symbol/PngSource';

export type ExportAction = 'save' | 'share';

/** Captures the `PngSource` that has `pngSourceRef` and hands the PNG to a system sheet. */
export function useExportImage(type: QrType) {
  const services = useServices();
  const showToast = useToastStore((state) => state.showToast);
  const showError = useToastStore((state) => state.showError);
  const pngSourceRef = useRef<PngSourceHandle>(null);
  const [isExporting, setIsExporting] = useState(false);

  async function exportImage(action: ExportAction): Promise<void> {
    if (isExporting || !pngSourceRef.current) return;
    setIsExporting(true);
    try {
      // The recipient sees the file name, so it holds neither the content nor the label.
      const fileName = `${QR_TYPE_NAMES[type].toLowerCase()}-qr-code.png`;
      const image = { fileName, base64: await pngSourceRef.current.capturePng() };
      if (action === 'share') await services.shareImage(image);
      else if ((await services.saveImage(image)) === 'saved') showToast({ message: 'Image saved' });
    } catch {
      showError(`Couldn’t ${action} the image. Try again.`);
    } finally {
      setIsExporting(false);
    }
  }

  return { pngSourceRef, isExporting, exportImage };
}

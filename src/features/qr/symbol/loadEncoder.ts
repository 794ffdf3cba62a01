import type { ComponentType, Ref } from 'react';
import type { QRCodeProps } from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

type Encoder = {
  /** `getRef` becomes the `ref` of the SVG, though the package types it as a callback only. */
  QRCode: ComponentType<Omit<QRCodeProps, 'getRef'> & { getRef?: Ref<Svg> }>;
  /** `create` of the `qrcode` package, which `QRCode` encodes with. */
  createSymbol(
    content: string,
    options: { errorCorrectionLevel: QRCodeProps['ecl']; maskPattern: number },
  ): { modules: { size: number } };
};

/** Metro evaluates a module at its first `require`, so the encoder costs nothing at start-up. */
export function loadEncoder(): Encoder {
  /* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate at start-up. */
  return {
    QRCode: require('react-native-qrcode-svg').default,
    createSymbol: require('qrcode').create,
  };
  /* eslint-enable @typescript-eslint/no-require-imports */
}

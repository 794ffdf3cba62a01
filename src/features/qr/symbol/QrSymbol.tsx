import { memo, type RefObject } from 'react';
import type Svg from 'react-native-svg';

import { useColors } from '../../../ui/theme';
import { ERROR_CORRECTION_LEVEL } from '../qrCode';
import { loadEncoder } from './loadEncoder';
import { countModules, QUIET_ZONE_MODULE_COUNT } from './symbolGeometry';

type QrSymbolProps = {
  content: string;
  /** The side in points, including any quiet zone. */
  size: number;
  hasQuietZone?: boolean;
  svgRef?: RefObject<Svg | null>;
};

/** Dark modules on opaque white, in both colour schemes. */
export const QrSymbol = memo(function QrSymbol({
  content,
  size,
  hasQuietZone = false,
  svgRef,
}: QrSymbolProps) {
  const colors = useColors();
  const encoder = loadEncoder();
  // `quietZone` is in viewBox units, in which the modules alone span `size`.
  const quietZone = hasQuietZone ? (QUIET_ZONE_MODULE_COUNT * size) / countModules(content) : 0;
  return (
    <encoder.QRCode
      value={content}
      ecl={ERROR_CORRECTION_LEVEL}
      size={size}
      quietZone={quietZone}
      color={colors.qrModule}
      backgroundColor={colors.qrBackground}
      getRef={svgRef}
    />
  );
});

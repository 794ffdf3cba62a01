import { type Ref, useImperativeHandle, useMemo, useRef } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';

import { QrSymbol } from './QrSymbol';
import { countModules, getExportPixelSize } from './symbolGeometry';

const CAPTURE_TIMEOUT_MS = 10_000;

export type PngSourceHandle = {
  /** Resolves to the PNG in base64, without line breaks. */
  capturePng(): Promise<string>;
};

type PngSourceProps = { content: string; ref: Ref<PngSourceHandle> };

/**
 * The view that the exported PNG is drawn from. Its size in pixels depends only on `content`.
 *
 * Render it on screen, behind an opaque view, before the user can ask for an export: `toDataURL`
 * waits for the view's first draw on Android, which skips views outside the screen, and never
 * calls back on iOS if the native view is not mounted yet.
 */
export function PngSource({ content, ref }: PngSourceProps) {
  const svgRef = useRef<Svg>(null);
  const pixelSize = useMemo(() => getExportPixelSize(countModules(content)), [content]);
  const pointSize = Math.round(pixelSize / PixelRatio.get());

  // iOS takes the size in points and draws the view unscaled, so the two must be equal. Android
  // takes it in pixels and scales the viewBox to fit.
  const captureSize = Platform.OS === 'ios' ? pointSize : pixelSize;
  useImperativeHandle(ref, () => ({ capturePng: () => captureSvg(svgRef.current, captureSize) }));

  return (
    <View aria-hidden style={styles.clip}>
      <View style={{ width: pointSize, height: pointSize }}>
        <QrSymbol content={content} size={pointSize} hasQuietZone svgRef={svgRef} />
      </View>
    </View>
  );
}

/** `toDataURL` has no error callback: it fails by passing no data or by never calling back. */
function captureSvg(svg: Svg | null, size: number): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`toDataURL did not call back within ${CAPTURE_TIMEOUT_MS} ms.`)),
      CAPTURE_TIMEOUT_MS,
    );
    svg?.toDataURL(
      (base64) => {
        clearTimeout(timer);
        if (base64) resolve(base64);
        else reject(new Error(`toDataURL returned no data for size ${size}.`));
      },
      { width: size, height: size },
    );
  });
}

const styles = StyleSheet.create({
  // One point on screen is enough for the whole view to be drawn.
  clip: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});

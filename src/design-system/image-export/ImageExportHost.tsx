import { useEffect, useRef, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';

import type { CaptureRequest } from './useImageExport';

/** Renders the image of `request` off screen, with one physical pixel for each image pixel. */
export function ImageExportHost({ request }: { request: CaptureRequest | null }): ReactNode {
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!request) return undefined;
    // The UI thread mounts the native views after the commit that runs this effect.
    const frameId = requestAnimationFrame(() => {
      if (viewRef.current) request.onMount(viewRef.current);
    });
    return () => cancelAnimationFrame(frameId);
  }, [request]);

  if (!request) return null;
  const { pixelSize, renderImage } = request.image;
  const scale = 1 / PixelRatio.get();
  const width = pixelSize.width * scale;
  const height = pixelSize.height * scale;
  return (
    <View aria-hidden className="pointer-events-none absolute top-0" style={{ left: -2 * width }}>
      <View ref={viewRef} collapsable={false} style={{ width, height }}>
        {renderImage(scale)}
      </View>
    </View>
  );
}

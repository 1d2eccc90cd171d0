import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

export function loadCanvasKit() {
  return LoadSkiaWeb({ locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm') });
}

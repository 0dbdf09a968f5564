import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitAsset from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

/** Skia reads CanvasKit when it is first imported, so the app is imported after that has loaded. */
export async function startPreview(): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitAsset).uri });
  const { registerPreview } = await import('./registerPreview');
  await registerPreview();
}

import wasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

import type { SkiaModule } from './skia';

let loading: Promise<SkiaModule> | undefined;

async function load(): Promise<SkiaModule> {
  // Fetched here, because Skia's own loader never tries again after a failure.
  const response = await fetch(Asset.fromModule(wasm).uri);
  if (!response.ok) throw new Error('The filters could not be loaded');
  const address = URL.createObjectURL(new Blob([await response.blob()], { type: 'application/wasm' }));
  try {
    const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
    await LoadSkiaWeb({ locateFile: () => address });
  } finally {
    URL.revokeObjectURL(address);
  }
  // This binds to the wasm module as it is evaluated, so it must come second.
  return (await import('@shopify/react-native-skia/lib/module/skia')) as unknown as SkiaModule;
}

/** Skia is 8 MB of wasm here, which the app's own origin serves on the first call. */
export function loadSkia(): Promise<SkiaModule> {
  loading ??= load().catch((error: unknown) => {
    loading = undefined;
    throw error;
  });
  return loading;
}

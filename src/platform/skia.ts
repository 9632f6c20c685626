import type * as ReactNativeSkia from '@shopify/react-native-skia';

export type SkiaModule = Pick<
  typeof ReactNativeSkia,
  'Skia' | 'AlphaType' | 'BlendMode' | 'ColorType' | 'ImageFormat'
>;

/** Only the drawing calls. The package's index also brings a renderer, and starts a script runtime for video. */
export async function loadSkia(): Promise<SkiaModule> {
  /* eslint-disable @typescript-eslint/no-require-imports -- An import() would be a second bundle in development. */
  require('@shopify/react-native-skia/lib/module/skia/NativeSetup');
  // This takes the native bindings as it is evaluated, so it must come second.
  return require('@shopify/react-native-skia/lib/module/skia');
}

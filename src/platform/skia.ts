import type * as ReactNativeSkia from '@shopify/react-native-skia';

export type SkiaModule = Pick<
  typeof ReactNativeSkia,
  'Skia' | 'AlphaType' | 'BlendMode' | 'ColorType' | 'ImageFormat'
>;

/** Importing Skia installs its native bindings, which only filters need. */
export function loadSkia(): Promise<SkiaModule> {
  return import('@shopify/react-native-skia');
}

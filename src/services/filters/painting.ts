import type { SkImage, SkSurface } from '@shopify/react-native-skia';

import { asBilevelPng, packedRowBytes, packRows } from '@/domain/bilevelPng';
import { Refusal } from '@/domain/errors';
import { colorMatrixOf, type Filter } from '@/domain/filters';
import type { SkiaModule } from '@/platform/skia';

const JPEG_QUALITY = 80;
/** Pixels are read back in strips, so that the script's heap never holds a whole page of them. */
const STRIP_ROWS = 64;

/** Disposes of a Skia object when the work ends. Skia gives null for one that it could not make. */
type Hold = <Held extends { dispose(): void }>(object: Held | null) => Held;

function made<Value>(value: Value | null): Value {
  if (!value) throw new Refusal('Not enough memory to filter this page');
  return value;
}

/** Skia's objects live outside the script's heap, where the collector frees them late or never. */
function holding<Result>(work: (hold: Hold) => Result): Result {
  const held: { dispose(): void }[] = [];
  try {
    return work((object) => {
      held.unshift(made(object));
      return made(object);
    });
  } finally {
    for (const object of held) object.dispose();
  }
}

function decode({ Skia }: SkiaModule, hold: Hold, encoded: Uint8Array): SkImage {
  return hold(Skia.Image.MakeImageFromEncoded(hold(Skia.Data.fromBytes(encoded))));
}

/** On the processor: a poster is larger than a tablet's textures, and the pixels are read back anyway. */
function filtered(skia: SkiaModule, hold: Hold, content: Uint8Array, filter: Filter): SkSurface {
  const { Skia } = skia;
  const image = decode(skia, hold, content);
  const surface = hold(Skia.Surface.Make(image.width(), image.height()));
  const paint = hold(Skia.Paint());
  paint.setColorFilter(hold(Skia.ColorFilter.MakeMatrix(colorMatrixOf(filter))));
  // The page is opaque, so there is nothing to blend it with.
  paint.setBlendMode(skia.BlendMode.Src);
  surface.getCanvas().drawImage(image, 0, 0, paint);
  return surface;
}

function encodeBilevel(skia: SkiaModule, hold: Hold, surface: SkSurface): Uint8Array {
  const { Skia, AlphaType, ColorType, ImageFormat } = skia;
  const [canvas, width, height] = [surface.getCanvas(), surface.width(), surface.height()];
  const rowBytes = packedRowBytes(width);
  const packed = new Uint8Array(rowBytes * height);
  for (let top = 0; top < height; top += STRIP_ROWS) {
    const strip = { width, height: Math.min(STRIP_ROWS, height - top) };
    const rgba = canvas.readPixels(0, top, {
      ...strip,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Premul,
    });
    packRows(made(rgba), width, packed, top);
  }
  const info = { width: rowBytes, height, colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque };
  const gray = hold(Skia.Image.MakeImage(info, hold(Skia.Data.fromBytes(packed)), rowBytes));
  return asBilevelPng(made(gray.encodeToBytes(ImageFormat.PNG)), width);
}

export function pictureExtensionOf({ name }: Filter): 'png' | 'jpg' {
  return name === 'Black & White' ? 'png' : 'jpg';
}

/** The file that stands in for a page's content. On tablets Skia reads the whole buffer of `content`. */
export function paintPicture(skia: SkiaModule, content: Uint8Array, filter: Filter): Uint8Array {
  return holding((hold) => {
    const surface = filtered(skia, hold, content, filter);
    if (pictureExtensionOf(filter) === 'png') return encodeBilevel(skia, hold, surface);
    return made(hold(surface.makeImageSnapshot()).encodeToBytes(skia.ImageFormat.JPEG, JPEG_QUALITY));
  });
}

/** The filtered content under the file's own annotations, which come on white, as an address for an image view. */
export function paintPreview(
  skia: SkiaModule,
  content: Uint8Array,
  annotations: Uint8Array,
  filter: Filter,
): string {
  return holding((hold) => {
    const surface = filtered(skia, hold, content, filter);
    const paint = hold(skia.Skia.Paint());
    paint.setBlendMode(skia.BlendMode.Multiply);
    surface.getCanvas().drawImage(decode(skia, hold, annotations), 0, 0, paint);
    const jpeg = hold(surface.makeImageSnapshot()).encodeToBase64(skia.ImageFormat.JPEG, JPEG_QUALITY);
    return `data:image/jpeg;base64,${made(jpeg)}`;
  });
}

/** Images of this many pixels in all are tried one by one. That takes about a second. */
const EXACT_PIXELS = 16e6;
/** About how many are tried in a larger file. */
const SAMPLES = 6;

export interface Weighed {
  bytes: number;
  pixels: number;
  isJpeg: boolean;
}

const sumOf = (images: readonly Weighed[], key: 'bytes' | 'pixels'): number =>
  images.reduce((sum, image) => sum + image[key], 0);

/** Images that are coded alike, with about as many bytes to a pixel, shrink alike. */
function kindOf({ bytes, pixels, isJpeg }: Weighed): string {
  return `${isJpeg} ${Math.round(Math.log2(bytes / pixels))}`;
}

/** The images to try, each with the number of bytes in the file that it stands for. */
export function sampleOf<Image extends Weighed>(images: readonly Image[]): Map<Image, number> {
  const allPixels = sumOf(images, 'pixels');
  if (allPixels <= EXACT_PIXELS) return new Map(images.map((image) => [image, image.bytes]));

  const kinds = new Map<string, Image[]>();
  for (const image of images.toSorted((one, other) => one.bytes / one.pixels - other.bytes / other.pixels)) {
    if (!kinds.get(kindOf(image))?.push(image)) kinds.set(kindOf(image), [image]);
  }
  const sample = new Map<Image, number>();
  for (const kind of kinds.values()) {
    // The kind's bytes are cut into equal shares, and the image at the middle of each stands for it.
    const share = sumOf(kind, 'bytes') / Math.ceil((SAMPLES * sumOf(kind, 'pixels')) / allPixels);
    let [passed, middle] = [0, share / 2];
    for (const image of kind) {
      passed += image.bytes;
      for (; middle < passed; middle += share) sample.set(image, (sample.get(image) ?? 0) + share);
    }
  }
  return sample;
}

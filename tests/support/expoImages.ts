// Stand-ins for expo-image's loader and expo-image-manipulator, for PNG files. They keep sizes and drop pixels.
// Glide's centerInside and SDWebImage's thumbnails both fit an image to the limit without enlarging it.
import { writeFileSync } from 'node:fs';

import { PNG } from 'pngjs';

import { File, Paths } from './expoFileSystem';

/** The native objects that have not been released. */
export const heldObjects = new Set();

function held(members) {
  const object = { ...members, release: () => heldObjects.delete(object) };
  heldObjects.add(object);
  return object;
}

const diskCache = () => new File(Paths.cache, 'cached image');

export const Image = {
  async loadAsync({ uri }, { maxWidth, maxHeight }) {
    const file = new File(uri);
    await file.copy(diskCache(), { overwrite: true });
    const { width, height } = PNG.sync.read(Buffer.from(await file.bytes()));
    const scale = Math.min(1, maxWidth / width, maxHeight / height);
    return held({ width: Math.round(width * scale), height: Math.round(height * scale) });
  },
  clearDiskCache: async () => diskCache().exists && diskCache().delete(),
};

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const ImageManipulator = {
  manipulate({ width, height }) {
    async function saveAsync({ format }) {
      const file = new File(Paths.cache, 'ImageManipulator', `saved.${format}`);
      file.create({ intermediates: true });
      writeFileSync(file.path, PNG.sync.write(new PNG({ width, height })));
      return { uri: file.uri, width, height };
    }
    return held({ renderAsync: async () => held({ saveAsync }) });
  },
};

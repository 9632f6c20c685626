import { fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import { PNG } from 'pngjs';

import { nodeEngine } from '../support/nodeEngine';
import { addWordsPdf, shapesIn } from '../support/pageOrder';
import { button, freshTablet, item, launch, settle, tap } from './tablet';

jest.mock('expo-haptics', () => ({}));
// The real writer. In place of the WebView's drawing, every page is dark grey on the left and light grey on the right.
jest.mock('@/services/engine', () => ({
  ...jest.requireActual('../support/nodeEngine').nodeEngine,
  measurePage: async () => ({ box: { x: 0, y: 0, width: 18, height: 18 }, rotation: 0, userUnit: 1 }),
  renderPageAsJpeg: async ({ size }) => mockTwoGreys(size),
}));
// Skia's native module installs its calls as a global. Here they are the same calls on its wasm build.
jest.mock('@shopify/react-native-skia/lib/module/specs/NativeSkiaModule', () => ({
  install() {
    const { JsiSkApi } = jest.requireActual('@shopify/react-native-skia/lib/commonjs/skia/web');
    globalThis.SkiaApi = JsiSkApi(mockCanvasKit);
    return true;
  },
}));

function mockTwoGreys({ width, height }) {
  const image = new PNG({ width, height });
  for (let pixel = 0; pixel < width * height; pixel++) {
    const level = pixel % width < width / 2 ? 128 : 200;
    image.data.set([level, level, level, 255], pixel * 4);
  }
  return new Uint8Array(PNG.sync.write(image));
}

let mockCanvasKit, storage;
beforeAll(async () => {
  // The wasm build asks for UTF-16, which Expo's decoder lacks.
  globalThis.TextDecoder = jest.requireActual('node:util').TextDecoder;
  // The writer belongs in the WebView, whose streams are not Expo's.
  Object.assign(globalThis, jest.requireActual('node:stream/web'));
  const path = require.resolve('canvaskit-wasm/bin/full/canvaskit.js');
  mockCanvasKit = await jest.requireActual(path)({ wasmBinary: readFileSync(path.replace(/js$/, 'wasm')) });
});
beforeEach(async () => {
  storage = await freshTablet();
  nodeEngine.files = storage.files;
  await addWordsPdf(storage, 'a.pdf', ['A1']);
  await launch();
  await tap(item('a.pdf'));
});

const choose = (name) => tap(screen.getByRole('radio', { name }));
const slider = (name) => screen.getByRole('adjustable', { name });
const swipe = (name, actionName) =>
  fireEvent(slider(name), 'accessibilityAction', { nativeEvent: { actionName } });

test('Filters previews and applies the threshold that a screen reader has set', async () => {
  await tap(button('Filters'));
  await choose('Black & White');
  swipe('Threshold', 'increment');
  expect(slider('Threshold')).toHaveAccessibilityValue({ text: '129' });
  expect(await screen.findByRole('img', { name: 'Preview of page 1' }, { timeout: 30_000 })).toBeVisible();

  await tap(button('Apply'));
  await screen.findByText('Applied Black & White to 1 page', {}, { timeout: 30_000 });
  const [path] = await storage.files.list('scratch');
  const { width, depth, data } = PNG.sync.read(Buffer.from(storage.files.bytesOf(path)));
  expect([width, depth, data[0], data[49 * 4]]).toEqual([50, 1, 0, 255]);
});

test("Resize takes the native slider's values, estimates, and overwrites", async () => {
  await tap(button('Resize'));
  await choose('A5');
  await choose(/^Compress/);
  const native = slider('Quality').findByType('RNCSlider');
  fireEvent(native, 'change', { nativeEvent: { value: 45.000001 } });
  expect(slider('Quality')).toHaveAccessibilityValue({ text: '45%' });
  await screen.findByText(/^Estimated size/, {}, { timeout: 30_000 });

  await tap(button('Overwrite'));
  await screen.findByText(/^Saved. The file is now/, {}, { timeout: 30_000 });
  await settle();
  const [{ path }] = await storage.database.query('SELECT file_path AS path FROM documents');
  expect(shapesIn(Buffer.from(storage.files.bytesOf(path)))).toEqual([
    { width: 420, height: 595, rotation: 0 },
  ]);
});

// What react-native-svg's native views are given. Each SVG view is one bitmap there.
import { render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { Marks } from '@/components/pages/Marks';

jest.mock('@/services/library', () => ({}));

const A4 = { box: { x: 0, y: 0, width: 595, height: 842 }, rotation: 0, userUnit: 1 };
const line = (from, to) => ({ id: 'a', type: 'ink', color: '#000000', strokeWidth: 2, points: [from, to] });

function show(annotation, scale) {
  const visible = { x: 0, y: 0, width: 595 * scale, height: 842 * scale };
  render(<Marks annotations={[annotation]} geometry={A4} scale={scale} visible={visible} />);
  const { bbWidth: width, bbHeight: height } = screen.UNSAFE_root.find(({ props }) => props.bbWidth).props;
  return { width, height, layer: Object.assign({}, ...screen.toJSON().props.style) };
}

test('a short stroke gets a small bitmap', () => {
  const { width, height, layer } = show(line({ x: 100, y: 742 }, { x: 150, y: 722 }), 1);
  expect([layer.left, layer.top, width, height]).toEqual([83, 83, 84, 54]);
});

test('a whole page at 400%, as while pinching out, stays under the largest bitmap that Android draws', () => {
  const { width, height, layer } = show(line({ x: 0, y: 0 }, { x: 595, y: 842 }), 4);
  expect(width * height * PixelRatio.get() ** 2 * 4).toBeLessThan(50 * 2 ** 20);
  expect(width * layer.transform[0].scale).toBeCloseTo(595 * 4, -1);
});

test('edited text reaches the native span with the length that it has in the saved file', () => {
  const replaced = { origin: { x: 50, y: 700 }, angle: 0, length: 80, ascent: 9, descent: 3, fontSize: 12 };
  const font = { family: 'serif', isBold: false, isItalic: false };
  show({ id: 'a', type: 'textEdit', color: '#000000', replaced, text: 'New', font, length: 23 }, 1);
  expect(screen.UNSAFE_getByType('RNSVGTSpan').props).toMatchObject({ content: 'New', textLength: 23 });
});

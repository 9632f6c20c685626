import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { PageCanvas } from '@/components/pages';

import { announced, button, freshTablet, item, launch, pressBack, settle, tap } from './tablet';

jest.mock('expo-haptics', () => ({}));
// There is no WebView here, so the engine is one that finds a blank page and cannot write.
jest.mock('@/services/engine', () => ({
  ...jest.requireActual('@/services/engine'),
  measurePage: async () => ({ box: { x: 0, y: 0, width: 576, height: 800 }, rotation: 0, userUnit: 1 }),
  renderPage: async () => 'data:,',
  extractText: async () => [],
  readAhead: async () => {},
  runJob: async () => Promise.reject(new Error('The PDF engine stopped')),
}));

const TOUCH = { down: 1, move: 2, up: 3 };

/** One finger over the pages, with the events that the native gesture handler sends. */
async function stroke(...points) {
  const [{ handlerTag }] = screen
    .UNSAFE_getByType(PageCanvas)
    .findByType(GestureDetector)
    .props.gesture.toGestureArray();
  const steps = [
    ...points.map((point, index) => [index ? TOUCH.move : TOUCH.down, point]),
    [TOUCH.up, points.at(-1)],
  ];
  for (const [eventType, [x, y]] of steps) {
    const touches = [{ id: 0, x, y }];
    const event = { handlerTag, eventType, allTouches: touches, changedTouches: touches };
    act(() => DeviceEventEmitter.emit('onGestureHandlerEvent', event));
    await settle();
  }
}

const strokes = () => screen.queryAllByTestId('ink mark', { includeHiddenElements: true });

test("a stroke survives Android's back button and a failed save, until it is discarded", async () => {
  await (await freshTablet()).document('lease.pdf');
  await launch();
  await tap(item('lease.pdf'));
  const canvas = screen.UNSAFE_getByType(PageCanvas).findByType(View);
  fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 600, height: 700 } } });
  await settle();
  expect(screen.getByRole('img', { name: 'Page 1' })).toBeOnTheScreen();
  expect(button('Undo')).toBeDisabled();

  await tap(button('Freehand pen'));
  await stroke([100, 100], [150, 180], [300, 120]);
  expect(strokes()).toHaveLength(1);
  expect(button('Undo')).toBeEnabled();

  expect(await pressBack()).toBe(true);
  expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
  await pressBack();
  expect(screen.queryByText('Save your changes?')).toBeNull();

  await pressBack();
  await tap(button('Save'));
  expect(announced()).toContain("That didn't work: The PDF engine stopped");
  expect(strokes()).toHaveLength(1);

  await tap(button('Back'));
  await tap(button('Discard'));
  expect(screen.queryByRole('button', { name: 'Freehand pen' })).toBeNull();
  expect(item('lease.pdf')).toBeOnTheScreen();
});

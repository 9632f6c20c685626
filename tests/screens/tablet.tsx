// Runs the whole app as on a tablet, on in-memory storage.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, DeviceEventEmitter, Dimensions, View } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';

import { App } from '@/App';
import { hideToast } from '@/components/overlay/Toast';

import { TestLibrary } from '../support/testLibrary';

let mockStorage;
// Each launch is a new process, with a connection of its own.
jest.mock('@/platform/database', () => ({ openDatabase: async () => Object.create(mockStorage.database) }));
jest.mock('@/platform/files', () => ({
  get files() {
    return mockStorage.files;
  },
}));
jest.mock('@/components/EngineHost', () => ({ EngineHost: () => null }));
jest.mock('@/services/thumbnails', () => ({ thumbnailUri: () => undefined, watchThumbnail: () => () => {} }));
jest.mock('@/services/tidyTransfers', () => ({ tidyTransfers: async () => {} }));
jest.mock('expo-image', () => ({ Image: () => null }));
jest.mock('expo-image-manipulator', () => ({}));

const WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };
const LISTS = {
  Folders: { x: 10, y: 140, width: 340, height: 600 },
  Contents: { x: 360, y: 200, width: 810, height: 600 },
  Pages: { x: 0, y: 170, width: 1180, height: 650 },
  'PDFs to merge': { x: 230, y: 280, width: 720, height: 540 },
};
const NOWHERE = { x: 0, y: 0, width: 0, height: 0 };
const backListeners = [];

const scrollers = (name) => screen.queryAllByTestId(`${name} scroller`);

/** The drag detector around one of the lists. */
function detectorOf(name) {
  return screen
    .UNSAFE_queryAllByType(GestureDetector)
    .find((detector) => within(detector).queryByTestId(`${name} scroller`));
}

/** Jest has no layout, so the lists get fixed places and no other view has one. */
function measure(report) {
  const name = Object.keys(LISTS).find((list) => detectorOf(list)?.findByType(View).instance === this);
  const { x, y, width, height } = LISTS[name] ?? NOWHERE;
  report(0, 0, width, height, x, y);
}

/** Empty storage, which a test can fill before `launch`. */
export async function freshTablet() {
  jest.clearAllMocks();
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  View.prototype.measure.mockImplementation(function (report) {
    queueMicrotask(() => measure.call(this, report));
  });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    backListeners.unshift(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  });
  hideToast();
  await AsyncStorage.clear();
  mockStorage = await TestLibrary.open();
  return mockStorage;
}

/** A browser shows text that is outside a Text element, and a tablet does not. */
function strayTextIn(node, isInText = false) {
  if (typeof node === 'string') return isInText || node === '' ? [] : [node];
  return node.children.flatMap((child) => strayTextIn(child, isInText || node.type === 'Text'));
}

/** Lets storage answer, and gives any new list its size. */
export async function settle() {
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  for (const [name, layout] of Object.entries(LISTS)) {
    for (const scroller of scrollers(name)) fireEvent(scroller, 'layout', { nativeEvent: { layout } });
  }
  await act(async () => {});
  expect(strayTextIn(screen.UNSAFE_root)).toEqual([]);
}

export async function launch() {
  render(<App />);
  await settle();
}

export async function restart() {
  await screen.unmountAsync();
  await launch();
}

export async function tap(element) {
  fireEvent.press(element);
  await settle();
}

export const button = (name) => screen.getByRole('button', { name });

const labelled = (name) => new RegExp(`^${name.replace(/[().]/g, '\\$&')},`);
const cellsOf = (list, role) => within(scrollers(list)[0]).queryAllByRole(role);
const namesOf = (cells) => cells.map(({ props }) => props.accessibilityLabel.split(',')[0]);

export const treeRow = (name) => screen.getByRole('treeitem', { name: labelled(name) });
export const item = (name) => screen.getByRole('listitem', { name: labelled(name) });
export const treeNames = () => namesOf(cellsOf('Folders', 'treeitem'));
export const itemNames = () => namesOf(screen.queryAllByRole('listitem'));

/** Presses Android's back button. False means that nothing used it, so the app would close. */
export async function pressBack() {
  let isUsed;
  act(() => void (isUsed = [...backListeners].some((listener) => listener())));
  await settle();
  return isUsed;
}

/** Picks one of the actions that a screen reader offers on an element. */
export async function speakAction(element, label) {
  const action = element.props.accessibilityActions.find((offered) => offered.label === label);
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await settle();
}

export const announced = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([message]) => message);

function centreOf(cell) {
  const list = Object.keys(LISTS).find((name) => scrollers(name)[0]?.findAll((node) => node === cell).length);
  const { left, top, width, height } = Object.assign({}, ...cell.props.style.filter(Boolean));
  const [x, y] = [left + width / 2, top + height / 2];
  return { list, x, y, absoluteX: LISTS[list].x + x, absoluteY: LISTS[list].y + y };
}

/** Holds a finger on a row or an item until it lifts, with the events that the native gesture handler sends. */
export async function lift(cell) {
  const { list, ...start } = centreOf(cell);
  const [{ handlerTag }] = detectorOf(list).props.gesture.toGestureArray();
  const send = async (name, event) => {
    act(() => DeviceEventEmitter.emit(name, { handlerTag, ...start, ...event }));
    await settle();
  };
  const change = (oldState, state) => send('onGestureHandlerStateChange', { oldState, state });
  await change(State.UNDETERMINED, State.BEGAN);
  await change(State.BEGAN, State.ACTIVE);
  return {
    moveTo(target, nudge = 0) {
      const { absoluteX, absoluteY } = centreOf(target);
      return send('onGestureHandlerEvent', { state: State.ACTIVE, absoluteX: absoluteX + nudge, absoluteY });
    },
    drop: () => change(State.ACTIVE, State.END),
    interrupt: () => change(State.ACTIVE, State.CANCELLED),
  };
}

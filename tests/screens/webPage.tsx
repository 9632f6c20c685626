// Plays the native halves of react-native-webview and expo-print, with the events in the order of their sources.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { getNetworkStateAsync } from 'expo-network';
import { printToFileAsync } from 'expo-print';
import { writeFileSync } from 'node:fs';
import { Platform } from 'react-native';
import NativeModule from 'react-native-webview/lib/NativeRNCWebViewModule';
import { Commands } from 'react-native-webview/lib/RNCWebViewNativeComponent';

import { nodeEngine } from '../support/nodeEngine';
import { disk, freshDisk, removeDisk } from '../support/expoFileSystem';
import { makePdf } from '../support/pdfFixtures';
import { button, freshTablet, launch, settle, tap } from './tablet';

jest.mock('expo-file-system', () => jest.requireActual('../support/expoFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn(), NetworkStateType: { NONE: 'NONE' } }));
jest.mock('@/services/engine', () => jest.requireActual('../support/nodeEngine').nodeEngine);
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: class extends jest.requireActual('react').Component {
    render() {
      return jest.requireActual('react').createElement('RNCWebView', this.props);
    }
  },
  Commands: { injectJavaScript: jest.fn() },
}));

export const isIos = Platform.OS === 'ios';

const ERRORS = {
  refused: [-1004, -6, 'net::ERR_CONNECTION_REFUSED'],
  handshake: [-1200, -11, 'net::ERR_SSL_PROTOCOL_ERROR'],
  unknownHost: [-1003, -2, 'net::ERR_NAME_NOT_RESOLVED'],
  disconnected: [-1009, -2, 'net::ERR_INTERNET_DISCONNECTED'],
  certificate: [-1202, 3, 'SSL error: The certificate authority is not trusted'],
  download: [undefined, -1, 'Download refused'],
};

/** The props of the views that show a webpage, and of those that show none. */
const allViews = () => screen.UNSAFE_queryAllByType('RNCWebView').map(({ props }) => props);
export const views = () => allViews().filter(({ newSource }) => newSource.uri);
export const blankViews = () => allViews().filter(({ newSource }) => !newSource.uri);
export const loadedAddress = () => views()[0]?.newSource.uri;
export const setOffline = (isOffline) =>
  getNetworkStateAsync.mockResolvedValue({ type: isOffline ? 'NONE' : 'WIFI' });

function eventOf(nativeEvent) {
  return { nativeEvent, persist() {}, isDefaultPrevented: () => false };
}

export async function emit(name, nativeEvent = {}, view = views()[0]) {
  act(() => view[name](eventOf(nativeEvent)));
  await settle();
}

/** Asks as the native view does, and gives the answer that it gets. */
export async function ask(url, iosDetails = {}) {
  const details = isIos ? { isTopFrame: true, navigationType: 'other', ...iosDetails } : {};
  await emit('onShouldStartLoadWithRequest', { url, lockIdentifier: 1, ...details });
  const [isAllowed] = NativeModule.shouldStartLoadWithLockIdentifier.mock.lastCall;
  if (isIos && isAllowed && details.isTopFrame) await emit('onLoadingStart', { url });
  return isAllowed;
}

/** Android does not ask about the source that it is given. */
export async function arrive(url = loadedAddress()) {
  if (!isIos) await emit('onLoadingStart', { url });
  else if (!(await ask(url))) throw new Error(`${url} was refused`);
  await emit('onLoadingFinish', { url });
}

/** Android reports a finish before each error. iOS gives the address of the page before. */
export async function fail(kind, url = loadedAddress()) {
  const [iosCode, code, description] = ERRORS[kind];
  if (isIos) return emit('onLoadingError', { url: '', code: iosCode, description: 'Ein Fehler' });
  await emit('onLoadingFinish', { url });
  await emit('onLoadingError', { url, code, description });
}

export const offerFile = (url) => (isIos ? emit('onFileDownload') : fail('download', url));

export async function enter(typed) {
  fireEvent.changeText(screen.getByLabelText('Web address'), typed);
  await tap(button('Load'));
}

const captureToken = () => /\("([\w-]+)"\); true;$/.exec(Commands.injectJavaScript.mock.lastCall[1])[1];

export const reply = (snapshot = {}) =>
  emit('onMessage', {
    data: captureToken() + JSON.stringify({ title: 'News', html: '<p>Hi', hasDoctype: true, ...snapshot }),
  });

/** Leaves a file where expo-print does. */
export function writePrinted(bytes) {
  new Directory(Paths.cache, 'Print').create({ idempotent: true });
  const file = new File(Paths.cache, 'Print', `${Math.random()}.pdf`);
  writeFileSync(file.path, bytes);
  return { uri: file.uri, numberOfPages: 99 };
}

export async function wait(seconds) {
  act(() => jest.advanceTimersByTime(seconds * 1000));
  await settle();
}

/** Opens Web to PDF from inside the folder "Tax". */
export async function openWebCapture() {
  jest.useFakeTimers({ advanceTimers: 1, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const storage = await freshTablet();
  freshDisk();
  nodeEngine.files = storage.files;
  setOffline(false);
  const pdf = await makePdf(2);
  printToFileAsync.mockImplementation(async () => writePrinted(pdf));
  const folder = await storage.folder('Tax');
  await launch();
  await tap(screen.getByRole('listitem', { name: /^Tax,/ }));
  await tap(screen.getAllByRole('button', { name: 'Web to PDF' })[0]);
  return { storage, folder };
}

export function closeWebCapture() {
  expect(disk.openHandles).toBe(0);
  removeDisk();
  jest.useRealTimers();
}

// The pad's library and the WebView's JavaScript run as they are. The test plays the page inside the WebView.
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Commands } from 'react-native-webview/lib/RNCWebViewNativeComponent';

import { OverlayHost } from '@/components/overlay/overlays';
import { hideToast, ToastHost } from '@/components/overlay/Toast';
import { SignaturesScreen } from '@/features/signatures';
import { cutOutInk } from '@/services/engine';
import { getLibrary } from '@/services/library';
import { useSignatures } from '@/services/signatures';

import { TestLibrary } from '../support/testLibrary';

jest.mock('@/services/engine', () => ({ cutOutInk: jest.fn() }));
jest.mock('@/services/library', () => ({ getLibrary: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn(async () => ({ assets: null })) }));
jest.mock('expo-image', () => ({ Image: () => null }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: 'RNCWebView',
  Commands: { injectJavaScript: jest.fn() },
}));

const Stack = createNativeStackNavigator();
const Before = () => null;
const PNG = 'data:image/png;base64,AQID';
let storage;

const settle = () => act(() => new Promise((resolve) => setTimeout(resolve)));
const webView = () => screen.UNSAFE_getByType('RNCWebView').props;
const injected = () => Commands.injectJavaScript.mock.calls.map(([, script]) => script);

async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

async function emit(name, nativeEvent) {
  act(() => webView()[name]({ nativeEvent, persist() {} }));
  await settle();
}

const post = (data) => emit('onMessage', { data });

async function openPad() {
  await tap('Draw signature');
  await emit('onLoadingFinish', { url: 'about:blank' });
}

beforeEach(async () => {
  jest.clearAllMocks();
  hideToast();
  storage = await TestLibrary.open();
  getLibrary.mockReturnValue(storage.library);
  cutOutInk.mockResolvedValue({ png: new Uint8Array([1, 2, 3]), size: { width: 300, height: 100 } });
  render(
    <>
      <OverlayHost>
        <NavigationContainer initialState={{ routes: [{ name: 'Before' }, { name: 'Signatures' }] }}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Before" component={Before} />
            <Stack.Screen name="Signatures" component={SignaturesScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </OverlayHost>
      <ToastHost />
    </>,
    { createNodeMock: () => ({}) },
  );
  await settle();
});

test('a drawing changes its ink without a reload, is saved once, and is deleted after a question', async () => {
  await openPad();
  const { html } = webView().newSource;
  expect(html).toContain("default-src 'none'");
  await tap('Save signature');
  expect(screen.getByText(/^The pad is empty/)).toBeOnTheScreen();

  await post('BEGIN');
  await tap('Blue', 'radio');
  expect(injected().slice(-2)).toEqual(['changePenColor("#1D4ED8");true;', 'getData();true;']);
  await post('[{"color":"#111827"}]');
  await post('[{"color":"#1D4ED8"}]');
  expect(injected().slice(-2)).toEqual(['getData();true;', 'fromData([{"color":"#1D4ED8"}],false);true;']);
  expect(webView().newSource.html).toBe(html);

  await tap('Save signature');
  expect(injected().at(-1)).toBe('readSignature();true;');
  act(() => [1, 2].forEach(() => webView().onMessage({ nativeEvent: { data: PNG } })));
  await settle();
  fireEvent(screen.getByTestId('Signatures scroller'), 'layout', {
    nativeEvent: { layout: { width: 1180, height: 700 } },
  });
  expect(cutOutInk.mock.calls).toEqual([['AQID', expect.anything()]]);
  expect(await storage.files.list('signatures')).toHaveLength(1);

  await tap('Delete signature 1');
  await tap('Cancel');
  expect(screen.getByRole('listitem', { name: 'Signature 1' })).toBeOnTheScreen();
  await tap('Delete signature 1');
  await tap('Delete');
  expect(screen.getByText('No signatures yet')).toBeOnTheScreen();
  expect(await storage.files.list('signatures')).toEqual([]);
});

test('a drawing outlasts a full tablet, and going back asks first', async () => {
  await openPad();
  await post('BEGIN');
  storage.files.fill();
  await post(PNG);
  expect(screen.getByText(/^Not enough storage/)).toBeOnTheScreen();
  expect(useSignatures.getState().signatures).toEqual([]);

  await tap('Back');
  expect(screen.getByText('Discard this signature?')).toBeOnTheScreen();
  await tap('Cancel');
  expect(screen.getByRole('img', { name: 'Signature pad' })).toBeOnTheScreen();
  await tap('Back');
  await tap('Discard');
  expect(screen.queryByText('Signatures')).toBeNull();
});

test('Import image asks the system for images only', async () => {
  await tap('Import image');
  const [{ type }] = getDocumentAsync.mock.lastCall;
  expect(type).toEqual(expect.arrayContaining(['image/jpeg', 'image/png', 'image/heic']));
  expect(type).not.toContain('application/pdf');
});

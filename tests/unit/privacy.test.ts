import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

const read = (path) => readFileSync(path, 'utf8');
/** Every package that can end up in the app, or in the tools that build it. */
const packages = Object.entries(JSON.parse(read('package-lock.json')).packages)
  .filter(([path, { dev }]) => path && !dev)
  .map(([path]) => path);

let android, ios;
beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  ({ android, ios } = JSON.parse(output)._internal.modResults);
});

test("Android gets three permissions, counting those in the libraries' own manifests", () => {
  const declared = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const removed = declared.filter((entry) => entry['tools:node'] === 'remove');
  const fromLibraries = packages
    .flatMap((path) =>
      [
        'android/src/main/AndroidManifest',
        'android/src/main/AndroidManifestNew',
        'ReactAndroid/src/main/AndroidManifest',
      ].map((name) => `${path}/${name}.xml`),
    )
    .filter(existsSync)
    .flatMap((path) => [...read(path).matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, name]) => name);
  expect(fromLibraries).toContain('android.permission.ACCESS_WIFI_STATE');

  const granted = new Set([...declared.map((entry) => entry['android:name']), ...fromLibraries]);
  for (const entry of removed) granted.delete(entry['android:name']);
  expect([...granted].sort()).toEqual(
    ['ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE'].map((name) => `android.permission.${name}`),
  );
});

test("Android's cloud backup, update checks and the WebView's reports are off", () => {
  const [application] = android.manifest.manifest.application;
  expect(application.$).toMatchObject({ 'android:allowBackup': 'false' });
  const settings = application['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]);
  expect(Object.fromEntries(settings)).toMatchObject({
    'expo.modules.updates.ENABLED': 'false',
    'android.webkit.WebView.MetricsOptOut': 'true',
    'android.webkit.WebView.EnableSafeBrowsing': 'false',
  });
});

test('a keyboard cover, a text size or a language neither restarts nor flips the screen on Android', () => {
  const [application] = android.manifest.manifest.application;
  expect(application.$['android:supportsRtl']).toBe('false');
  expect(application.activity[0].$['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenSize', 'keyboard', 'navigation', 'fontScale', 'locale']),
  );
});

test('iOS asks for no permission, and shares no folder', () => {
  const asking = /UsageDescription$|^UIFileSharingEnabled$|^UIBackgroundModes$|^LSSupportsOpening/;
  expect(Object.entries(ios.infoPlist).filter(([key, value]) => asking.test(key) && value)).toEqual([]);
  expect(ios.entitlements).toEqual({});
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
});

test('plain http is for web content only, as far as each platform can say so', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsArbitraryLoadsInWebContent: true,
    NSAllowsLocalNetworking: true,
  });
  expect(android.manifest.manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
});

test("Android's WebView, as installed, refuses downloads and follows only https unasked", () => {
  const source = (name) =>
    read(`node_modules/react-native-webview/android/src/main/java/com/reactnativecommunity/webview/${name}`);
  const lastListener = source('RNCWebViewManagerImpl.kt').split('setDownloadListener').at(-1);
  expect(lastListener).toContain('"Download refused"');
  expect(lastListener).not.toContain('downloadFile');
  expect(source('RNCWebViewClient.java')).toMatch(
    /> SHOULD_OVERRIDE_URL_LOADING_TIMEOUT\) \{[^}]*return !url\.startsWith\("https:"\);/,
  );
});

test("no dependency is a reporting service, and the app's own code makes no request", () => {
  const reporting =
    /analytics|sentry|firebase|crashlytics|bugsnag|amplitude|mixpanel|posthog|@segment\/|datadog|appcenter|code-?push|expo-(updates|insights|notifications|observe|dev-client)$/;
  expect(packages.filter((path) => reporting.test(path))).toEqual([]);

  const requesting =
    /\b((?<!async )fetch\(|XMLHttpRequest|WebSocket|EventSource|sendBeacon|downloadFileAsync|Linking\b|getIpAddress)/;
  // The browser build fetches its own files, and its tests watch every request.
  const sources = readdirSync('src', { recursive: true }).filter((path) => /(?<!\.web)\.tsx?$/.test(path));
  // That one runs inside the webpage that is being saved.
  expect(sources.filter((path) => requesting.test(read(`src/${path}`)))).toEqual([
    'engine/webPage/resources.ts',
  ]);
});

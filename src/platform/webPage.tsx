import { type ReactNode, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewError } from 'react-native-webview/lib/WebViewTypes';

import type { LoadFailure } from '@/domain/loadFailures';

import type { WebPageViewProps } from './pageListener';

export const SHOWS_WEBPAGES: boolean = true;

/** NSURLError codes. */
const IOS_FAILURES: Partial<Record<number, LoadFailure>> = {
  [-1001]: 'timeout',
  [-1002]: 'otherScheme',
  [-1003]: 'unknownHost',
  [-1006]: 'unknownHost',
  [-1009]: 'offline',
  [-1018]: 'offline',
  [-1020]: 'offline',
  [-1201]: 'certificate',
  [-1202]: 'certificate',
  [-1203]: 'certificate',
  [-1204]: 'certificate',
};

/** Android's codes are coarse, and those for certificates overlap them. Its descriptions are never translated. */
const ANDROID_FAILURES: [RegExp, LoadFailure][] = [
  [/^SSL error|ERR_CERT/, 'certificate'],
  [/ERR_INTERNET_DISCONNECTED/, 'offline'],
  [/ERR_NAME_/, 'unknownHost'],
  [/TIMED_OUT/, 'timeout'],
  [/_URL_SCHEME/, 'otherScheme'],
  // From patches/react-native-webview.
  [/^Download refused/, 'download'],
];

function failureOf({ code, description }: WebViewError): LoadFailure {
  const known =
    Platform.OS === 'ios'
      ? IOS_FAILURES[code]
      : ANDROID_FAILURES.find(([pattern]) => pattern.test(description))?.[1];
  return known ?? 'unreachable';
}

/** Built from src/engine/webPage by `npm run setup`. */
function scripts(): { guard: string; capture: string } {
  return require('../../generated/webPage.json');
}

/** Makes the page post `token`, followed by a copy of itself. */
export function captureScript(token: string): string {
  return `(function (token) {${scripts().capture}})(${JSON.stringify(token)}); true;`;
}

/** A private view of one webpage, with no access to files, devices or other apps. */
export function WebPageView({ url, listener }: WebPageViewProps): ReactNode {
  const webView = useRef<WebView>(null);
  const isIos = Platform.OS === 'ios';
  useEffect(() => listener.onAttach((script) => webView.current?.injectJavaScript(script)), [listener]);

  return (
    <WebView
      ref={webView}
      source={{ uri: url }}
      // An address outside this list would be handed to another app, so all are judged by the listener instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) =>
        listener.mayLoad({
          url: request.url,
          isFrame: isIos && !request.isTopFrame,
          mayOpenApp: isIos && request.navigationType === 'click',
        })
      }
      // iOS reports a start when it is asked for, and Android when the page has arrived.
      onLoadStart={({ nativeEvent }) => isIos || listener.onArrive(nativeEvent.url)}
      onLoad={({ nativeEvent }) => {
        if (isIos) listener.onArrive(nativeEvent.url);
        listener.onFinish(nativeEvent.url);
      }}
      onError={({ nativeEvent }) => listener.onFail(failureOf(nativeEvent))}
      onLoadSubResourceError={({ nativeEvent }) => listener.onBadCertificate(nativeEvent.url)}
      onFileDownload={() => listener.onFail('download')}
      onContentProcessDidTerminate={() => listener.onFail('crashed')}
      onRenderProcessGone={() => listener.onFail('crashed')}
      onMessage={({ nativeEvent }) => listener.onMessage(nativeEvent.data)}
      onOpenWindow={({ nativeEvent }) => listener.onNewWindow(nativeEvent.targetUrl)}
      setSupportMultipleWindows={false}
      injectedJavaScriptBeforeContentLoaded={`${scripts().guard} true;`}
      injectedJavaScriptBeforeContentLoadedForMainFrameOnly={false}
      incognito
      thirdPartyCookiesEnabled={false}
      mixedContentMode="never"
      allowFileAccess={false}
      geolocationEnabled={false}
      mediaCapturePermissionGrantType="deny"
      allowsLinkPreview={false}
      // The check tells Apple or Google about the sites that are visited.
      fraudulentWebsiteWarningEnabled={false}
    />
  );
}

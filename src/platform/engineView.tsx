import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { type EngineLink, enginePageAsset } from './enginePage';

/** The engine page in a WebView. It stays attached, since a detached one is suspended. */
export function EngineView({ link }: { link: EngineLink }): ReactElement | null {
  const webView = useRef<WebView>(null);
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    link.onAttach((message) => webView.current?.postMessage(message));
    const page = enginePageAsset();
    // Android keeps the page in the cache, which the system may have emptied since the engine last started.
    page.downloaded = false;
    page.downloadAsync().then((asset) => setUri(asset.localUri), link.onGone);
    // Android can end the screen and later make a new one, while the app's script lives on.
    return link.onGone;
  }, [link]);

  if (uri === null) return null;
  return (
    <View aria-hidden style={styles.hidden}>
      <WebView
        ref={webView}
        source={{ uri }}
        // An address outside this list would be handed to the system browser, so all are judged below instead.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:')}
        allowFileAccess
        setSupportMultipleWindows={false}
        onMessage={({ nativeEvent }) => link.onMessage(nativeEvent.data)}
        onError={link.onGone}
        onContentProcessDidTerminate={link.onGone}
        onRenderProcessGone={link.onGone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});

import { Directory, Paths } from 'expo-file-system';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { create } from 'zustand';

import { deleteIfPresent } from './localFile';

/** What Android's WebView keeps for sites. No setting of react-native-webview reaches any but the cookies. */
const ANDROID_SITE_DATA =
  /^(Cookies|Local Storage|Session Storage|IndexedDB|Service Worker|WebStorage|File System|databases)/;

const useErasing = create<{ round: number; isDue: boolean }>(() => ({ round: 0, isDue: false }));

/** Removes the cookies and the cache of the pages that were shown. On iOS they went with their view. */
export function eraseCookies(): void {
  if (Platform.OS === 'android') useErasing.setState(({ round }) => ({ round: round + 1, isDue: true }));
}

/** Android clears cookies and cache when a private view is made, not when it closes. So one more is made. */
export function CookieEraser(): ReactElement | null {
  const { round, isDue } = useErasing();
  if (!isDue) return null;
  return (
    <View aria-hidden style={styles.hidden}>
      <WebView
        key={round}
        incognito
        javaScriptEnabled={false}
        source={{ html: '<p>' }}
        onLoadEnd={() => useErasing.setState({ isDue: false })}
      />
    </View>
  );
}

/** For start-up, before any webpage is shown: removes what the last run's pages and prints stored. */
export function clearStoredSiteData(): void {
  if (Platform.OS === 'ios') {
    // The view that prints is not private, and caches the images that it has to fetch.
    deleteIfPresent(new Directory(Paths.cache, 'WebKit', 'NetworkCache'));
    return;
  }
  deleteIfPresent(new Directory(Paths.cache, 'WebView', 'Default', 'HTTP Cache'));
  const profile = new Directory(Paths.document.parentDirectory, 'app_webview', 'Default');
  for (const entry of profile.exists ? profile.list() : [])
    if (ANDROID_SITE_DATA.test(decodeURIComponent(entry.name))) entry.delete();
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});

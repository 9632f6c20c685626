/* eslint-disable @typescript-eslint/no-require-imports -- A screen's code first runs when it is opened, not at start-up. */
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { EngineHost } from '@/components/EngineHost';
import { OverlayHost } from '@/components/overlay/overlays';
import { ToastHost } from '@/components/overlay/Toast';
import { useToastsPerScreen } from '@/components/overlay/useToastsPerScreen';
import type { Routes } from '@/components/routes';
import { SystemTheme, useTheme } from '@/components/theme';
import { LibraryScreen } from '@/features/library';
import { StartUp } from '@/features/startUp';
import { CookieEraser } from '@/platform/siteData';

const Stack = createNativeStackNavigator<Routes>();

function Screens(): ReactElement {
  const theme = useTheme();
  const listeners = useToastsPerScreen();
  const base = theme.isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: theme.page } }}
      documentTitle={{ enabled: false }}
    >
      {/* A full-screen back swipe would compete with panning a page or an image. */}
      <Stack.Navigator
        screenListeners={listeners}
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Editor" getComponent={() => require('@/features/editor').EditorScreen} />
        <Stack.Screen name="Organizer" getComponent={() => require('@/features/organizer').OrganizerScreen} />
        <Stack.Screen name="Filters" getComponent={() => require('@/features/filters').FiltersScreen} />
        <Stack.Screen name="Resize" getComponent={() => require('@/features/resize').ResizeScreen} />
        <Stack.Screen name="Merge" getComponent={() => require('@/features/merge').MergeScreen} />
        <Stack.Screen
          name="WebCapture"
          getComponent={() => require('@/features/webCapture').WebCaptureScreen}
        />
        <Stack.Screen
          name="Signatures"
          getComponent={() => require('@/features/signatures').SignaturesScreen}
        />
        <Stack.Screen
          name="ImageViewer"
          getComponent={() => require('@/features/imageViewer').ImageViewerScreen}
        />
        <Stack.Screen name="Settings" getComponent={() => require('@/features/settings').SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function App(): ReactElement {
  return (
    <GestureHandlerRootView role="main" style={styles.root}>
      <SafeAreaProvider>
        <SystemTheme>
          <StatusBar style="auto" />
          <EngineHost />
          <CookieEraser />
          <OverlayHost>
            <StartUp>
              <Screens />
            </StartUp>
          </OverlayHost>
          <ToastHost />
        </SystemTheme>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });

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
import { EditorScreen } from '@/features/editor';
import { FiltersScreen } from '@/features/filters';
import { ImageViewerScreen } from '@/features/imageViewer';
import { LibraryScreen } from '@/features/library';
import { MergeScreen } from '@/features/merge';
import { OrganizerScreen } from '@/features/organizer';
import { ResizeScreen } from '@/features/resize';
import { SettingsScreen } from '@/features/settings';
import { SignaturesScreen } from '@/features/signatures';
import { StartUp } from '@/features/startUp';
import { WebCaptureScreen } from '@/features/webCapture';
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
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Organizer" component={OrganizerScreen} />
        <Stack.Screen name="Filters" component={FiltersScreen} />
        <Stack.Screen name="Resize" component={ResizeScreen} />
        <Stack.Screen name="Merge" component={MergeScreen} />
        <Stack.Screen name="WebCapture" component={WebCaptureScreen} />
        <Stack.Screen name="Signatures" component={SignaturesScreen} />
        <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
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

import { AdventPro_600SemiBold } from '@expo-google-fonts/advent-pro/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from './context/AppProviders';
import { AppNavigator } from './navigation/AppNavigator';
import { ErrorScreen } from './screens/error/ErrorScreen';
import { createApiClient } from './services/apiClient';
import { useTheme } from './theme/useTheme';

const FONT_FILES = { AdventPro_600SemiBold, Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

SplashScreen.preventAutoHideAsync();

/**
 * @param {Omit<import('./context/ServicesContext').Services, 'api'> & { apiUrl: string }} props
 */
export function App({ apiUrl, mapComponents, notifications, searchPlaces }) {
  const { colours } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const services = useMemo(
    () => ({ api: createApiClient(apiUrl), mapComponents, notifications, searchPlaces }),
    [apiUrl, mapComponents, notifications, searchPlaces],
  );

  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colours.background }]}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ErrorBoundary FallbackComponent={ErrorScreen} onError={SplashScreen.hide}>
          <AppProviders services={services}>
            <AppNavigator onReady={SplashScreen.hide} />
          </AppProviders>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

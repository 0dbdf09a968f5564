import './i18n';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemedRoot } from './components/layout/ThemedRoot';
import { AppStoreContext, usePreferences } from './hooks/useAppStore';
import { useLaunch } from './hooks/useLaunch';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/CrashScreen';
import { RecoveryScreen } from './screens/settings/RecoveryScreen';
import type { Services } from './services/types';
import { fontAssets } from './theme/fontAssets';

function LoadedApp(): ReactElement {
  const appearance = usePreferences((preferences) => preferences.appearance);
  return (
    <ThemedRoot appearance={appearance}>
      <RootNavigator />
    </ThemedRoot>
  );
}

/** Keeps the splash screen up until the fonts and the stored data are ready. */
function Launcher(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { result, reloadData } = useLaunch();
  const isReady = result !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (result.status === 'unreadable') {
    return (
      <ThemedRoot appearance="system">
        <RecoveryScreen recovery={result} onReload={reloadData} />
      </ThemedRoot>
    );
  }
  return (
    <AppStoreContext value={result}>
      <LoadedApp />
    </AppStoreContext>
  );
}

function CrashFallback(props: FallbackProps): ReactElement {
  return (
    <ThemedRoot appearance="system">
      <CrashScreen {...props} />
    </ThemedRoot>
  );
}

/** The entry point provides the safe-area contexts above this component. */
export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ErrorBoundary FallbackComponent={CrashFallback}>
            <Launcher />
          </ErrorBoundary>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

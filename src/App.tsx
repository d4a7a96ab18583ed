import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { createAppModules } from './appModules';
import { ToastProvider } from './components/Toast';
import { colors } from './constants/theme';
import { AppModulesContext } from './contexts/AppModulesContext';
import { ServicesContext } from './contexts/ServicesContext';
import { ErrorBoundary } from './diagnostics/components/ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { LaunchScreen } from './screens/LaunchScreen';
import type { Services } from './services/services';

/** `services` is read once. Remount the component to replace it. */
export function App({ services }: { services: Services }): ReactElement {
  const [appModules] = useState(() => createAppModules(services));
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    let isMounted = true;
    void appModules.start().then(() => {
      if (isMounted) setIsStarted(true);
      else appModules.stop();
    });
    return () => {
      isMounted = false;
      appModules.stop();
    };
  }, [appModules]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={appModules.services}>
          <AppModulesContext value={appModules}>
            <ToastProvider toasts={appModules.toasts}>
              <ErrorBoundary>
                {isStarted ? <RootNavigator /> : <LaunchScreen />}
              </ErrorBoundary>
            </ToastProvider>
          </AppModulesContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: colors.background, flex: 1 },
});

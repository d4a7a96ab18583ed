import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { App } from '../../../src/App';
import { AppText } from '../../../src/components/AppText';
import { colors } from '../../../src/constants/theme';
import { ServicesContext } from '../../../src/contexts/ServicesContext';
import type { Preview } from '../preview';
import { BackgroundCover } from './BackgroundCover';
import { AlertBanner } from './BlockAlertViews';
import { SystemSheetView } from './SystemSheetView';

interface PhoneScreenProps {
  preview: Preview;
  /** Drawn above the app. */
  children: ReactNode;
}

/** The app, and what iOS would draw over it. */
export function PhoneScreen({
  preview,
  children,
}: PhoneScreenProps): ReactElement {
  const { appProcess, errorMessage } = useStore(preview.store);
  return (
    <ServicesContext value={preview.services}>
      <SafeAreaProvider style={styles.screen}>
        {appProcess ? (
          <App key={appProcess.id} services={appProcess.services} />
        ) : (
          <View style={styles.launchError}>
            <AppText color={colors.destructive}>{errorMessage}</AppText>
          </View>
        )}
        <SystemSheetView preview={preview} />
        <AlertBanner preview={preview} />
        <BackgroundCover preview={preview} />
        {children}
      </SafeAreaProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background, overflow: 'hidden' },
  launchError: { flex: 1, justifyContent: 'center', padding: 32 },
});

import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  createStackNavigator,
  TransitionPresets,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { OverlayHost, type OverlayHostRef } from '../components/OverlayHost';
import { colors } from '../constants/theme';
import { useAppModules } from '../contexts/AppModulesContext';
import { ResumeSheet } from '../playback/components/ResumeSheet';
import { StopSheetHost } from '../playback/components/stop/StopSheetHost';
import { useBlockAnnouncements } from '../playback/hooks/useBlockAnnouncements';
import { useRunToasts } from '../playback/hooks/useRunToasts';
import { BackupsScreen } from '../screens/BackupsScreen';
import { BlockEditorScreen } from '../screens/BlockEditorScreen';
import { DiagnosticsScreen } from '../screens/DiagnosticsScreen';
import { HiddenTracksScreen } from '../screens/HiddenTracksScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { LibraryPickerScreen } from '../screens/LibraryPickerScreen';
import { NewSessionScreen } from '../screens/NewSessionScreen';
import { NowPlayingScreen } from '../screens/NowPlayingScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PreviewScreen } from '../screens/PreviewScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { SessionEditorScreen } from '../screens/SessionEditorScreen';
import { SessionsScreen } from '../screens/SessionsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SummaryScreen } from '../screens/SummaryScreen';
import { TemplateScreen } from '../screens/TemplateScreen';
import type { RootStackParamList } from '../contexts/routes';
import { renderBrowsingLayout, renderModalLayout } from './screenLayouts';
import { useOpenedFiles } from './useOpenedFiles';
import { useRunNavigation } from './useRunNavigation';

const Stack = createStackNavigator<RootStackParamList>();

const theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    primary: colors.accent,
  },
};

const commonOptions: StackNavigationOptions = {
  cardStyle: { flex: 1 },
  headerShown: false,
};
const slideUpOptions = TransitionPresets.ModalSlideFromBottomIOS;
// With `none`, the stack collapses a covered screen to no size. FlashList then
// measures every row as empty, and renders all of its rows or none.
const reducedMotionOptions: StackNavigationOptions = {
  ...commonOptions,
  animation: 'fade',
  gestureEnabled: true,
};

export function RootNavigator(): ReactElement {
  const { musicAccess } = useAppModules();
  const isAuthorized = useStore(
    musicAccess.store,
    state => state.authorization === 'authorized',
  );
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const overlayRef = useRef<OverlayHostRef>(null);
  useRunNavigation(navigationRef, overlayRef);
  useOpenedFiles(navigationRef, overlayRef);
  useBlockAnnouncements();
  useRunToasts();

  function closeTopScreen(): void {
    if (navigationRef.canGoBack()) navigationRef.goBack();
  }

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <OverlayHost ref={overlayRef}>
        <StopSheetHost>
          {/* This navigator does not handle VoiceOver's escape gesture itself. */}
          <View
            collapsable={false}
            onAccessibilityEscape={closeTopScreen}
            style={styles.fill}
          >
            <Stack.Navigator
              screenLayout={renderBrowsingLayout}
              screenOptions={
                isMotionReduced ? reducedMotionOptions : commonOptions
              }
            >
              {/* The first screen is the initial route, and replaces a removed one. */}
              {!isAuthorized && (
                <Stack.Screen name="Onboarding" component={OnboardingScreen} />
              )}
              <Stack.Screen name="Sessions" component={SessionsScreen} />
              <Stack.Screen
                name="SessionEditor"
                component={SessionEditorScreen}
              />
              <Stack.Screen name="Template" component={TemplateScreen} />
              <Stack.Screen name="Preview" component={PreviewScreen} />
              <Stack.Screen name="Summary" component={SummaryScreen} />
              <Stack.Screen name="History" component={HistoryScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen
                name="HiddenTracks"
                component={HiddenTracksScreen}
              />
              <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
              <Stack.Screen name="Backups" component={BackupsScreen} />
              <Stack.Screen name="Privacy" component={PrivacyScreen} />
              <Stack.Group
                screenLayout={renderModalLayout}
                screenOptions={isMotionReduced ? {} : slideUpOptions}
              >
                <Stack.Screen name="NewSession" component={NewSessionScreen} />
                <Stack.Screen name="Import" component={ImportScreen} />
                <Stack.Screen
                  name="BlockEditor"
                  component={BlockEditorScreen}
                />
                <Stack.Screen
                  name="LibraryPicker"
                  component={LibraryPickerScreen}
                />
                <Stack.Screen name="NowPlaying" component={NowPlayingScreen} />
              </Stack.Group>
            </Stack.Navigator>
          </View>
        </StopSheetHost>
        <ResumeSheet />
      </OverlayHost>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

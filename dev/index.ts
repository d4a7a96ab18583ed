import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createBrowserRoot } from './browser/browserRoot';
import { createDeviceRoot } from './device/deviceRoot';

registerRootComponent(
  Platform.OS === 'web' ? createBrowserRoot() : createDeviceRoot(),
);

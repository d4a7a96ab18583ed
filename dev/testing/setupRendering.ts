import { configure } from '@testing-library/react-native';
import {
  ActivityIndicator,
  Animated,
  Dimensions,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ReactNativeVersion,
  ScrollView,
  Switch,
  TextInput,
} from 'react-native';
import { setUpTests } from 'react-native-reanimated';

// Rendering a screen on a slow machine exceeds the default of 1 s.
configure({ asyncUtilTimeout: 5000 });

// React Native loads each export on first access. With an empty cache that
// compiles it, which must happen before the timeout of a test starts.
void [
  ActivityIndicator,
  Animated.View,
  KeyboardAvoidingView,
  Pressable,
  Switch,
  TextInput,
];

setUpTests();

// The preset reports version 1000, for which the stack navigator calls a deprecated API.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

// The preset reports text at 200%, for which rows have another layout.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// Reanimated needs a view tag to follow the scroll offset of a sortable list.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The measurements of FlashList's jestSetup.js. That file cannot be loaded
// whole: it replaces `FlashList` with an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  };
});

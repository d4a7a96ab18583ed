import { AccessibilityInfo } from 'react-native';

/** react-native-web lacks these two VoiceOver calls. The preview has no screen reader. */
export function installScreenReaderStandIns(): void {
  AccessibilityInfo.announceForAccessibilityWithOptions = () => undefined;
  AccessibilityInfo.sendAccessibilityEvent = () => undefined;
}

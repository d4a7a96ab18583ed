import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { HapticKind, Haptics } from '../services';

const feedbackTypes: Record<HapticKind, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactMedium,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
};

export const haptics: Haptics = {
  triggerHaptic: kind => trigger(feedbackTypes[kind]),
};

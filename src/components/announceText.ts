import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Queued, because VoiceOver drops an announcement while it reads a pressed control. */
export function announceText(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Announces `text` on mount and on each change. iOS does not announce the role `alert`. */
export function useAnnouncement(text: string): void {
  useEffect(() => announceText(text), [text]);
}

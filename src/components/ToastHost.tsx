import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { colors, durationsMs, radii, sizes } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { announceText } from './announceText';
import { AppText } from './AppText';
import { Button } from './Button';
import { HEADER_BAR_HEIGHT } from './HeaderBar';
import { Icon } from './Icon';
import type { Toasts } from './toastStore';

const ACTION_VISIBLE_MS = 8000;

const toastKinds = {
  success: {
    icon: 'check-circle',
    color: colors.accent,
    haptic: 'success',
    visibleMs: 3000,
  },
  info: {
    icon: 'information',
    color: colors.text,
    haptic: 'selection',
    visibleMs: 4000,
  },
  error: {
    icon: 'alert-circle',
    color: colors.destructive,
    haptic: 'warning',
    visibleMs: 7000,
  },
} as const;

/** Shows the current toast below the header's buttons until a timeout or a tap. */
export function ToastHost({ toasts }: { toasts: Toasts }): ReactElement {
  const { haptics } = useServices();
  const { top } = useSafeAreaInsets();
  const toast = useStore(toasts.store, state => state.toast);

  useEffect(() => {
    if (toast === null) return;
    const { haptic, visibleMs } = toastKinds[toast.kind];
    haptics.triggerHaptic(haptic);
    announceText(toast.text);
    const timerId = setTimeout(
      toasts.dismissToast,
      toast.durationMs ?? (toast.action ? ACTION_VISIBLE_MS : visibleMs),
    );
    return () => clearTimeout(timerId);
  }, [haptics, toast, toasts]);

  return (
    <View style={[styles.host, { top: top + HEADER_BAR_HEIGHT }]}>
      {toast && (
        <Animated.View
          entering={FadeInUp.duration(durationsMs.transition)}
          exiting={FadeOutUp.duration(durationsMs.transition)}
          style={styles.toast}
        >
          <Pressable
            role="alert"
            onPress={toasts.dismissToast}
            style={styles.message}
          >
            <Icon
              name={toastKinds[toast.kind].icon}
              size={22}
              color={toastKinds[toast.kind].color}
            />
            <AppText
              variant="callout"
              maxFontSizeMultiplier={1.5}
              style={styles.text}
            >
              {toast.text}
            </AppText>
          </Pressable>
          {toast.action && (
            <Button
              isCompact
              label={toast.action.label}
              onPress={() => {
                toasts.dismissToast();
                toast.action?.onPress();
              }}
              variant="plain"
            />
          )}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    alignItems: 'center',
    left: 16,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: 16,
  },
  toast: {
    alignItems: 'center',
    backgroundColor: colors.separator,
    borderColor: colors.glassBorder,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.6)',
    flexDirection: 'row',
    gap: 10,
    minHeight: sizes.iconButton,
    paddingLeft: 14,
    paddingRight: 18,
    paddingVertical: 10,
  },
  message: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: 10,
  },
  text: { flexShrink: 1, fontWeight: '600' },
});

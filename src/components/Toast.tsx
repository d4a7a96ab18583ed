import {
  createContext,
  use,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { colors, durationsMs, radii, sizes } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { announceText } from './announceText';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';
import type { ToastMessage, Toasts } from './toastStore';

const ACTION_DURATION_MS = 8000;

const toastKinds = {
  success: {
    icon: 'check-circle',
    color: colors.accent,
    haptic: 'success',
    durationMs: 3000,
  },
  info: {
    icon: 'information',
    color: colors.text,
    haptic: 'selection',
    durationMs: 4000,
  },
  error: {
    icon: 'alert-circle',
    color: colors.destructive,
    haptic: 'warning',
    durationMs: 7000,
  },
} as const;

const ToastContext = createContext<
  (ToastMessage & Pick<Toasts, 'dismissToast'>) | null
>(null);

function getDurationMs({ action, durationMs, kind }: ToastMessage): number {
  return (
    durationMs ?? (action ? ACTION_DURATION_MS : toastKinds[kind].durationMs)
  );
}

/** Announces each toast and dismisses it after its duration. A `ToastSlot` draws it. */
export function ToastProvider({
  children,
  toasts: { dismissToast, store },
}: {
  children: ReactNode;
  toasts: Toasts;
}): ReactElement {
  const { haptics } = useServices();
  const toast = useStore(store, state => state.toast);

  useEffect(() => {
    if (toast === null) return;
    haptics.triggerHaptic(toastKinds[toast.kind].haptic);
    announceText(
      toast.action
        ? `${toast.text}. ${toast.action.label} is available.`
        : toast.text,
    );
    const timerId = setTimeout(dismissToast, getDurationMs(toast));
    return () => clearTimeout(timerId);
  }, [dismissToast, haptics, toast]);

  return (
    <ToastContext value={toast && { ...toast, dismissToast }}>
      {children}
    </ToastContext>
  );
}

/** Wraps a screen or a sheet, so that only the frontmost one draws the toast. */
export function ToastScope({
  children,
  isFrontmost,
}: {
  children: ReactNode;
  isFrontmost: boolean;
}): ReactElement {
  const toast = use(ToastContext);
  return (
    <ToastContext value={isFrontmost ? toast : null}>{children}</ToastContext>
  );
}

/**
 * Draws the current toast in the layout, above a floating panel. `Screen`,
 * `ListScreen` and every sheet include one.
 */
export function ToastSlot({
  onHeightChange,
}: {
  /** Receives 0 when no toast shows. */
  onHeightChange?: (height: number) => void;
}): ReactElement | null {
  const toast = use(ToastContext);
  useEffect(() => {
    if (toast === null) onHeightChange?.(0);
  }, [onHeightChange, toast]);
  if (toast === null) return null;
  const { action, dismissToast, kind, text } = toast;

  return (
    <Animated.View
      entering={FadeInDown.duration(durationsMs.transition)}
      onLayout={({ nativeEvent }) =>
        onHeightChange?.(nativeEvent.layout.height)
      }
      style={styles.toast}
    >
      <PressableSurface
        role="alert"
        meaning={text}
        onPress={dismissToast}
        pressedScale={1}
        style={styles.message}
      >
        <Icon
          name={toastKinds[kind].icon}
          size={22}
          color={toastKinds[kind].color}
        />
        <AppText
          variant="callout"
          maxFontSizeMultiplier={1.5}
          style={styles.text}
        >
          {text}
        </AppText>
      </PressableSurface>
      {action && (
        <Button
          isCompact
          label={action.label}
          meaning={text}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
          variant="plain"
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: colors.separator,
    borderColor: colors.glassBorder,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: '0 4px 20px rgba(0, 0, 0, 0.5)',
    flexDirection: 'row',
    maxWidth: '100%',
    paddingRight: 9,
  },
  message: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: 10,
    minHeight: sizes.iconButton,
    paddingLeft: 14,
    paddingRight: 9,
    paddingVertical: 10,
  },
  text: { flexShrink: 1, fontWeight: '600' },
});

import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import {
  applyOpacity,
  colors,
  durationsMs,
  radii,
  spacing,
} from '../constants/theme';
import { AppText } from './AppText';
import { DeferredMount } from './DeferredMount';
import { FloatingPanel, usePanelBottomInset } from './FloatingPanel';
import type { SheetContent } from './overlayContext';
import { ToastSlot } from './Toast';
import { useIsLargeText } from './useIsLargeText';
import { useTapFilter } from './useTapFilter';

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;
const LIST_HEIGHT_SHARE = 0.72;
/** Content that overflows fades out in the gap above the footer. */
const FOOTER_GAP = 20;
const fadeColors = [applyOpacity(colors.card, 0), colors.card] as const;
const timing = {
  duration: durationsMs.transition,
  easing: Easing.out(Easing.cubic),
};

export function SheetView({
  children,
  footer,
  hasList = false,
  isOpen,
  message,
  onClose,
  title,
}: SheetContent & { isOpen: boolean }): ReactElement {
  const frameHeight = useSafeAreaFrame().height;
  const listHeight = frameHeight * (useIsLargeText() ? 1 : LIST_HEIGHT_SHARE);
  const marginTop = useSafeAreaInsets().top + spacing.cardInset;
  const marginBottom = usePanelBottomInset();
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const acceptBackdropTap = useTapFilter();
  const headerRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    openProgress.set(withTiming(isOpen ? 1 : 0, timing));
  }, [isOpen, openProgress]);

  // Once the sheet is on the screen, VoiceOver can focus its title, and the
  // scroll indicator shows whether the content continues below the footer.
  useEffect(() => {
    if (!isOpen) return;
    const timerId = setTimeout(() => {
      scrollViewRef.current?.flashScrollIndicators();
      if (headerRef.current === null) return;
      AccessibilityInfo.sendAccessibilityEvent(headerRef.current, 'focus');
    }, durationsMs.transition);
    return () => clearTimeout(timerId);
  }, [isOpen]);

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: openProgress.get(),
  }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (1 - openProgress.get()) * frameHeight + dragOffset.get() },
    ],
  }));
  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragOffset.set(withTiming(0, timing));
    });

  const messageElement = message !== undefined && (
    <AppText
      variant="callout"
      color={colors.secondaryTextOnTint}
      // Above a list the message does not scroll, so it must leave room for the rows.
      maxFontSizeMultiplier={hasList ? 1.3 : 2}
      style={styles.text}
    >
      {message}
    </AppText>
  );

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-hidden={!isOpen}
      aria-modal={isOpen}
      accessibilityViewIsModal={isOpen}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={event => acceptBackdropTap(event) && onClose()}
          style={styles.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View
          style={[styles.position, { marginBottom, marginTop }, slideStyle]}
        >
          <ToastSlot />
          <FloatingPanel
            style={[styles.panel, hasList && { height: listHeight }]}
          >
            <GestureDetector gesture={dragGesture}>
              <View
                ref={headerRef}
                accessible
                role="heading"
                style={styles.header}
              >
                <View style={styles.handle} />
                <AppText variant="title" numberOfLines={4} style={styles.text}>
                  {title}
                </AppText>
              </View>
            </GestureDetector>
            {hasList ? (
              <View style={styles.fill}>
                {messageElement}
                <DeferredMount>{children}</DeferredMount>
              </View>
            ) : (
              <View style={styles.scrollArea}>
                <ScrollView
                  ref={scrollViewRef}
                  alwaysBounceVertical={false}
                  contentContainerStyle={styles.content}
                  indicatorStyle="white"
                  keyboardShouldPersistTaps="handled"
                >
                  {messageElement}
                  {children}
                </ScrollView>
                <LinearGradient
                  colors={fadeColors}
                  locations={[0, 0.65]}
                  style={styles.fade}
                />
              </View>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </FloatingPanel>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  position: {
    flexShrink: 1,
    gap: spacing.cardGap,
    pointerEvents: 'box-none',
    marginHorizontal: spacing.cardInset,
  },
  panel: {
    borderRadius: radii.controlPanel,
    flexShrink: 1,
    gap: 0,
    overflow: 'hidden',
    padding: 16,
    paddingTop: 0,
  },
  header: { gap: 12, paddingBottom: 6, paddingTop: 8 },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.disabledText,
    borderRadius: radii.full,
    height: 5,
    width: 36,
  },
  text: { paddingHorizontal: 7 },
  scrollArea: { flexShrink: 1, marginBottom: -FOOTER_GAP },
  content: { gap: 16, paddingBottom: FOOTER_GAP },
  fade: {
    bottom: 0,
    height: FOOTER_GAP,
    left: 0,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
  },
  footer: { gap: 8, paddingTop: FOOTER_GAP },
});

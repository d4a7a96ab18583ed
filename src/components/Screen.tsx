import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';

import { spacing } from '../constants/theme';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface ScreenProps extends ScreenFrameProps {
  children?: ReactNode;
  /** For a sortable list that scrolls the screen during a drag. */
  scrollRef?: AnimatedRef<Animated.ScrollView>;
}

/** A scrolling screen. Its children get the card inset and the card gap. */
export function Screen({
  children,
  scrollRef,
  ...frameProps
}: ScreenProps): ReactElement {
  return (
    <ScreenFrame
      {...frameProps}
      renderScrollView={({ scrollProps, contentInsets, titleElement }) => (
        <Animated.ScrollView
          ref={scrollRef}
          contentContainerStyle={[styles.content, contentInsets]}
          {...scrollProps}
        >
          {titleElement}
          {children}
        </Animated.ScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.cardGap, paddingTop: 4 },
});

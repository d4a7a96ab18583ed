import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedRef,
  type AnimatedRef,
} from 'react-native-reanimated';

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
  const ownRef = useAnimatedRef<Animated.ScrollView>();
  const ref = scrollRef ?? ownRef;
  return (
    <ScreenFrame
      {...frameProps}
      scrollToOffset={y => ref.current?.scrollTo({ y })}
      renderScrollView={({ scrollProps, contentInsets, titleElement }) => (
        <Animated.ScrollView
          ref={ref}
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

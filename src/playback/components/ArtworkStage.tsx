import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { Artwork } from '../../components/Artwork';
import { useIsLargeText } from '../../components/useIsLargeText';
import { colors, durationsMs } from '../../constants/theme';
import type { RunView } from '../hooks/useRunView';

const RESTING_SCALE = 0.92;
const RADIUS = 24;
const MIN_SIZE = 96;

/** The cover, as large as the remaining space allows. It shrinks while silent. */
export function ArtworkStage({ run }: { run: RunView }): ReactElement {
  const [size, setSize] = useState(0);
  const isLargeText = useIsLargeText();
  const scale = run.status === 'playing' ? 1 : RESTING_SCALE;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: withTiming(scale, { duration: durationsMs.transition }) },
    ],
  }));

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.round(Math.min(layout.width, layout.height)))
      }
      // With large text the song's title needs the space more than its cover does.
      style={[styles.stage, !isLargeText && { minHeight: MIN_SIZE }]}
    >
      {size >= MIN_SIZE && (
        <Animated.View style={[styles.cover, scaleStyle]}>
          <Artwork radius={RADIUS} size={size} track={run.track} />
          {run.status === 'preparing' && (
            <View style={styles.spinner}>
              <ActivityIndicator aria-hidden color={colors.text} size="large" />
            </View>
          )}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
  },
  // Out of the flow, so that the cover's size never feeds back into the stage's.
  cover: {
    borderRadius: RADIUS,
    boxShadow: '0 16px 40px rgba(0, 0, 0, 0.5)',
    position: 'absolute',
  },
  spinner: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.backdrop,
    borderRadius: RADIUS,
    justifyContent: 'center',
  },
});

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useIsShortScreen } from '../../components/useIsShortScreen';
import { radii } from '../../constants/theme';
import { BlockCard } from './BlockCard';

const ENTRANCE_STAGGER_MS = 110;

const samples = [
  {
    block: {
      name: 'Warm-up',
      effort: 'easy',
      endRule: 'songCount',
      endValue: 2,
    },
    coverColors: ['#2B1055', '#FF5E62'],
    discColor: '#FFC371',
    offset: -14,
  },
  {
    block: {
      name: 'Tempo',
      effort: 'steady',
      endRule: 'duration',
      endValue: 1200,
      isExact: false,
      intervalTimer: null,
    },
    coverColors: ['#053B36', '#0FA08F'],
    discColor: '#D4FC79',
    offset: 14,
  },
  {
    block: {
      name: 'Hill finish',
      effort: 'max',
      endRule: 'finishSignal',
      endValue: null,
    },
    coverColors: ['#7B2FF7', '#1B0B3B'],
    discColor: '#FF5FA2',
    offset: 0,
  },
] as const;

/** An illustration. Its covers are drawn, since the library is not accessible yet. */
export function SampleBlocks(): ReactElement {
  // On a short screen, two cards leave room for the text below them.
  const visibleSamples = useIsShortScreen() ? samples.slice(0, 2) : samples;
  return (
    <View aria-hidden style={styles.stack}>
      {visibleSamples.map(
        ({ block, coverColors, discColor, offset }, index) => (
          <Animated.View
            key={block.name}
            entering={FadeInDown.delay(index * ENTRANCE_STAGGER_MS)}
          >
            <BlockCard
              block={block}
              style={{
                transform: [{ translateX: offset }, { rotate: '-4deg' }],
              }}
              trailing={
                <LinearGradient colors={coverColors} style={styles.cover}>
                  <View style={[styles.disc, { backgroundColor: discColor }]} />
                </LinearGradient>
              }
            />
          </Animated.View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    flexGrow: 1,
    gap: 10,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 18,
  },
  cover: {
    alignItems: 'center',
    borderRadius: 12,
    height: 48,
    justifyContent: 'flex-end',
    paddingBottom: 9,
    width: 48,
  },
  disc: { borderRadius: radii.full, height: 20, width: 20 },
});

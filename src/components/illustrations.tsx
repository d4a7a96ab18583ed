import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { efforts } from '../constants/efforts';
import { applyOpacity, colors, radii } from '../constants/theme';
import { EffortProfile } from './EffortProfile';
import { Icon } from './Icon';
import type { EffortSegment } from './profileBars';

const { easy, steady, hard, max } = efforts;

const sampleSegments: EffortSegment[] = [
  { effort: 'easy', durationSec: 300, intervalTimer: null },
  { effort: 'steady', durationSec: 240, intervalTimer: null },
  {
    effort: 'hard',
    durationSec: 720,
    intervalTimer: { workSec: 120, restSec: 120 },
  },
  { effort: 'max', durationSec: 150, intervalTimer: null },
  { effort: 'easy', durationSec: 300, intervalTimer: null },
];

const sampleWeek = [steady, null, hard, easy, null, max, steady];

function TextLines({ width }: { width: DimensionValue }): ReactElement {
  return (
    <View style={styles.lines}>
      <View style={[styles.line, { width }]} />
      <View style={[styles.line, styles.secondLine]} />
    </View>
  );
}

function Cover({ color, size }: { color: string; size: number }): ReactElement {
  return (
    <LinearGradient
      colors={[color, applyOpacity(color, 0.25)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[
        styles.cover,
        { borderRadius: size * 0.21, height: size, width: size },
      ]}
    >
      <Icon name="music-note" size={size * 0.5} />
    </LinearGradient>
  );
}

function ProfileIllustration(): ReactElement {
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Cover color={max.color} size={30} />
        <TextLines width="60%" />
      </View>
      <EffortProfile height={44} segments={sampleSegments} />
    </View>
  );
}

function BlocksIllustration(): ReactElement {
  return (
    <View style={styles.stack}>
      {[easy, hard, steady].map(({ card, color }) => (
        <View
          key={color}
          style={[styles.row, styles.block, { backgroundColor: card }]}
        >
          <Icon name="timer-outline" size={20} color={color} />
          <TextLines width="55%" />
        </View>
      ))}
    </View>
  );
}

function CoversIllustration(): ReactElement {
  return (
    <View style={styles.fan}>
      <View style={styles.leftCover}>
        <Cover color={easy.color} size={88} />
      </View>
      <View style={styles.rightCover}>
        <Cover color={hard.color} size={88} />
      </View>
      <View>
        <Cover color={max.color} size={112} />
      </View>
    </View>
  );
}

function TracksIllustration(): ReactElement {
  return (
    <View style={styles.card}>
      {[easy, max, hard].map(({ color }, index) => (
        <View key={color} style={styles.row}>
          <Cover color={color} size={28} />
          <TextLines width={index === 1 ? '85%' : '60%'} />
        </View>
      ))}
    </View>
  );
}

function WeekIllustration(): ReactElement {
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <TextLines width="45%" />
      </View>
      <View style={styles.week}>
        {sampleWeek.map((effort, dayIndex) => (
          <View
            key={dayIndex}
            style={[
              styles.day,
              effort && {
                backgroundColor: effort.color,
                height: `${100 * effort.barHeight}%`,
              },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

function EventsIllustration(): ReactElement {
  return (
    <View style={styles.card}>
      <View style={styles.timeline} />
      {[steady, easy, hard].map(({ color }, index) => (
        <View key={color} style={styles.row}>
          <View style={[styles.dot, { backgroundColor: color }]} />
          <TextLines width={index === 1 ? '55%' : '80%'} />
        </View>
      ))}
    </View>
  );
}

function BackupsIllustration(): ReactElement {
  return (
    <View style={styles.fill}>
      <View style={[styles.copy, styles.oldestCopy]} />
      <View style={styles.copy} />
      <View style={styles.card}>
        <View style={styles.row}>
          <Icon name="cloud-outline" size={26} color={easy.color} />
          <TextLines width="60%" />
        </View>
        <EffortProfile height={32} segments={sampleSegments} />
      </View>
    </View>
  );
}

/** Miniatures of the content that a screen would hold. Each fills its parent. */
export const illustrations = {
  backups: BackupsIllustration,
  blocks: BlocksIllustration,
  covers: CoversIllustration,
  events: EventsIllustration,
  profile: ProfileIllustration,
  tracks: TracksIllustration,
  week: WeekIllustration,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: {
    backgroundColor: colors.card,
    borderColor: colors.separator,
    borderCurve: 'continuous',
    borderRadius: radii.card,
    borderWidth: 1,
    flex: 1,
    justifyContent: 'space-between',
    padding: 15,
  },
  row: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  lines: { flex: 1, gap: 5 },
  line: {
    backgroundColor: applyOpacity(colors.text, 0.3),
    borderRadius: radii.full,
    height: 7,
  },
  secondLine: { backgroundColor: colors.glassBorder, height: 5, width: '35%' },
  cover: {
    alignItems: 'center',
    backgroundColor: colors.background,
    justifyContent: 'center',
  },
  stack: { flex: 1, gap: 5 },
  block: { borderRadius: 16, flex: 1, paddingHorizontal: 12 },
  fan: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  leftCover: {
    left: 8,
    position: 'absolute',
    transform: [{ rotate: '-10deg' }],
  },
  rightCover: {
    position: 'absolute',
    right: 8,
    transform: [{ rotate: '10deg' }],
  },
  week: { alignItems: 'flex-end', flexDirection: 'row', gap: 8, height: 70 },
  day: { backgroundColor: colors.control, borderRadius: 6, flex: 1, height: 6 },
  timeline: {
    backgroundColor: colors.control,
    bottom: 24,
    left: 20,
    position: 'absolute',
    top: 24,
    width: 2,
  },
  dot: { borderRadius: radii.full, height: 12, width: 12 },
  copy: {
    backgroundColor: colors.separator,
    borderTopLeftRadius: 12,
    borderTopRightRadius: 12,
    height: 9,
    marginHorizontal: 24,
  },
  oldestCopy: { backgroundColor: colors.card, marginHorizontal: 40 },
});

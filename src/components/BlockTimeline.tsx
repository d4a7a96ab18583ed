import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { endRules } from '../constants/endRules';
import { applyOpacity, radii } from '../constants/theme';
import { ProgressBar } from './ProgressBar';

const UPCOMING_OPACITY = 0.3;
/** No segment is narrower than this share of the average segment. */
const MIN_RELATIVE_WIDTH = 0.35;
const DENSE_SEGMENT_COUNT = 16;

interface TimelineSegment {
  durationSec: number;
  endRule: keyof typeof endRules;
}

interface BlockTimelineProps {
  segments: readonly TimelineSegment[];
  height?: number;
  /** Fills the active block to `fraction`, and dims the blocks after it. */
  progress?: { blockIndex: number; fraction: number };
}

/** One segment per block, sized by time and colored by ending. Decorative. */
export function BlockTimeline({
  segments,
  height = 8,
  progress,
}: BlockTimelineProps): ReactElement {
  const averageSec =
    segments.reduce((sum, { durationSec }) => sum + durationSec, 0) /
    segments.length;
  const isDense = segments.length > DENSE_SEGMENT_COUNT;
  const gap = isDense ? 1.5 : 3;
  const borderRadius = isDense ? 2 : radii.full;

  return (
    <View aria-hidden style={[styles.timeline, { gap, height }]}>
      {segments.map(({ durationSec, endRule }, index) => {
        const { color } = endRules[endRule];
        const dimmedColor = applyOpacity(color, UPCOMING_OPACITY);
        const flex =
          averageSec > 0
            ? Math.max(durationSec / averageSec, MIN_RELATIVE_WIDTH)
            : 1;
        if (index === progress?.blockIndex) {
          return (
            <View key={index} style={{ flex }}>
              <ProgressBar
                color={color}
                fraction={progress.fraction}
                height={height}
                trackColor={dimmedColor}
              />
            </View>
          );
        }
        const isUpcoming = progress && index > progress.blockIndex;
        const backgroundColor = isUpcoming ? dimmedColor : color;
        return (
          <View key={index} style={{ backgroundColor, borderRadius, flex }} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row' },
});

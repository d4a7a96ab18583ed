import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { efforts } from '../constants/efforts';
import {
  getProgressWidth,
  layOutSegments,
  listBars,
  type EffortSegment,
  type ProfileBar,
} from './profileBars';

const UPCOMING_OPACITY = 0.35;
const MAX_GAP = 2;
/** Narrower bars touch, because a gap would only darken their colors. */
const MIN_SEPARATED_WIDTH = 2.5;
const MAX_RADIUS = 5;

interface EffortProfileProps {
  segments: readonly EffortSegment[];
  height?: number;
  /** Dims the profile after `fraction` of the segment at `blockIndex`. */
  progress?: { blockIndex: number; fraction: number };
}

/** The SVG path of a rounded rectangle that stands on the baseline. */
function createBarPath(bar: ProfileBar, profileHeight: number): string {
  const gap =
    bar.width < MIN_SEPARATED_WIDTH ? 0 : Math.min(MAX_GAP, bar.width / 4);
  const width = bar.width - gap;
  const height = profileHeight * efforts[bar.effort].barHeight;
  const radius = Math.min(MAX_RADIUS, width / 2, height / 2);
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${bar.left + gap / 2 + radius} ${profileHeight - height}`,
    `h${innerWidth} ${arc} ${radius} ${radius}`,
    `v${innerHeight} ${arc} ${-radius} ${radius}`,
    `h${-innerWidth} ${arc} ${-radius} ${-radius}`,
    `v${-innerHeight} ${arc} ${radius} ${-radius}z`,
  ].join('');
}

/** One bar per block, round and interval, as wide as its time and as high as its effort. Decorative. */
export function EffortProfile({
  segments,
  height = 24,
  progress,
}: EffortProfileProps): ReactElement {
  const [width, setWidth] = useState(0);
  const spans = useMemo(
    () => layOutSegments(segments, width),
    [segments, width],
  );
  // One path per effort keeps a profile of 200 bars to four native views.
  const drawing = useMemo(() => {
    const bars = spans.flatMap(listBars);
    return (
      <Svg height={height} width={width}>
        {[...new Set(bars.map(bar => bar.effort))].map(effort => (
          <Path
            d={bars
              .filter(bar => bar.effort === effort)
              .map(bar => createBarPath(bar, height))
              .join('')}
            fill={efforts[effort].color}
            key={effort}
          />
        ))}
      </Svg>
    );
  }, [height, spans, width]);
  const currentSpan = progress && spans[progress.blockIndex];

  return (
    <View
      aria-hidden
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <View style={[styles.layer, currentSpan && styles.upcoming]}>
          {drawing}
        </View>
      )}
      {width > 0 && currentSpan && (
        <View
          style={[
            styles.layer,
            { width: getProgressWidth(currentSpan, progress.fraction) },
          ]}
        >
          <View style={styles.layer}>{drawing}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { height: '100%', overflow: 'hidden', position: 'absolute' },
  upcoming: { opacity: UPCOMING_OPACITY },
});

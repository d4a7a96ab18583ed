import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Artwork } from '../../components/Artwork';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { useIsLargeText } from '../../components/useIsLargeText';
import { applyOpacity, colors } from '../../constants/theme';
import { formatClock } from '../../formatting/formatClock';
import { getTrackArtist, getTrackTitle } from '../../library/models/track';
import { useRunProgress } from '../hooks/useRunProgress';
import type { RunView } from '../hooks/useRunView';
import { CurrentTrackMenuButton } from './CurrentTrackMenuButton';
import { UpNextButton } from './UpNextButton';

const PADDING = 13;
const SMALL_COVER_SIZE = 48;
/** The card shows less as its height falls below each of these. */
const heights = { max: 178, withLargeCover: 142, withProgress: 104, min: 64 };

function TrackProgress(): ReactElement | null {
  const progress = useRunProgress();
  if (progress === null) return null;
  const { positionSec, endSec } = progress;
  const position = formatClock(positionSec);
  const remaining = formatClock(endSec - Math.floor(positionSec));
  const timeProps = {
    isTabular: true,
    maxFontSizeMultiplier: 1.3,
    variant: 'caption',
  } as const;
  return (
    <View
      accessible
      aria-label={`Song at ${position}, ${remaining} left`}
      style={styles.progress}
    >
      <ProgressBar
        color={colors.text}
        fraction={endSec > 0 ? positionSec / endSec : 0}
      />
      <View style={styles.times}>
        <AppText {...timeProps}>{position}</AppText>
        <AppText {...timeProps}>{`−${remaining}`}</AppText>
      </View>
    </View>
  );
}

function Cover({ run, size }: { run: RunView; size: number }): ReactElement {
  const radius = Math.round(6 + size / 10);
  return (
    <View>
      <Artwork radius={radius} size={size} track={run.track} />
      {run.status === 'preparing' && (
        <View style={[styles.spinner, { borderRadius: radius }]}>
          <ActivityIndicator aria-hidden color={colors.text} />
        </View>
      )}
    </View>
  );
}

/** The current track. The card takes the height that the screen has left, and its cover shrinks first. */
export function TrackCard({ run }: { run: RunView }): ReactElement {
  const [height, setHeight] = useState(heights.max);
  const isLargeText = useIsLargeText();
  const hasLargeCover = !isLargeText && height >= heights.withLargeCover;
  const textProps = { maxFontSizeMultiplier: 1.3, numberOfLines: 1 };
  const progress = height >= heights.withProgress && <TrackProgress />;

  // Both layouts are one tree, so that a change of height closes no sheet of the buttons.
  return (
    <Card
      color={applyOpacity(colors.text, 0.08)}
      onLayout={event => setHeight(Math.round(event.nativeEvent.layout.height))}
      style={styles.card}
    >
      <View style={styles.content}>
        <View style={styles.row}>
          {!isLargeText && (
            <Cover
              run={run}
              size={hasLargeCover ? height - 2 * PADDING : SMALL_COVER_SIZE}
            />
          )}
          <View
            style={hasLargeCover ? styles.buttonsAbove : styles.buttonsBeside}
          >
            <View style={styles.details}>
              <View accessible>
                <AppText
                  {...textProps}
                  variant={hasLargeCover ? 'section' : 'headline'}
                >
                  {getTrackTitle(run.track)}
                </AppText>
                <AppText
                  {...textProps}
                  variant="callout"
                  color={colors.secondaryTextOnTint}
                >
                  {getTrackArtist(run.track)}
                </AppText>
              </View>
              {hasLargeCover && progress}
            </View>
            <View style={styles.buttons}>
              <CurrentTrackMenuButton run={run} />
              <UpNextButton run={run} />
            </View>
          </View>
        </View>
        {!hasLargeCover && progress}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The card reaches its full height before its siblings grow.
  card: {
    flexGrow: 1000,
    maxHeight: heights.max,
    minHeight: heights.min,
    padding: 0,
  },
  // Out of the flow, so that the content's size never feeds back into the card's.
  content: {
    ...StyleSheet.absoluteFill,
    gap: 8,
    justifyContent: 'center',
    paddingHorizontal: PADDING,
  },
  row: { flexDirection: 'row', gap: PADDING },
  buttonsAbove: { flex: 1, flexDirection: 'column-reverse' },
  buttonsBeside: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 6,
  },
  details: { flex: 1, gap: 8, justifyContent: 'flex-end' },
  buttons: { flexDirection: 'row', gap: 6, justifyContent: 'flex-end' },
  spinner: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.backdrop,
    justifyContent: 'center',
  },
  progress: { gap: 4 },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});

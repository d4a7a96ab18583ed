import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Artwork } from '../../components/Artwork';
import { FloatingPanel } from '../../components/FloatingPanel';
import { Icon } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import { ProgressBar } from '../../components/ProgressBar';
import { useIsLargeText } from '../../components/useIsLargeText';
import { efforts } from '../../constants/efforts';
import { colors, radii, sizes } from '../../constants/theme';
import { getTrackTitle } from '../../library/models/track';
import { useRunProgress } from '../hooks/useRunProgress';
import { useRunView, type RunView } from '../hooks/useRunView';
import { getPauseNotice } from './pauseNotices';
import { formatBlockProgress, getCurrentEffort } from './runLabels';
import { useOpenStopSheet } from './stop/StopSheetHost';
import { PlayPauseButton, TrackButton } from './TransportButtons';

const ARTWORK_SIZE = 48;
const lineProps = { maxFontSizeMultiplier: 1.3, numberOfLines: 1 };

function BlockProgress({ run }: { run: RunView }): ReactElement | null {
  const progress = useRunProgress();
  if (progress === null) return null;
  const { color } = efforts[getCurrentEffort(run.block, progress)];
  const { name, round } = run.block;
  const textProps = { ...lineProps, color, variant: 'secondary' } as const;
  // Two texts, so that a long block name is truncated and the progress is not.
  return (
    <View style={styles.blockProgress}>
      <View style={styles.blockLine}>
        <AppText {...textProps} style={styles.blockName}>
          {round ? `${name} ${round.number}/${round.count}` : name}
        </AppText>
        <AppText {...textProps} isTabular style={styles.blockSummary}>
          {`· ${formatBlockProgress(run.block, progress).summary}`}
        </AppText>
      </View>
      <ProgressBar color={color} fraction={progress.blockFraction} height={3} />
    </View>
  );
}

function WarningLine({ text }: { text: string }): ReactElement {
  return (
    <AppText
      variant="secondary"
      color={colors.warning}
      maxFontSizeMultiplier={1.3}
      style={styles.blockName}
    >
      {text}
    </AppText>
  );
}

/** Names no block or track, because the run's position is unknown. */
function StopQuestion({ run }: { run: RunView }): ReactElement {
  const openStopSheet = useOpenStopSheet();
  const { sessionName } = run.plan;
  return (
    <PressableSurface
      aria-label={`${sessionName}: Where did you stop?`}
      onPress={openStopSheet}
      style={styles.summary}
    >
      <View style={styles.badge}>
        <Icon name="help" color={colors.warning} />
      </View>
      <View style={styles.lines}>
        <AppText {...lineProps} variant="label">
          {sessionName}
        </AppText>
        <WarningLine text="Where did you stop?" />
      </View>
      <Icon name="chevron-up" size={28} color={colors.secondaryText} />
    </PressableSurface>
  );
}

function PlayerSummary({ run }: { run: RunView }): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const title = getTrackTitle(run.track);
  const notice = getPauseNotice(run);
  return (
    <PressableSurface
      aria-label={`Now Playing: ${title}, ${run.block.name}`}
      accessibilityHint={notice?.title}
      onPress={() => navigation.navigate('NowPlaying')}
      style={styles.summary}
    >
      {!isLargeText && (
        <Artwork
          radius={ARTWORK_SIZE / 2}
          size={ARTWORK_SIZE}
          track={run.track}
        />
      )}
      <View style={[styles.lines, isLargeText && styles.withoutArtwork]}>
        <AppText {...lineProps} variant="label">
          {title}
        </AppText>
        {notice ? (
          <WarningLine text={notice.title} />
        ) : (
          <BlockProgress run={run} />
        )}
      </View>
    </PressableSurface>
  );
}

/** Renders nothing without an active run. */
export function MiniPlayer(): ReactElement | null {
  const run = useRunView();
  if (!run?.isActive) return null;

  return (
    <FloatingPanel style={styles.panel}>
      {run.pauseReason === 'unknownStop' ? (
        <StopQuestion run={run} />
      ) : (
        <>
          <PlayerSummary run={run} />
          <PlayPauseButton run={run} size={sizes.iconButton} />
          <TrackButton action="skip" run={run} size={sizes.iconButton} />
        </>
      )}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', flexDirection: 'row', gap: 8, padding: 10 },
  summary: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 11 },
  badge: {
    alignItems: 'center',
    backgroundColor: colors.warningCard,
    borderRadius: radii.full,
    height: ARTWORK_SIZE,
    justifyContent: 'center',
    width: ARTWORK_SIZE,
  },
  lines: { flex: 1, gap: 1 },
  withoutArtwork: { paddingLeft: 14 },
  blockProgress: { gap: 4 },
  blockLine: { flexDirection: 'row', gap: 4 },
  blockName: { flexShrink: 1, fontWeight: '600' },
  blockSummary: { flexShrink: 0, fontWeight: '600' },
});

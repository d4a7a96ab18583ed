import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BackButton } from '../components/BackButton';
import { HeaderBar } from '../components/HeaderBar';
import { ToastSlot } from '../components/Toast';
import { colors, spacing } from '../constants/theme';
import type { ScreenProps } from '../contexts/routes';
import { BlockAlertsOffer } from '../cues/components/BlockAlertsOffer';
import { useNowPlayingVisibility } from '../cues/hooks/useNowPlayingVisibility';
import { BlockStatus } from '../playback/components/BlockStatus';
import { ControlPanel } from '../playback/components/ControlPanel';
import { EffortBackdrop } from '../playback/components/EffortBackdrop';
import { EndRunButton } from '../playback/components/EndRunButton';
import { getPauseNotice } from '../playback/components/pauseNotices';
import { RunFailure } from '../playback/components/RunFailure';
import { RunNotice } from '../playback/components/RunNotice';
import { SessionProgress } from '../playback/components/SessionProgress';
import { UnknownStop } from '../playback/components/stop/UnknownStop';
import { TrackCard } from '../playback/components/TrackCard';
import { useRunView } from '../playback/hooks/useRunView';
import { createSummaryAction } from './runNavigationActions';

export function NowPlayingScreen({
  navigation,
}: ScreenProps<'NowPlaying'>): ReactElement | null {
  useNowPlayingVisibility();
  const run = useRunView();
  if (run === null) return null;
  const { sessionName, replayOfRunId } = run.plan;
  const title =
    replayOfRunId === null ? sessionName : `${sessionName} · Replay`;

  if (run.failureReason !== null) {
    return (
      <RunFailure
        isReplay={replayOfRunId !== null}
        onViewSummary={() => navigation.dispatch(createSummaryAction(run.id))}
        reason={run.failureReason}
        title={title}
      />
    );
  }
  if (run.pauseReason === 'unknownStop') return <UnknownStop title={title} />;
  const notice = getPauseNotice(run);

  return (
    <View style={styles.screen}>
      <EffortBackdrop run={run} />
      <HeaderBar
        leading={<BackButton icon="chevron-down" label="Minimize" />}
        title={title}
        trailing={<EndRunButton run={run} />}
      />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        indicatorStyle="white"
      >
        <SessionProgress run={run} />
        {notice && <RunNotice {...notice} />}
        <BlockStatus run={run} />
        <TrackCard run={run} />
      </ScrollView>
      {/* The toast takes its height from the track card, and so covers nothing. */}
      <View style={styles.footer}>
        <ToastSlot />
        <ControlPanel run={run} />
      </View>
      <BlockAlertsOffer />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background, flex: 1 },
  content: {
    flexGrow: 1,
    gap: 8,
    paddingHorizontal: spacing.cardInset,
    paddingTop: 4,
  },
  footer: {
    gap: 8,
    paddingHorizontal: spacing.cardInset,
    paddingTop: spacing.cardGap,
  },
});

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BackButton } from '../components/BackButton';
import { HeaderBar } from '../components/HeaderBar';
import { ToastSlot } from '../components/Toast';
import { endRules } from '../constants/endRules';
import { colors, spacing } from '../constants/theme';
import type { ScreenProps } from '../contexts/routes';
import { BlockAlertsOffer } from '../cues/components/BlockAlertsOffer';
import { useNowPlayingVisibility } from '../cues/hooks/useNowPlayingVisibility';
import { createSummaryAction } from './runNavigationActions';
import { ArtworkStage } from '../playback/components/ArtworkStage';
import { BlockBackdrop } from '../playback/components/BlockBackdrop';
import { BlockStatus } from '../playback/components/BlockStatus';
import { ControlPanel } from '../playback/components/ControlPanel';
import { EndRunButton } from '../playback/components/EndRunButton';
import { RunFailure } from '../playback/components/RunFailure';
import { RunNotice } from '../playback/components/RunNotice';
import { SongStatus } from '../playback/components/SongStatus';
import { useRunView } from '../playback/hooks/useRunView';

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

  return (
    <View style={styles.screen}>
      <BlockBackdrop color={endRules[run.block.endRule].color} />
      <HeaderBar
        leading={<BackButton icon="chevron-down" label="Minimize" />}
        title={title}
        trailing={run.isActive && <EndRunButton />}
      />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        indicatorStyle="white"
      >
        <BlockStatus run={run} />
        {run.pauseReason === null ? (
          <ArtworkStage run={run} />
        ) : (
          <RunNotice reason={run.pauseReason} />
        )}
        <SongStatus run={run} />
      </ScrollView>
      <View style={styles.toast}>
        <ToastSlot />
      </View>
      <ControlPanel run={run} />
      <BlockAlertsOffer />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background, flex: 1 },
  toast: { bottom: spacing.cardGap, paddingHorizontal: spacing.cardInset },
  content: {
    flexGrow: 1,
    gap: 14,
    paddingBottom: 14,
    paddingHorizontal: spacing.textInset,
    paddingTop: 5,
  },
});

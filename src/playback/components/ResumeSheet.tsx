import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { efforts } from '../../constants/efforts';
import { colors } from '../../constants/theme';
import { useAppModules } from '../../contexts/AppModulesContext';
import { TrackRow } from '../../library/components/TrackRow';
import { useEndRun } from '../hooks/useEndRun';
import { useRunProgress } from '../hooks/useRunProgress';
import { useRunView, type RunView } from '../hooks/useRunView';
import { formatBlockPosition, formatBlockProgress } from './runLabels';
import { RunProfile } from './RunProfile';

function ResumePoint({ run }: { run: RunView }): ReactElement | null {
  const progress = useRunProgress();
  if (progress === null) return null;
  return (
    <Card color={colors.background} style={styles.card}>
      <RunProfile blockFraction={progress.blockFraction} run={run} />
      <View>
        <AppText variant="secondary" maxFontSizeMultiplier={1.3}>
          {formatBlockPosition(run.plan, run.blockIndex)}
        </AppText>
        <AppText variant="section" maxFontSizeMultiplier={1.3}>
          {run.block.name}
        </AppText>
        <AppText
          variant="number"
          color={efforts[run.block.effort].color}
          isTabular
          maxFontSizeMultiplier={1.1}
        >
          {formatBlockProgress(run.block, progress).summary}
        </AppText>
      </View>
      <TrackRow track={run.track} />
    </Card>
  );
}

function ResumeOffer({ run }: { run: RunView }): ReactElement {
  const { playback } = useAppModules();
  const navigation = useNavigation();
  const endRun = useEndRun(run);
  const [isOpen, setIsOpen] = useState(true);

  function resumeRun(): void {
    setIsOpen(false);
    navigation.navigate('NowPlaying');
    void playback.sendCommand({ action: 'play' });
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Resume your session?"
      message={`Splitbeat closed during “${run.plan.sessionName}”.`}
      onClose={() => setIsOpen(false)}
      footer={
        <View style={styles.buttons}>
          <Button
            label="End session"
            onPress={endRun}
            style={styles.button}
            variant="secondary"
          />
          <Button
            icon="play"
            label="Resume"
            onPress={resumeRun}
            style={styles.button}
          />
        </View>
      }
    >
      <ResumePoint run={run} />
    </Sheet>
  );
}

/** Offers to resume or end a run that the termination of the app interrupted. */
export function ResumeSheet(): ReactElement | null {
  const run = useRunView();
  return run?.pauseReason === 'terminated' ? <ResumeOffer run={run} /> : null;
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingBottom: 12 },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1, paddingHorizontal: 8 },
});

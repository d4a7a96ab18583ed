import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useAppModules } from '../../../contexts/AppModulesContext';
import { formatClock } from '../../../formatting/formatClock';
import { formatDuration } from '../../../formatting/formatDuration';
import { createRunView, type RunView } from '../../hooks/useRunView';
import { getPlanBlock } from '../../models/planning/runPlan';
import { getRunProgress, type RunProgress } from '../../models/runProgress';
import type { RunState, StopChoice } from '../../models/runState';
import {
  applyStopChoice,
  getDefaultStopChoice,
} from '../../models/unobservedStop';
import { formatBlockName } from '../runLabels';
import { RunProfile } from '../RunProfile';
import { BlockChoiceSheet } from './BlockChoiceSheet';
import { ChoiceRow } from './ChoiceRow';

interface StopPreview {
  progress: RunProgress;
  view: RunView;
}

/** The run as it would be after `choice`. */
function previewStop(run: RunState, choice: StopChoice): StopPreview {
  const stoppedRun = applyStopChoice(run, choice);
  return {
    progress: getRunProgress(stoppedRun, stoppedRun.play.observedAtMs),
    view: createRunView(stoppedRun),
  };
}

interface StopSheetProps {
  onClose: () => void;
  /** Its `unobservedStop` is set. */
  run: RunState;
}

/** Open while it is mounted. */
export function StopSheet({ onClose, run }: StopSheetProps): ReactElement {
  const { playback } = useAppModules();
  const navigation = useNavigation();
  const [choice, setChoice] = useState(() => getDefaultStopChoice(run));
  const [isChoosingBlock, setIsChoosingBlock] = useState(false);
  const estimate = useMemo(() => previewStop(run, { kind: 'estimate' }), [run]);
  const lastObserved = previewStop(run, { kind: 'lastObserved' });
  const chosen = useMemo(() => previewStop(run, choice), [choice, run]);
  const estimatedTime = formatDuration(estimate.progress.elapsedSec);

  async function sendAnswer(action: 'play' | 'end'): Promise<void> {
    onClose();
    await playback.sendCommand({ action: 'chooseStop', choice });
    if (action === 'play') navigation.navigate('NowPlaying');
    await playback.sendCommand({ action });
  }

  function chooseBlock(blockIndex: number): void {
    setChoice({ kind: 'block', blockIndex });
    setIsChoosingBlock(false);
  }

  return (
    <>
      <Sheet
        isOpen
        title="Where did you stop?"
        message="The music stopped while Splitbeat was in the background, so it can only estimate."
        onClose={onClose}
        footer={
          <View style={styles.buttons}>
            <Button
              label="Save and end"
              onPress={() => sendAnswer('end')}
              style={styles.button}
              variant={chosen.view.isActive ? 'secondary' : 'primary'}
            />
            {chosen.view.isActive && (
              <Button
                icon="play"
                label="Resume"
                onPress={() => sendAnswer('play')}
                style={styles.button}
              />
            )}
          </View>
        }
      >
        <View style={styles.profile}>
          <RunProfile
            blockFraction={chosen.progress.blockFraction}
            run={chosen.view}
          />
        </View>
        <View role="radiogroup" style={styles.choices}>
          <ChoiceRow
            title={
              estimate.view.isActive
                ? formatBlockName(estimate.view.block)
                : 'Finished'
            }
            detail={`About ${estimatedTime} ${estimate.view.isActive ? 'in' : 'in all'}, going by the clock`}
            isChecked={choice.kind === 'estimate'}
            onPress={() => setChoice({ kind: 'estimate' })}
          />
          <ChoiceRow
            title={formatBlockName(lastObserved.view.block)}
            detail={`${formatClock(lastObserved.progress.elapsedSec)} in, the last point Splitbeat saw`}
            isChecked={choice.kind === 'lastObserved'}
            onPress={() => setChoice({ kind: 'lastObserved' })}
          />
          <ChoiceRow
            {...(choice.kind === 'block'
              ? {
                  title: formatBlockName(
                    getPlanBlock(run.plan, choice.blockIndex),
                  ),
                  detail: 'From its start. Tap to change',
                }
              : { title: 'Another block…', detail: 'Choose from the session' })}
            isChecked={choice.kind === 'block'}
            onPress={() => setIsChoosingBlock(true)}
          />
        </View>
      </Sheet>
      {isChoosingBlock && (
        <BlockChoiceSheet
          onChoose={chooseBlock}
          onClose={() => setIsChoosingBlock(false)}
          run={run}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  profile: { paddingHorizontal: 7 },
  choices: { gap: 7 },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1, paddingHorizontal: 8 },
});

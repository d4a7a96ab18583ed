import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { colors } from '../../constants/theme';
import { useAppModules } from '../../contexts/AppModulesContext';
import { TrackRow } from '../../library/components/TrackRow';
import { useRunView } from '../hooks/useRunView';
import { BlockStatus } from './BlockStatus';

/** Offers to resume or end a run that the termination of the app interrupted. */
export function ResumeSheet(): ReactElement | null {
  const { playback } = useAppModules();
  const navigation = useNavigation();
  const run = useRunView();
  const [isAnswered, setIsAnswered] = useState(false);
  if (isAnswered || run?.pauseReason !== 'terminated') return null;

  function sendAnswer(action: 'play' | 'end'): void {
    setIsAnswered(true);
    if (action === 'play') navigation.navigate('NowPlaying');
    void playback.sendCommand({ action });
  }

  return (
    <Sheet
      isOpen
      title={`Resume “${run.plan.sessionName}”?`}
      message="Splitbeat closed during your session. Pick up where the music stopped."
      onClose={() => setIsAnswered(true)}
      footer={
        <>
          <Button
            icon="play"
            label="Resume"
            onPress={() => sendAnswer('play')}
          />
          <Button
            label="End session"
            onPress={() => sendAnswer('end')}
            variant="destructive"
          />
        </>
      }
    >
      <Card color={colors.background} style={styles.card}>
        <BlockStatus run={run} />
        <TrackRow track={run.track} />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { gap: 8, paddingBottom: 12 } });

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ListGroup } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Toggle } from '../../../components/Toggle';
import { useAppModules } from '../../../contexts/AppModulesContext';
import type { CueMode, Session } from '../../models/session';

const cueOptions = [
  { value: 'voice', label: 'Voice' },
  { value: 'tone', label: 'Tone' },
  { value: 'off', label: 'Off' },
] as const;

const cueDescriptions: Record<CueMode, string> = {
  voice: 'A voice names each block, round and interval.',
  tone: 'A tone marks each block, round and interval.',
  off: 'Only the music plays.',
};

type Options = Pick<Session, 'continuesAfterEnd' | 'cueMode'>;

export const SessionOptions = memo(function SessionOptions({
  continuesAfterEnd,
  cueMode,
  sessionId,
}: Options & { sessionId: string }): ReactElement {
  const { sessions } = useAppModules();
  const saveOptions = (changes: Partial<Options>): void =>
    sessions.editSession(sessionId, session => ({ ...session, ...changes }));

  return (
    <>
      <SectionTitle title="During the run" />
      <ListGroup>
        <View style={styles.cues}>
          <AppText>Cues</AppText>
          <AppText variant="secondary">{cueDescriptions[cueMode]}</AppText>
          <View style={styles.control}>
            <SegmentedControl
              label="Cues"
              onChange={value => saveOptions({ cueMode: value })}
              options={cueOptions}
              value={cueMode}
            />
          </View>
        </View>
        <Toggle
          detail="The last block’s music plays on until you end the run."
          label="Keep playing at the end"
          onChange={value => saveOptions({ continuesAfterEnd: value })}
          value={continuesAfterEnd}
        />
      </ListGroup>
    </>
  );
});

const styles = StyleSheet.create({
  cues: { gap: 2, paddingBottom: 8, paddingTop: 14 },
  control: { marginHorizontal: -4, paddingTop: 4 },
});

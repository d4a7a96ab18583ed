import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertText } from '../../../components/AlertText';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/Sheet';
import { efforts } from '../../../constants/efforts';
import { colors } from '../../../constants/theme';
import { formatClock } from '../../../formatting/formatClock';
import { AuditionButton } from '../../../library/audition/AuditionButton';
import { useStopAuditionOnLeave } from '../../../library/audition/useAudition';
import { TrackRow } from '../../../library/components/TrackRow';
import type { Track } from '../../../services/musicProvider';
import { getStartSecRange, isInRange } from '../../models/limits';
import type { Block } from '../../models/session';
import { formatTimeInput, parseTimeSec } from '../../models/timeInput';
import { getTrackStartSec } from '../../models/trackStart';
import { TimeStepper } from '../stepper/TimeStepper';

interface StartPositionSheetProps {
  block: Block;
  /** A null `startSec` removes the track's own position. */
  onChange: (startSec: number | null) => void;
  onClose: () => void;
  /** `track` as the library has it, and `trackId` as the block has it. */
  track: Track;
  trackId: string;
}

/** Open while it is mounted. */
export function StartPositionSheet({
  block,
  onChange,
  onClose,
  track,
  trackId,
}: StartPositionSheetProps): ReactElement {
  useStopAuditionOnLeave();
  const { durationSec } = track;
  const [text, setText] = useState(() =>
    formatTimeInput(getTrackStartSec(block, { id: trackId, durationSec })),
  );
  const range = getStartSecRange(durationSec);
  const startSec = parseTimeSec(text, 'second');
  const isValid = startSec !== null && isInRange(startSec, range);
  const tint = efforts[block.effort].color;

  function applyStart(nextStartSec: number | null): void {
    onChange(nextStartSec);
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Start position"
      footer={
        <View style={styles.buttons}>
          <Button
            label="Reset"
            onPress={() => applyStart(null)}
            style={styles.button}
            variant="secondary"
          />
          <Button
            isDisabled={!isValid}
            label="Set start"
            onPress={() => applyStart(startSec)}
            style={styles.button}
            tint={tint}
          />
        </View>
      }
    >
      <TrackRow detail={formatClock(durationSec)} track={track} />
      <TimeStepper
        defaultUnit="second"
        label="Start position"
        onChangeText={setText}
        range={range}
        stepSec={1}
        text={text}
        tint={tint}
      />
      {/* The filled part is the part that is left out. */}
      <ProgressBar
        color={colors.control}
        fraction={isValid ? startSec / durationSec : 1}
        height={8}
        trackColor={tint}
      />
      {isValid ? (
        <AppText variant="secondary" style={styles.note}>
          {`Plays ${formatClock(durationSec - startSec)} of ${formatClock(durationSec)}.`}
        </AppText>
      ) : (
        <AlertText
          style={styles.note}
          text={`Enter 0:00 to ${formatTimeInput(range.max)}`}
        />
      )}
      <AuditionButton startSec={isValid ? startSec : null} track={track} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
  note: { textAlign: 'center' },
});

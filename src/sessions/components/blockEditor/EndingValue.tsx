import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { efforts } from '../../../constants/efforts';
import { endRules } from '../../../constants/endRules';
import { formatEnding } from '../../models/blockLabels';
import type { EndingDraft } from '../../models/endingDraft';
import {
  DURATION_SEC_RANGE,
  getIntervalCountRange,
  INTERVAL_SEC_RANGE,
  SONG_COUNT_RANGE,
} from '../../models/limits';
import type { Block } from '../../models/session';
import { formatTimeInput } from '../../models/timeInput';
import { CountStepper } from '../stepper/CountStepper';
import { TimeStepper } from '../stepper/TimeStepper';

export interface EndingValueProps {
  /** Converted from the draft that has `ending`. */
  block: Block;
  ending: EndingDraft;
  onChange: (changes: Partial<EndingDraft>) => void;
  onKeyboardShown: () => void;
}

/** The fields of the chosen ending. */
export function EndingValue({
  block,
  ending,
  onChange,
  onKeyboardShown,
}: EndingValueProps): ReactElement {
  const tint = efforts[block.effort].color;
  const fieldProps = { onKeyboardShown, tint };

  if (block.endRule === 'songCount') {
    return (
      <CountStepper
        {...fieldProps}
        label="Block length"
        onChangeText={songCountText => onChange({ songCountText })}
        range={SONG_COUNT_RANGE}
        text={ending.songCountText ?? String(block.endValue)}
        unit="song"
      />
    );
  }

  if (block.endRule !== 'duration') {
    return (
      <View style={styles.openEnding}>
        <Icon name={endRules[block.endRule].icon} size={44} color={tint} />
        <AppText variant="section" style={styles.centered}>
          {formatEnding(block)}
        </AppText>
      </View>
    );
  }

  if (block.intervalTimer === null) {
    return (
      <TimeStepper
        {...fieldProps}
        defaultUnit="minute"
        label="Duration"
        onChangeText={durationText => onChange({ durationText })}
        range={DURATION_SEC_RANGE}
        text={ending.durationText}
      />
    );
  }

  return (
    <View style={styles.rows}>
      <TimeStepper
        {...fieldProps}
        isRow
        defaultUnit="second"
        label="Work"
        onChangeText={workText => onChange({ workText })}
        range={INTERVAL_SEC_RANGE}
        text={ending.workText}
      />
      <TimeStepper
        {...fieldProps}
        isRow
        defaultUnit="second"
        label="Rest"
        onChangeText={restText => onChange({ restText })}
        range={INTERVAL_SEC_RANGE}
        text={ending.restText}
      />
      <CountStepper
        {...fieldProps}
        isRow
        caption={`${formatTimeInput(block.endValue)} in all`}
        label="Rounds"
        onChangeText={intervalCountText => onChange({ intervalCountText })}
        range={getIntervalCountRange(block.intervalTimer)}
        text={ending.intervalCountText}
        unit="round"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  openEnding: { alignItems: 'center', gap: 4, paddingTop: 6 },
  centered: { textAlign: 'center' },
  rows: { gap: 10 },
});

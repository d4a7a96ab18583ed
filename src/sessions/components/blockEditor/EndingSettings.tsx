import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertText } from '../../../components/AlertText';
import { AppText } from '../../../components/AppText';
import { ListGroup } from '../../../components/ListRow';
import { Toggle } from '../../../components/Toggle';
import { formatClock } from '../../../formatting/formatClock';
import { formatCount } from '../../../formatting/formatCount';
import { endingDescriptions } from '../../models/blockLabels';
import type { Block } from '../../models/session';
import { EndingValue, type EndingValueProps } from './EndingValue';

interface EndingSettingsProps extends EndingValueProps {
  error: string | null;
}

function describeEnding(block: Block): string {
  const pickCount = block.trackIds.length;
  const omitsPicks =
    block.type === 'fixed' &&
    block.endRule === 'songCount' &&
    block.endValue < pickCount;
  return omitsPicks
    ? `Ends after song ${block.endValue} of your ${formatCount(pickCount, 'song')}.`
    : endingDescriptions[block.endRule];
}

/** The value and the options of the chosen ending, and how the ending works. */
export function EndingSettings({
  error,
  ...valueProps
}: EndingSettingsProps): ReactElement {
  const { block, ending, onChange } = valueProps;
  const isDuration = block.endRule === 'duration';
  return (
    <ListGroup>
      <View style={styles.value}>
        <EndingValue {...valueProps} />
        {error !== null && <AlertText style={styles.note} text={error} />}
        {error === null && !isDuration && (
          <AppText variant="secondary" style={styles.note}>
            {describeEnding(block)}
          </AppText>
        )}
      </View>
      {isDuration && (
        <Toggle
          detail={
            block.isExact
              ? `The song is cut at ${error === null ? formatClock(block.endValue) : 'that time'}.`
              : endingDescriptions.duration
          }
          isDisabled={ending.hasIntervalTimer}
          label="End exactly on time"
          onChange={isExact => onChange({ isExact })}
          value={block.isExact}
        />
      )}
      {isDuration && (
        <Toggle
          detail="Work and rest cues over the music."
          label="Interval timer"
          onChange={hasIntervalTimer => onChange({ hasIntervalTimer })}
          value={ending.hasIntervalTimer}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  value: { gap: 10, paddingBottom: 14, paddingTop: 12 },
  note: { textAlign: 'center' },
});

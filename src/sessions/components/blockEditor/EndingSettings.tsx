import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertText } from '../../../components/AlertText';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { endRules } from '../../../constants/endRules';
import {
  getSongCountText,
  type BlockDraft,
  type DraftEdit,
} from '../../models/blockDraft';
import { endingDescriptions, formatEnding } from '../../models/blockLabels';
import { DURATION_MINUTES_RANGE, SONG_COUNT_RANGE } from '../../models/limits';
import { Stepper } from './Stepper';

interface EndingSettingsProps {
  draft: BlockDraft;
  error: string | null;
  onEdit: (edit: DraftEdit) => void;
  onKeyboardShown: () => void;
}

function EndingValue({
  draft,
  onEdit,
  onKeyboardShown,
}: EndingSettingsProps): ReactElement {
  const { endRule } = draft;
  const { color, icon } = endRules[endRule];
  switch (endRule) {
    case 'songCount':
      return (
        <Stepper
          onChangeText={songCountText =>
            onEdit(current => ({ ...current, songCountText }))
          }
          onKeyboardShown={onKeyboardShown}
          range={SONG_COUNT_RANGE}
          text={getSongCountText(draft)}
          tint={color}
          unit="song"
        />
      );
    case 'duration':
      return (
        <Stepper
          onChangeText={minutesText =>
            onEdit(current => ({ ...current, minutesText }))
          }
          onKeyboardShown={onKeyboardShown}
          range={DURATION_MINUTES_RANGE}
          text={draft.minutesText}
          tint={color}
          unit="minute"
        />
      );
    case 'manual':
    case 'finishSignal':
      return (
        <View style={styles.openEnding}>
          <Icon name={icon} size={44} color={color} />
          <AppText variant="section" style={styles.centered}>
            {formatEnding({ endRule, endValue: null })}
          </AppText>
        </View>
      );
  }
}

/** The value of the chosen ending, and one line on how the ending works. */
export function EndingSettings(props: EndingSettingsProps): ReactElement {
  const { draft, error } = props;
  return (
    <Card style={styles.card}>
      <EndingValue {...props} />
      {error === null ? (
        <AppText variant="secondary" style={styles.centered}>
          {endingDescriptions[draft.endRule]}
        </AppText>
      ) : (
        <AlertText style={styles.centered} text={error} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingHorizontal: 20, paddingTop: 14 },
  openEnding: { alignItems: 'center', gap: 4, paddingTop: 6 },
  centered: { textAlign: 'center' },
});

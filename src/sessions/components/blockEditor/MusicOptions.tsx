import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { IconName } from '../../../components/Icon';
import { efforts } from '../../../constants/efforts';
import { colors } from '../../../constants/theme';
import { formatClock } from '../../../formatting/formatClock';
import type { DraftEdit } from '../../models/blockDraft';
import type { Block, BlockType } from '../../models/session';
import {
  INTRO_SEC,
  MIN_DURATION_WITH_INTRO_SEC,
} from '../../models/trackStart';
import { ChoicePill } from './ChoicePill';

interface MusicOption {
  field: 'allowRepeats' | 'shuffle' | 'skipsIntros';
  icon: IconName;
  label: string;
}

const skipIntros: MusicOption = {
  field: 'skipsIntros',
  icon: 'fast-forward-30',
  label: 'Skip intros',
};

const optionsByType: Record<BlockType, MusicOption[]> = {
  fixed: [skipIntros],
  pool: [
    { field: 'allowRepeats', icon: 'repeat', label: 'Allow repeats' },
    skipIntros,
  ],
  playlist: [
    { field: 'shuffle', icon: 'shuffle-variant', label: 'Shuffle' },
    skipIntros,
  ],
};

const uncheckedColors = { fill: colors.separator, content: colors.text };

interface MusicOptionsProps {
  block: Block;
  onEdit: (edit: DraftEdit) => void;
}

export function MusicOptions({
  block,
  onEdit,
}: MusicOptionsProps): ReactElement {
  return (
    <View style={styles.options}>
      <View style={styles.row}>
        {optionsByType[block.type].map(({ field, icon, label }) => (
          <ChoicePill
            key={field}
            role="switch"
            icon={block[field] ? 'check' : icon}
            isChecked={block[field]}
            label={label}
            onPress={() =>
              onEdit(draft => ({ ...draft, [field]: !draft[field] }))
            }
            style={styles.pill}
            tint={efforts[block.effort].color}
            uncheckedColors={uncheckedColors}
          />
        ))}
      </View>
      {block.skipsIntros && (
        <AppText variant="secondary">
          {`Songs of ${formatClock(MIN_DURATION_WITH_INTRO_SEC)} or longer start at ${formatClock(INTRO_SEC)}.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pill: { flexGrow: 0, paddingHorizontal: 16 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EffortProfile } from '../../components/EffortProfile';
import { Icon } from '../../components/Icon';
import { endRules } from '../../constants/endRules';
import { colors } from '../../constants/theme';
import { createPlannedSegment } from '../../sessions/models/profile';
import { useRunProgress } from '../hooks/useRunProgress';
import type { RunView } from '../hooks/useRunView';
import { formatBlockProgress } from './blockProgressLabels';

const MAX_SHORT_NAME_LENGTH = 20;

function RunTimeline({ run }: { run: RunView }): ReactElement {
  const fraction = useRunProgress()?.blockFraction ?? 0;
  return (
    <EffortProfile
      height={24}
      progress={{ blockIndex: run.blockIndex, fraction }}
      segments={run.plan.blocks.map(block =>
        createPlannedSegment(block, block.estimatedSec),
      )}
    />
  );
}

function BlockCounter({ run }: { run: RunView }): ReactElement | null {
  const progress = useRunProgress();
  if (progress === null) return null;
  const { value, caption } = formatBlockProgress(run.block, progress);
  return (
    <View accessible aria-label={`${value} ${caption}`} style={styles.counter}>
      <AppText
        variant="number"
        color={endRules[run.block.endRule].color}
        isTabular
      >
        {value}
      </AppText>
      <AppText
        variant="secondary"
        color={colors.secondaryTextOnTint}
        maxFontSizeMultiplier={1.3}
      >
        {caption}
      </AppText>
    </View>
  );
}

/** The active block: its index in the run, its name and the way to its ending. */
export function BlockStatus({ run }: { run: RunView }): ReactElement {
  const { color, icon } = endRules[run.block.endRule];
  const isLongName = run.block.name.length > MAX_SHORT_NAME_LENGTH;
  return (
    <View style={styles.status}>
      <RunTimeline run={run} />
      <View style={styles.row}>
        <View style={styles.block}>
          <View style={styles.index}>
            <Icon name={icon} size={15} color={color} />
            <AppText
              variant="secondary"
              color={colors.secondaryTextOnTint}
              maxFontSizeMultiplier={1.3}
            >
              {`Block ${run.blockIndex + 1} of ${run.plan.blocks.length}`}
            </AppText>
          </View>
          <AppText
            role="heading"
            variant={isLongName ? 'cardTitle' : 'title'}
            maxFontSizeMultiplier={1.2}
            numberOfLines={isLongName ? 3 : 2}
            style={!isLongName && styles.shortName}
          >
            {run.block.name}
          </AppText>
        </View>
        <BlockCounter run={run} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: 12 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 16 },
  block: { flex: 1 },
  index: { alignItems: 'center', flexDirection: 'row', gap: 4 },
  shortName: { fontSize: 28 },
  counter: { alignItems: 'flex-end' },
});

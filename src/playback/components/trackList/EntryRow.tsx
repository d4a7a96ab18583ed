import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { colors } from '../../../constants/theme';
import { formatClock } from '../../../formatting/formatClock';
import { TrackMenuButton } from '../../../hiddenTracks/components/TrackMenuButton';
import { TrackRow } from '../../../library/components/TrackRow';
import { getEntryLengthSec } from '../../../services/trackLength';
import type { RunEntry } from '../../models/planning/runDraft';
import type { PlanBlock } from '../../models/planning/runPlan';

interface EntryRowProps {
  block: PlanBlock;
  entry: RunEntry;
  isAvailable: boolean;
  onOpenMenu: (entry: RunEntry) => void;
}

/** An exact block cuts nearly every last track, so only the other blocks mark a cut. */
function formatDetail(
  block: PlanBlock,
  { endSec, startSec }: RunEntry,
): string | undefined {
  if (startSec >= 1) return `from ${formatClock(startSec)}`;
  const isExact = block.endRule === 'duration' && block.isExact;
  return endSec !== null && !isExact ? 'Fades out' : undefined;
}

export const EntryRow = memo(function EntryRow({
  block,
  entry,
  isAvailable,
  onOpenMenu,
}: EntryRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View accessible style={styles.track}>
        <TrackRow
          detail={isAvailable ? formatDetail(block, entry) : 'Unavailable'}
          isDimmed={!isAvailable}
          track={entry.track}
          trailing={
            isAvailable ? (
              <AppText
                variant="secondary"
                isTabular
                maxFontSizeMultiplier={1.4}
              >
                {formatClock(getEntryLengthSec(entry))}
              </AppText>
            ) : (
              <Icon name="cancel" size={18} color={colors.warning} />
            )
          }
        />
      </View>
      <TrackMenuButton onPress={() => onOpenMenu(entry)} track={entry.track} />
    </View>
  );
});

export function NoteRow({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="secondary" style={styles.note}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  track: { flex: 1 },
  note: { paddingVertical: 7 },
});

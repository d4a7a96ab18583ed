import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { useIsLargeText } from '../../components/useIsLargeText';
import { colors, sizes } from '../../constants/theme';
import { formatClock } from '../../formatting/formatClock';
import { getTrackArtist, getTrackTitle } from '../../library/models/track';
import { useRunProgress } from '../hooks/useRunProgress';
import type { RunView } from '../hooks/useRunView';
import { UpNextList } from './UpNextList';

function SongProgress(): ReactElement | null {
  const progress = useRunProgress();
  if (progress === null) return null;
  const { positionSec, endSec } = progress;
  const position = formatClock(positionSec);
  const remaining = formatClock(endSec - Math.floor(positionSec));
  return (
    <View
      accessible
      aria-label={`Song at ${position}, ${remaining} left`}
      style={styles.progress}
    >
      <ProgressBar
        color={colors.text}
        fraction={endSec > 0 ? positionSec / endSec : 0}
      />
      <View style={styles.times}>
        <AppText variant="caption" isTabular>
          {position}
        </AppText>
        <AppText variant="caption" isTabular>
          {`−${remaining}`}
        </AppText>
      </View>
    </View>
  );
}

export function SongStatus({ run }: { run: RunView }): ReactElement {
  const [isUpNextOpen, setIsUpNextOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const closeUpNext = (): void => setIsUpNextOpen(false);
  return (
    <View style={styles.status}>
      <View style={styles.row}>
        <View accessible style={styles.song}>
          <AppText variant="section" numberOfLines={1}>
            {getTrackTitle(run.track)}
          </AppText>
          <AppText color={colors.secondaryTextOnTint} numberOfLines={1}>
            {getTrackArtist(run.track)}
          </AppText>
        </View>
        <IconButton
          icon="playlist-music"
          label="Up Next"
          onPress={() => setIsUpNextOpen(true)}
          size={sizes.touchTarget}
        />
      </View>
      <SongProgress />
      <Sheet
        // With large text the sheet fills the screen, and leaves no backdrop to tap.
        footer={isLargeText && <Button label="Done" onPress={closeUpNext} />}
        hasList
        isOpen={isUpNextOpen && run.isActive}
        onClose={closeUpNext}
        title="Up Next"
      >
        <UpNextList />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: 9 },
  row: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  song: { flex: 1, gap: 1 },
  progress: { gap: 6 },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Artwork } from '../../components/Artwork';
import { FloatingPanel } from '../../components/FloatingPanel';
import { PressableSurface } from '../../components/PressableSurface';
import { endRules } from '../../constants/endRules';
import { sizes } from '../../constants/theme';
import { getTrackTitle } from '../../library/models/track';
import { useRunProgress } from '../hooks/useRunProgress';
import { useRunView, type RunView } from '../hooks/useRunView';
import { formatBlockProgress } from './blockProgressLabels';
import { PlayPauseButton, SongButton } from './TransportButtons';

const ARTWORK_SIZE = 48;

function BlockLine({ run }: { run: RunView }): ReactElement | null {
  const progress = useRunProgress();
  if (progress === null) return null;
  const textProps = {
    color: endRules[run.block.endRule].color,
    maxFontSizeMultiplier: 1.3,
    numberOfLines: 1,
    variant: 'secondary',
  } as const;
  // Two texts, so that a long block name is truncated and the progress is not.
  return (
    <View style={styles.blockLine}>
      <AppText {...textProps} style={styles.blockName}>
        {run.block.name}
      </AppText>
      <AppText {...textProps} isTabular style={styles.blockProgress}>
        {`· ${formatBlockProgress(run.block, progress).summary}`}
      </AppText>
    </View>
  );
}

/** Renders nothing without an active run. */
export function MiniPlayer(): ReactElement | null {
  const navigation = useNavigation();
  const run = useRunView();
  if (!run?.isActive) return null;
  const title = getTrackTitle(run.track);

  return (
    <FloatingPanel style={styles.panel}>
      <PressableSurface
        aria-label={`Now Playing: ${title}, ${run.block.name}`}
        onPress={() => navigation.navigate('NowPlaying')}
        style={styles.song}
      >
        <Artwork
          radius={ARTWORK_SIZE / 2}
          size={ARTWORK_SIZE}
          track={run.track}
        />
        <View style={styles.lines}>
          <AppText
            variant="label"
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
          >
            {title}
          </AppText>
          <BlockLine run={run} />
        </View>
      </PressableSurface>
      <PlayPauseButton run={run} size={sizes.iconButton} />
      <SongButton action="skip" run={run} size={sizes.iconButton} />
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', flexDirection: 'row', padding: 10 },
  song: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 11 },
  lines: { flex: 1, gap: 1 },
  blockLine: { flexDirection: 'row', gap: 4 },
  blockName: { flexShrink: 1, fontWeight: '600' },
  blockProgress: { flexShrink: 0, fontWeight: '600' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '../../components/Artwork';
import { Icon } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import { applyOpacity, colors, radii } from '../../constants/theme';
import { useAppModules } from '../../contexts/AppModulesContext';
import type { Track } from '../../services/musicProvider';
import { ROW_ARTWORK_SIZE } from '../components/MediaRow';
import { getTrackTitle } from '../models/track';
import { useAudition } from './useAudition';

const BADGE_SIZE = 26;

interface AuditionArtworkProps {
  isDimmed: boolean;
  track: Track;
}

/** A row's cover as its Listen button. While that is unavailable, a press says why. */
export function AuditionArtwork({
  isDimmed,
  track,
}: AuditionArtworkProps): ReactElement {
  const { toasts } = useAppModules();
  const { isPlaying, toggleTrack, unavailableReason } = useAudition(track);

  function handlePress(): void {
    if (unavailableReason === null) toggleTrack();
    else toasts.showToast({ kind: 'info', text: unavailableReason });
  }

  return (
    <PressableSurface
      aria-label={`${isPlaying ? 'Stop' : 'Listen to'} ${getTrackTitle(track)}`}
      onPress={handlePress}
      pressedScale={0.94}
      style={styles.button}
    >
      <View style={isDimmed && styles.dimmed}>
        <Artwork size={ROW_ARTWORK_SIZE} track={track} />
      </View>
      {unavailableReason === null && (
        <View style={[styles.badge, isPlaying && styles.playingBadge]}>
          <Icon
            name={isPlaying ? 'stop' : 'play'}
            size={18}
            color={isPlaying ? colors.textOnAccent : colors.text}
          />
        </View>
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  dimmed: { opacity: 0.4 },
  badge: {
    alignItems: 'center',
    backgroundColor: applyOpacity(colors.background, 0.6),
    borderRadius: radii.full,
    height: BADGE_SIZE,
    justifyContent: 'center',
    position: 'absolute',
    width: BADGE_SIZE,
  },
  playingBadge: { backgroundColor: colors.accent },
});

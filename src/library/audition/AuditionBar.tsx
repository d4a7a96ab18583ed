import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { colors } from '../../constants/theme';
import { useAppModules } from '../../contexts/AppModulesContext';
import { useLibraryLookup } from '../hooks/useLibraryLookup';
import { getTrackTitle } from '../models/track';

/** Names and stops the track that plays, whose row can be out of view. */
export function AuditionBar(): ReactElement | null {
  const { audition } = useAppModules().playback;
  const trackId = useStore(audition.store, state => state.trackId);
  const lookup = useLibraryLookup();
  if (trackId === null) return null;
  const track = lookup.getTrack(trackId);
  return (
    <View style={styles.bar}>
      <Icon name="volume-high" size={20} color={colors.accent} />
      <AppText
        variant="label"
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        style={styles.title}
      >
        {track ? getTrackTitle(track) : 'Listening'}
      </AppText>
      <Button
        aria-label="Stop listening"
        isCompact
        label="Stop"
        onPress={audition.stopTrack}
        variant="plain"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    marginVertical: -6,
    paddingHorizontal: 10,
  },
  title: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../src/components/AppText';
import { IconButton } from '../../../src/components/IconButton';
import type { Preview } from '../preview';
import { usePolledValue } from './usePolledValue';

const BUTTON_SIZE = 44;

/** The transport controls of the lock screen, Control Center and headphones. */
export function SystemPlayer({ preview }: { preview: Preview }): ReactElement {
  const { music } = preview;
  const status = usePolledValue(music.getStatus);
  const title = usePolledValue(() => music.getCurrentTrack()?.title);
  const artist = usePolledValue(() => music.getCurrentTrack()?.artist);
  const isStopped = status === 'stopped';
  const isPlaying = status === 'playing';
  const buttonProps = { isDisabled: isStopped, size: BUTTON_SIZE };

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={1}>
          {title ?? (isStopped ? 'Not playing' : 'Another song')}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {artist ?? 'System controls'}
        </AppText>
      </View>
      <IconButton
        {...buttonProps}
        icon="rewind"
        label="System previous"
        onPress={music.pressSystemPrevious}
      />
      <IconButton
        {...buttonProps}
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'System pause' : 'System play'}
        onPress={isPlaying ? music.pressSystemPause : music.pressSystemPlay}
      />
      <IconButton
        {...buttonProps}
        icon="fast-forward"
        label="System next"
        onPress={music.pressSystemNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  text: { flex: 1, gap: 2 },
});

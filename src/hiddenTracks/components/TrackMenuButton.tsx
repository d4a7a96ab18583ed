import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import type { ControlProps } from '../../components/PressableSurface';
import { colors, sizes } from '../../constants/theme';
import { getTrackTitle } from '../../library/models/track';
import type { Track } from '../../services/musicProvider';

/** Ends a row. Its touch target reaches into the row's padding. */
export function TrackMenuButton({
  track,
  ...controlProps
}: ControlProps & { track: Track }): ReactElement {
  return (
    <IconButton
      {...controlProps}
      icon="dots-horizontal"
      iconSize={22}
      label={`Options for ${getTrackTitle(track)}`}
      size={sizes.touchTarget}
      style={styles.button}
      tint={colors.secondaryText}
      variant="plain"
    />
  );
}

const styles = StyleSheet.create({ button: { marginRight: -12 } });

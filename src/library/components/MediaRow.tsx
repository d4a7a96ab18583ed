import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useIsLargeText } from '../../components/useIsLargeText';
import { colors } from '../../constants/theme';

export const ROW_ARTWORK_SIZE = 48;
/** From the card inset to a row that lies directly on the screen. */
export const ROW_INSET = 4;

interface MediaRowProps {
  /** Null if the row's owner shows it. */
  artwork: ReactElement | null;
  subtitle: string;
  title: string;
  /** Follows `subtitle`, and stays visible when that is truncated. */
  detail?: string;
  isDimmed?: boolean;
  trailing?: ReactNode;
}

/** The layout that the rows of tracks, playlists, artists and albums share. */
export function MediaRow({
  artwork,
  subtitle,
  title,
  detail,
  isDimmed = false,
  trailing,
}: MediaRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {artwork && !isLargeText && (
        <View style={isDimmed && styles.dimmedArtwork}>{artwork}</View>
      )}
      <View style={styles.text}>
        <AppText
          variant="label"
          color={isDimmed ? colors.secondaryText : colors.text}
          numberOfLines={isLargeText ? 2 : 1}
        >
          {title}
        </AppText>
        <View style={!isLargeText && styles.subtitleLine}>
          <AppText
            variant="secondary"
            numberOfLines={1}
            style={styles.subtitle}
          >
            {subtitle}
          </AppText>
          {detail !== undefined && (
            <AppText
              variant="secondary"
              numberOfLines={1}
              style={!isLargeText && styles.detail}
            >
              {isLargeText ? detail : `· ${detail}`}
            </AppText>
          )}
        </View>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingVertical: 7,
  },
  dimmedArtwork: { opacity: 0.4 },
  text: { flex: 1, gap: 1 },
  subtitleLine: { flexDirection: 'row', gap: 4 },
  subtitle: { flexShrink: 1 },
  detail: { flexShrink: 0, maxWidth: '75%' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { formatCount } from '../../formatting/formatCount';
import { getTrackTitle } from '../../library/models/track';
import type { Track } from '../../services/musicProvider';

interface HideTrackOfferProps {
  onHide: (track: Track) => unknown;
  skipCount: number;
  track: Track;
}

export function HideTrackOffer({
  onHide,
  skipCount,
  track,
}: HideTrackOfferProps): ReactElement {
  return (
    <View style={styles.offer}>
      <AppText variant="secondary" style={styles.reason}>
        Skipped {formatCount(skipCount, 'time')}
      </AppText>
      <Button
        aria-label={`Don’t play ${getTrackTitle(track)} again`}
        isCompact
        label="Don’t play again"
        onPress={() => onHide(track)}
        variant="glass"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    alignItems: 'center',
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingBottom: 7,
    rowGap: 6,
  },
  reason: { flexGrow: 1 },
});

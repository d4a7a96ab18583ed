import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors } from '../../constants/theme';
import { formatClock } from '../../formatting/formatClock';
import { TrackMenuButton } from '../../hiddenTracks/components/TrackMenuButton';
import { useIsTrackHidden } from '../../hiddenTracks/hooks/useIsTrackHidden';
import type { TrackMenu } from '../../hiddenTracks/hooks/useTrackMenu';
import { TrackRow } from '../../library/components/TrackRow';
import { formatPlayedTime } from '../models/playedTime';
import { getPlayEventMark } from '../models/playEvents';
import type { TrackPlay } from '../models/visits';
import { HideTrackOffer } from './HideTrackOffer';

const MIN_SKIP_COUNT_TO_OFFER_HIDING = 3;

interface SummaryTrackRowProps {
  play: TrackPlay;
  /** The observed skips of the track in all of History, or 0 unless this is its last row. */
  skipCount: number;
  trackMenu: TrackMenu;
}

function PlayResult({ play }: { play: TrackPlay }): ReactElement {
  if (play.event.unavailable) {
    return <Icon name="cancel" size={18} color={colors.warning} />;
  }
  const time = formatClock(play.durationSec);
  return (
    <AppText
      variant="secondary"
      isTabular
      maxFontSizeMultiplier={1.4}
      aria-label={play.isEstimated ? `Estimated ${time}` : time}
    >
      {formatPlayedTime(play)}
    </AppText>
  );
}

export function SummaryTrackRow({
  play,
  skipCount,
  trackMenu,
}: SummaryTrackRowProps): ReactElement {
  const { startSec, track, unavailable } = play.event;
  const isHidden = useIsTrackHidden(track);
  const startText = startSec >= 1 ? `from ${formatClock(startSec)}` : undefined;
  const detail = getPlayEventMark(play.event) ?? startText;
  return (
    <>
      <View style={styles.row}>
        <View accessible style={styles.track}>
          <TrackRow
            track={track}
            detail={isHidden ? 'Hidden' : detail}
            isDimmed={unavailable}
            trailing={<PlayResult play={play} />}
          />
        </View>
        <TrackMenuButton
          onPress={() => trackMenu.showTrackMenu(track)}
          track={track}
        />
      </View>
      {!isHidden && skipCount >= MIN_SKIP_COUNT_TO_OFFER_HIDING && (
        <HideTrackOffer
          onHide={trackMenu.hideTrack}
          skipCount={skipCount}
          track={track}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  track: { flex: 1 },
});

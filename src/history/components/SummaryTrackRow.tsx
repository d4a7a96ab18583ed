import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors } from '../../constants/theme';
import { formatClock } from '../../formatting/formatClock';
import { TrackRow } from '../../library/components/TrackRow';
import { formatPlayedTime } from '../models/playedTime';
import { getPlayEventMark } from '../models/playEvents';
import type { TrackPlay } from '../models/visits';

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

export function SummaryTrackRow({ play }: { play: TrackPlay }): ReactElement {
  const { startSec, track, unavailable } = play.event;
  const startText = startSec >= 1 ? `from ${formatClock(startSec)}` : undefined;
  return (
    <View accessible>
      <TrackRow
        track={track}
        detail={getPlayEventMark(play.event) ?? startText}
        isDimmed={unavailable}
        trailing={<PlayResult play={play} />}
      />
    </View>
  );
}

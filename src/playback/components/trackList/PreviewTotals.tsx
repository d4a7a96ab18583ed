import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { EffortProfile } from '../../../components/EffortProfile';
import { Stat } from '../../../components/Stat';
import { colors } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { formatInteger } from '../../../formatting/formatCount';
import { formatTimeOfDay } from '../../../formatting/formatDate';
import { useDateConventions } from '../../../formatting/useDateConventions';
import { formatEstimate } from '../../../sessions/models/estimate';
import type { PreviewEstimates } from '../../models/previewEstimates';

const END_TIME_REFRESH_MS = 10_000;

function EndTimeStat({ durationSec }: { durationSec: number }): ReactElement {
  const { clock } = useServices();
  const conventions = useDateConventions();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());
  useEffect(() => {
    const timerId = setInterval(
      () => setNowMs(clock.getNowMs()),
      END_TIME_REFRESH_MS,
    );
    return () => clearInterval(timerId);
  }, [clock]);

  return (
    <Stat
      color={colors.text}
      label="Ends at"
      value={formatTimeOfDay(nowMs + durationSec * 1000, conventions)}
      variant="title"
    />
  );
}

export const PreviewTotals = memo(function PreviewTotals({
  estimates: { segments, total },
}: {
  estimates: PreviewEstimates;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.stats}>
        <Stat
          color={colors.elapsedTime}
          label="Estimated time"
          value={formatEstimate(total)}
          variant="title"
        />
        <Stat
          color={colors.trackCount}
          label="Tracks"
          value={formatInteger(total.trackCount)}
          variant="title"
        />
        {!total.isOpenEnded && <EndTimeStat durationSec={total.durationSec} />}
      </View>
      <EffortProfile height={32} segments={segments} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 12 },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EffortProfile } from '../../components/EffortProfile';
import { Card } from '../../components/Card';
import { Stat } from '../../components/Stat';
import { useIsLargeText } from '../../components/useIsLargeText';
import { endRules } from '../../constants/endRules';
import { colors, spacing } from '../../constants/theme';
import { formatCount, formatInteger } from '../../formatting/formatCount';
import type { LibraryLookup } from '../../library/models/track';
import { BlockCard } from '../../sessions/components/BlockCard';
import {
  blockTypeLabels,
  formatEnding,
} from '../../sessions/models/blockLabels';
import {
  estimateBlock,
  estimateSession,
  formatEstimate,
} from '../../sessions/models/estimate';
import { createPlannedSegment } from '../../sessions/models/profile';
import type { Block, Session } from '../../sessions/models/session';
import { validateBlock } from '../../sessions/models/validation';

interface SessionEstimateCardProps {
  lookup: LibraryLookup;
  session: Session;
}

export function SessionEstimateCard({
  lookup,
  session,
}: SessionEstimateCardProps): ReactElement {
  const estimate = estimateSession(session, lookup);
  return (
    <Card style={styles.totals}>
      <View style={styles.stats}>
        <Stat
          color={colors.elapsedTime}
          label="Estimated time"
          value={formatEstimate(estimate)}
        />
        <Stat
          color={colors.trackCount}
          label="Tracks"
          value={formatInteger(estimate.trackCount)}
        />
      </View>
      <EffortProfile
        height={24}
        segments={session.blocks.map(block =>
          createPlannedSegment(block, estimateBlock(block, lookup).durationSec),
        )}
      />
    </Card>
  );
}

interface BlockEstimateCardProps {
  block: Block;
  lookup: LibraryLookup;
}

export function BlockEstimateCard({
  block,
  lookup,
}: BlockEstimateCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const estimate = estimateBlock(block, lookup);
  const invalidReason = validateBlock(block, lookup);
  const ending = estimate.isOpenEnded ? 'open-ended' : formatEnding(block);
  const estimateElement = invalidReason === null && (
    <View style={!isLargeText && styles.estimate}>
      <AppText variant="cardTitle" color={endRules[block.endRule].color}>
        {formatEstimate(estimate)}
      </AppText>
      <AppText variant="secondary" color={colors.secondaryTextOnTint}>
        {formatCount(estimate.trackCount, 'track')}
      </AppText>
    </View>
  );
  return (
    <View accessible style={styles.block}>
      <BlockCard
        block={block}
        detail={`${blockTypeLabels[block.type]} · ${ending}`}
        invalidReason={invalidReason}
        showsEnding={false}
        trailing={estimateElement}
      >
        {isLargeText && estimateElement}
      </BlockCard>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: 12 },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  block: { paddingBottom: spacing.cardGap },
  estimate: { alignItems: 'flex-end', gap: 2, maxWidth: '42%' },
});

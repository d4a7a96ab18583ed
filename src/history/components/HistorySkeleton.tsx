import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Skeleton,
  SkeletonCard,
  SkeletonGroup,
} from '../../components/Skeleton';
import { HISTORY_CARD_HEIGHT } from './HistoryCard';
import { WEEK_CARD_HEIGHT } from './WeekCard';

const CARD_COUNT = 3;

export function HistorySkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading history">
      <Skeleton height={36} width={250} />
      <Skeleton height={WEEK_CARD_HEIGHT} />
      <View style={styles.heading}>
        <Skeleton height={20} width={140} />
      </View>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <SkeletonCard key={index} height={HISTORY_CARD_HEIGHT} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: 7, paddingTop: 14 },
});

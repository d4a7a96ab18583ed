import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Skeleton,
  SkeletonCard,
  SkeletonGroup,
} from '../../components/Skeleton';
import { COVER_SIZE } from './SummaryHeader';

export function SummarySkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading summary">
      <View style={styles.heading}>
        <Skeleton height={COVER_SIZE} width={COVER_SIZE} />
        <Skeleton height={24} width="50%" />
      </View>
      <Skeleton height={132} />
      <Skeleton height={44} />
      <SkeletonCard height={212} rowCount={3} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: 16, padding: 5 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkeletonGroup, SkeletonRow } from '../../../components/Skeleton';

const ROW_COUNT = 8;

export function RowSkeletons({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.container}>
      <SkeletonGroup label={label}>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 2, paddingTop: 5 },
});

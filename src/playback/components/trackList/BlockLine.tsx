import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { efforts } from '../../../constants/efforts';
import { colors, radii } from '../../../constants/theme';
import type { PlanBlock } from '../../models/planning/runPlan';

interface BlockLineProps {
  block: PlanBlock;
  detail: string | null;
  time: string;
}

/** The spoken form of a `BlockLine`, with the effort that only its color shows. */
export function formatBlockLine({
  block,
  detail,
  time,
}: BlockLineProps): string {
  const { label } = efforts[block.effort];
  return [block.name, label !== block.name && label, detail, time]
    .filter(Boolean)
    .join(', ');
}

export function BlockLine({
  block,
  detail,
  time,
}: BlockLineProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { color } = efforts[block.effort];
  const timeElement = (
    <AppText variant="label" color={color} isTabular>
      {time}
    </AppText>
  );
  return (
    <View style={styles.line}>
      <View style={[styles.effortBar, { backgroundColor: color }]} />
      <View style={styles.text}>
        <AppText variant="headline" numberOfLines={2} style={styles.part}>
          {block.name}
        </AppText>
        {detail !== null && (
          <AppText
            variant="secondary"
            color={colors.secondaryTextOnTint}
            style={styles.part}
          >
            {detail}
          </AppText>
        )}
        {isLargeText && timeElement}
      </View>
      {!isLargeText && timeElement}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 8 },
  effortBar: {
    alignSelf: 'stretch',
    borderRadius: radii.full,
    marginVertical: 1,
    width: 5,
  },
  text: {
    alignItems: 'baseline',
    columnGap: 8,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  part: { maxWidth: '100%' },
});

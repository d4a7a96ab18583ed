import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from './AppText';

// The capture group keeps the units in the result of `split`, at the odd indexes.
const UNIT_PATTERN = /( [a-z]+\+?)/i;

interface StatProps {
  color: string;
  label: string;
  /** Units, such as the "min+" of "≈ 48 min+", are drawn as small capitals. */
  value: string;
}

export function Stat({ color, label, value }: StatProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.stat}>
      <AppText variant="callout">{label}</AppText>
      <AppText variant="number" color={color}>
        {value.split(UNIT_PATTERN).map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Text key={index} style={styles.unit}>
              {part}
            </Text>
          ),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, flexShrink: 1, gap: 2 },
  unit: { fontSize: 18, fontWeight: '700', textTransform: 'uppercase' },
});

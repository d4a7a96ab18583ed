import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../constants/theme';
import { AppText } from './AppText';

interface StatProps {
  color: string;
  label: string;
  value: string;
  /** `title` is smaller, so that three fit in a row. */
  variant?: 'number' | 'title';
}

export function Stat({
  color,
  label,
  value,
  variant = 'number',
}: StatProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.stat}>
      <AppText variant="secondary" color={colors.text}>
        {label}
      </AppText>
      <AppText variant={variant} color={color}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, flexShrink: 1 },
});

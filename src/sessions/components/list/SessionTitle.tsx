import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { colors } from '../../../constants/theme';
import type { SessionSummary } from '../../models/sessionSummary';

interface SessionTitleProps {
  isCompact: boolean;
  summary: SessionSummary;
}

export function SessionTitle({
  isCompact,
  summary,
}: SessionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        variant={isCompact ? 'headline' : 'title'}
        numberOfLines={isCompact ? 2 : 3}
        style={styles.name}
      >
        {summary.name}
      </AppText>
      {summary.isPinned && (
        <Icon name="pin" size={isCompact ? 16 : 20} color={colors.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 5 },
  name: { flexShrink: 1, minWidth: 0 },
});

import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useIsOnline } from '../../../components/useIsOnline';
import { colors, radii, sizes } from '../../../constants/theme';
import { ROW_INSET } from '../MediaRow';

interface ResultsBarProps {
  summary: string;
  action?: ReactNode;
  isSearching?: boolean;
}

/** The line above a list. Its height is constant, so that no row moves. */
export function ResultsBar({
  summary,
  action,
  isSearching = false,
}: ResultsBarProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <View style={styles.bar}>
      <View style={styles.status}>
        {summary !== '' && (
          <AppText variant="secondary" maxFontSizeMultiplier={1.5}>
            {summary}
          </AppText>
        )}
        {isSearching && (
          <ActivityIndicator
            aria-label="Searching Apple Music"
            color={colors.secondaryText}
          />
        )}
        {!isOnline && (
          <View style={styles.offlineLabel}>
            <Icon name="cloud-off-outline" size={15} color={colors.warning} />
            <AppText
              variant="secondary"
              color={colors.warning}
              maxFontSizeMultiplier={1.5}
            >
              Offline
            </AppText>
          </View>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    marginBottom: -8,
    marginTop: -4,
    minHeight: sizes.touchTarget,
    paddingLeft: ROW_INSET,
  },
  status: {
    alignItems: 'center',
    columnGap: 8,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  offlineLabel: {
    alignItems: 'center',
    backgroundColor: colors.warningCard,
    borderRadius: radii.full,
    flexDirection: 'row',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
});

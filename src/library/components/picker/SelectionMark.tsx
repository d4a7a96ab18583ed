import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { colors, radii } from '../../../constants/theme';

const MARK_SIZE = 28;

interface SelectionMarkProps {
  isSelected: boolean;
  /** Shown instead of a check mark. */
  position?: number;
}

export function SelectionMark({
  isSelected,
  position,
}: SelectionMarkProps): ReactElement {
  if (!isSelected) return <View style={[styles.mark, styles.unselected]} />;
  return (
    <View style={[styles.mark, styles.selected]}>
      {position === undefined ? (
        <Icon name="check-bold" size={17} color={colors.textOnAccent} />
      ) : (
        <AppText
          variant="secondary"
          color={colors.textOnAccent}
          isTabular
          maxFontSizeMultiplier={1.3}
          style={styles.position}
        >
          {position}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    borderRadius: radii.full,
    justifyContent: 'center',
    minHeight: MARK_SIZE,
    minWidth: MARK_SIZE,
  },
  unselected: { borderColor: colors.disabledText, borderWidth: 1.5 },
  selected: { backgroundColor: colors.accent, paddingHorizontal: 5 },
  position: { fontWeight: '700' },
});

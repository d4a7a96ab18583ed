import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '../../../src/components/AppText';
import { IconButton } from '../../../src/components/IconButton';
import { colors, radii } from '../../../src/constants/theme';
import { formatCount } from '../../../src/formatting/formatCount';
import type { Preview } from '../preview';

const MAX_SHOWN_LENGTH = 10_000;

/** Stands in for the share sheet, and for the apps that Splitbeat opens. */
export function SystemSheetView({
  preview: { sheetStore },
}: {
  preview: Preview;
}): ReactElement | null {
  const { sheet } = useStore(sheetStore);
  const { bottom } = useSafeAreaInsets();
  if (!sheet) return null;
  const hiddenLength = sheet.content.length - MAX_SHOWN_LENGTH;

  return (
    <View role="dialog" aria-label={sheet.title} style={styles.backdrop}>
      <View style={[styles.sheet, { paddingBottom: bottom + 16 }]}>
        <View style={styles.header}>
          <View style={styles.title}>
            <AppText variant="headline">{sheet.title}</AppText>
            <AppText variant="secondary">Preview of a system screen</AppText>
          </View>
          <IconButton
            icon="close"
            label="Close system screen"
            onPress={() => sheetStore.setState({ sheet: null })}
          />
        </View>
        <ScrollView style={styles.page} contentContainerStyle={styles.content}>
          <AppText selectable variant="secondary" color={colors.text}>
            {sheet.content.slice(0, MAX_SHOWN_LENGTH)}
          </AppText>
          {hiddenLength > 0 && (
            <AppText variant="secondary">
              … and {formatCount(hiddenLength, 'more character')}
            </AppText>
          )}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.backdrop,
    justifyContent: 'flex-end',
  },
  sheet: {
    backgroundColor: colors.separator,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    gap: 14,
    maxHeight: '80%',
    padding: 16,
  },
  header: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  title: { flex: 1, gap: 2, paddingLeft: 4 },
  page: { backgroundColor: colors.card, borderRadius: 16 },
  content: { gap: 8, padding: 16 },
});

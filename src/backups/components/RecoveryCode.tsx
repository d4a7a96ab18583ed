import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useIsLargeText } from '../../components/useIsLargeText';
import { colors } from '../../constants/theme';
import { useAppModules } from '../../contexts/AppModulesContext';

/** Shows `code` in its groups, with a button that opens the share sheet to save it. */
export function RecoveryCode({ code }: { code: string }): ReactElement {
  const { reportError, services } = useAppModules();
  const groupWidth = useIsLargeText() ? '50%' : '25%';
  const groups = code.split('-');
  // Without the spaces, VoiceOver pronounces a group as a word.
  const spokenCode = groups.map(group => [...group].join(' ')).join(', ');

  const shareCode = (): Promise<void> =>
    services.shareSheet
      .shareText(`Splitbeat recovery code: ${code}`)
      .catch((error: unknown) =>
        reportError('The share sheet couldn’t be opened.', error),
      );

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={`Recovery code: ${spokenCode}`}
        style={styles.groups}
      >
        {groups.map((group, index) => (
          <AppText
            key={index}
            isTabular
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.4}
            numberOfLines={1}
            variant="headline"
            color={colors.elapsedTime}
            style={[styles.group, { width: groupWidth }]}
          >
            {group}
          </AppText>
        ))}
      </View>
      <Button
        isCompact
        icon="export-variant"
        label="Save code"
        onPress={shareCode}
        variant="glass"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 12 },
  groups: {
    backgroundColor: colors.background,
    borderCurve: 'continuous',
    borderRadius: 18,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 6,
    paddingVertical: 14,
    rowGap: 8,
  },
  group: { letterSpacing: 0.4, textAlign: 'center' },
});

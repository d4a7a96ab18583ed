import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../components/announceText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useIsLargeText } from '../../components/useIsLargeText';
import { colors } from '../../constants/theme';
import type { PauseNotice } from './pauseNotices';

/** Says why the run is paused although nobody pressed Pause. */
export function RunNotice({ icon, message, title }: PauseNotice): ReactElement {
  const isLargeText = useIsLargeText();
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card accessible role="alert" color={colors.glass} style={styles.card}>
      {!isLargeText && <Icon name={icon} color={colors.warning} />}
      <View style={styles.lines}>
        <AppText variant="label" maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <AppText
          variant="secondary"
          color={colors.secondaryTextOnTint}
          maxFontSizeMultiplier={1.3}
        >
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingVertical: 7,
  },
  lines: { flex: 1, gap: 1 },
});

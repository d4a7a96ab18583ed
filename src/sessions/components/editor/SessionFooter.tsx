import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FloatingPanel } from '../../../components/FloatingPanel';
import { colors } from '../../../constants/theme';
import { formatCount } from '../../../formatting/formatCount';
import { formatEstimate } from '../../models/estimate';
import {
  formatInvalidBlockCount,
  formatSessionSize,
  type SessionSummary,
} from '../../models/sessionSummary';

interface SessionFooterProps {
  canRun: boolean;
  onRun: () => void;
  summary: SessionSummary;
}

export function SessionFooter({
  canRun,
  onRun,
  summary,
}: SessionFooterProps): ReactElement {
  const navigation = useNavigation();
  const { estimate, isEstimatePending } = summary;
  const problemText = formatInvalidBlockCount(summary);
  const hasNoEstimate = isEstimatePending || summary.blockCount === 0;
  const isReady = summary.isValid && !isEstimatePending;

  return (
    <FloatingPanel>
      <View accessible style={styles.totals}>
        <AppText variant="title">
          {hasNoEstimate
            ? formatSessionSize(summary)
            : formatEstimate(estimate)}
        </AppText>
        <AppText
          variant="callout"
          color={colors.secondaryText}
          maxFontSizeMultiplier={1.4}
        >
          {isEstimatePending
            ? 'Waiting for your library'
            : formatCount(estimate.trackCount, 'track')}
          {problemText !== null && ` · ${problemText}`}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          isDisabled={!isReady}
          label="Preview"
          onPress={() =>
            navigation.navigate('Preview', { sessionId: summary.id })
          }
          style={styles.button}
          variant="secondary"
        />
        <Button
          icon="play"
          isDisabled={!isReady || !canRun}
          label="Run"
          onPress={onRun}
          style={styles.button}
        />
      </View>
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  totals: {
    alignItems: 'baseline',
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: 8,
  },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});

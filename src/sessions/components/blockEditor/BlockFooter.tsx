import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FloatingPanel } from '../../../components/FloatingPanel';
import { endRules } from '../../../constants/endRules';
import { formatCount } from '../../../formatting/formatCount';
import { useLibraryLookup } from '../../../library/hooks/useLibraryLookup';
import { estimateBlock, formatEstimate } from '../../models/estimate';
import type { Block } from '../../models/session';

interface BlockFooterProps {
  block: Block;
  canSave: boolean;
  onSave: () => void;
}

export function BlockFooter({
  block,
  canSave,
  onSave,
}: BlockFooterProps): ReactElement {
  const estimate = estimateBlock(block, useLibraryLookup());
  return (
    <FloatingPanel style={styles.panel}>
      <View accessible style={styles.estimate}>
        <AppText variant="title" maxFontSizeMultiplier={1.2}>
          {formatEstimate(estimate)}
        </AppText>
        <AppText variant="secondary" maxFontSizeMultiplier={1.4}>
          {formatCount(estimate.trackCount, 'track')}
        </AppText>
      </View>
      <Button
        isDisabled={!canSave}
        label="Save"
        onPress={onSave}
        style={styles.button}
        tint={endRules[block.endRule].color}
      />
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', flexDirection: 'row', gap: 16 },
  estimate: { flexShrink: 1, minWidth: 116, paddingLeft: 8 },
  button: { flexBasis: 100, flexGrow: 1 },
});

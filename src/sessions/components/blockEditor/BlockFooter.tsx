import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FloatingPanel } from '../../../components/FloatingPanel';
import { efforts } from '../../../constants/efforts';
import { colors } from '../../../constants/theme';
import { formatCount } from '../../../formatting/formatCount';
import { useLibraryLookup } from '../../../library/hooks/useLibraryLookup';
import { estimateBlock, formatPlannedTime } from '../../models/estimate';
import type { Block } from '../../models/session';
import { validateBlockSettings } from '../../models/validation';

function BlockEstimate({ block }: { block: Block }): ReactElement {
  const lookup = useLibraryLookup();
  const estimate = estimateBlock(block, lookup);
  if (estimate.trackCount === 0) {
    return (
      <AppText
        variant="label"
        color={colors.secondaryText}
        maxFontSizeMultiplier={1.2}
      >
        {validateBlockSettings(block) === null
          ? 'Nothing to play'
          : 'No songs yet'}
      </AppText>
    );
  }
  return (
    <>
      <AppText variant="title" maxFontSizeMultiplier={1.2}>
        {formatPlannedTime({ blocks: [block], repeatGroups: [] }, lookup)}
      </AppText>
      <AppText variant="secondary" maxFontSizeMultiplier={1.4}>
        {formatCount(estimate.trackCount, 'track')}
      </AppText>
    </>
  );
}

interface BlockFooterProps {
  block: Block;
  /** Why the block cannot be saved. Its field can be out of view. */
  error: string | null;
  onSave: () => void;
}

export function BlockFooter({
  block,
  error,
  onSave,
}: BlockFooterProps): ReactElement {
  return (
    <FloatingPanel style={styles.panel}>
      <View accessible style={styles.estimate}>
        {error === null ? (
          <BlockEstimate block={block} />
        ) : (
          <AppText
            variant="label"
            color={colors.destructive}
            maxFontSizeMultiplier={1.2}
          >
            {error}
          </AppText>
        )}
      </View>
      <Button
        isDisabled={error !== null}
        label="Save"
        onPress={onSave}
        style={styles.button}
        tint={efforts[block.effort].color}
      />
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', flexDirection: 'row', gap: 16 },
  estimate: { flexShrink: 1, minWidth: 84, paddingLeft: 8 },
  button: { flexBasis: 100, flexGrow: 1 },
});

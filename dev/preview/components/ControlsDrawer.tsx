import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../src/components/AppText';
import { IconButton } from '../../../src/components/IconButton';
import { colors, radii, spacing } from '../../../src/constants/theme';
import { PreviewPanel, type PreviewPanelProps } from './PreviewPanel';

/** Opens the control panel from a handle on the right edge, where the app fills the screen. */
export function ControlsDrawer(props: PreviewPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { top, bottom } = useSafeAreaInsets();

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open preview controls"
        hitSlop={{ left: 16 }}
        onPress={() => setIsOpen(true)}
        style={styles.handleArea}
      >
        <View style={styles.handle} />
      </Pressable>
    );
  }
  return (
    <View style={[styles.drawer, { paddingTop: top }]}>
      <View style={styles.header}>
        <AppText role="heading" variant="title">
          Preview controls
        </AppText>
        <IconButton
          icon="close"
          label="Close preview controls"
          onPress={() => setIsOpen(false)}
        />
      </View>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottom + spacing.cardInset },
        ]}
      >
        <PreviewPanel {...props} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The handle is as wide as the margin beside the app's cards, so it covers none.
  handleArea: {
    alignItems: 'center',
    height: 72,
    justifyContent: 'center',
    position: 'absolute',
    right: 0,
    top: '42%',
    width: spacing.cardInset,
  },
  handle: {
    backgroundColor: colors.disabledText,
    borderRadius: radii.full,
    height: 44,
    width: 4,
  },
  drawer: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.cardInset,
    paddingLeft: spacing.textInset,
  },
  content: { paddingHorizontal: spacing.cardInset },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../src/components/AppText';
import { colors, spacing } from '../../../src/constants/theme';
import { formatCount } from '../../../src/formatting/formatCount';
import type { PickFile } from '../../fakeFileStore';
import { WatchSimulator } from '../../watch/WatchSimulator';
import type { Preview } from '../preview';
import { WatchAlert } from './BlockAlertViews';
import {
  MusicServiceSection,
  PhoneSection,
  PlaybackSection,
  WatchSection,
} from './ConditionSections';
import { CuesSection } from './CuesSection';
import { PanelActions, PanelSection } from './PanelParts';

export interface PreviewPanelProps {
  preview: Preview;
  pickFile: PickFile;
}

function DataSection({ preview, pickFile }: PreviewPanelProps): ReactElement {
  const { catalog, errorMessage } = useStore(preview.store);

  async function loadCatalog(): Promise<void> {
    const file = await pickFile();
    if (file) await preview.loadCatalogFile(file);
  }

  async function openPlan(): Promise<void> {
    const file = await pickFile();
    if (file) preview.device.files.openFile(file);
  }

  return (
    <PanelSection icon="database" title="Data">
      <AppText variant="secondary">
        {formatCount(catalog.tracks.length, 'song')} and{' '}
        {formatCount(catalog.playlists.length, 'playlist')} in the library
      </AppText>
      <PanelActions
        actions={[
          {
            icon: 'file-music',
            label: 'Load a catalog file',
            onPress: loadCatalog,
          },
          {
            icon: 'file-import',
            label: 'Open a .splitbeat file',
            onPress: openPlan,
          },
          {
            icon: 'cellphone-remove',
            label: 'Fresh install',
            onPress: preview.reinstallApp,
          },
          {
            icon: 'backup-restore',
            label: 'Restore sample data',
            onPress: preview.restoreSampleData,
          },
        ]}
      />
      {errorMessage !== null && (
        <AppText role="alert" variant="secondary" color={colors.destructive}>
          {errorMessage}
        </AppText>
      )}
    </PanelSection>
  );
}

/** The watch simulator and the controls of the fakes, in two columns where they fit. */
export function PreviewPanel(props: PreviewPanelProps): ReactElement {
  const { preview } = props;
  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <View testID="watch" style={styles.watch}>
          <WatchSimulator
            bridge={preview.watchBridge}
            clock={preview.clock}
            onRaiseWrist={() => preview.configure({ isWristLowered: false })}
          />
          <WatchAlert preview={preview} />
        </View>
        <WatchSection preview={preview} />
        <PlaybackSection preview={preview} />
        <DataSection {...props} />
      </View>
      <View style={styles.column}>
        <CuesSection preview={preview} />
        <MusicServiceSection preview={preview} />
        <PhoneSection preview={preview} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
  column: {
    flexBasis: 320,
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.cardGap,
  },
  watch: { alignSelf: 'center' },
});

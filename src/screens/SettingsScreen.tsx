import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { ListGroup, ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { colors } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import type { ScreenProps } from '../contexts/routes';
import { CueSettingsGroup } from '../cues/components/CueSettingsGroup';
import { HiddenTracksRow } from '../hiddenTracks/components/HiddenTracksRow';
import { BackupsRow } from '../settings/components/BackupsRow';
import { ConnectionStatuses } from '../settings/components/ConnectionStatuses';
import { DeleteAllDataButton } from '../settings/components/DeleteAllDataButton';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { appVersion } = useServices();

  return (
    <Screen largeTitle="Settings">
      <ConnectionStatuses />
      <CueSettingsGroup />
      <ListGroup>
        <HiddenTracksRow onPress={() => navigation.navigate('HiddenTracks')} />
        <BackupsRow onPress={() => navigation.navigate('Backups')} />
        <ListRow
          icon="pulse"
          iconColor={colors.watch}
          label="Diagnostics"
          onPress={() => navigation.navigate('Diagnostics')}
        />
        <ListRow
          detail="What is stored, and where"
          icon="shield-lock-outline"
          label="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
      <DeleteAllDataButton onDeleted={() => navigation.popTo('Sessions')} />
      <AppText variant="secondary" style={styles.version}>
        Splitbeat {appVersion}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: 12, textAlign: 'center' },
});

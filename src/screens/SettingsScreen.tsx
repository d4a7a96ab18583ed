import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ListGroup, ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { endRules } from '../constants/endRules';
import { useServices } from '../contexts/ServicesContext';
import type { ScreenProps } from '../contexts/routes';
import { BackupsRow } from '../settings/components/BackupsRow';
import { ConnectionStatuses } from '../settings/components/ConnectionStatuses';
import { useDeleteAllData } from '../settings/hooks/useDeleteAllData';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { appVersion } = useServices();
  const deleteAllData = useDeleteAllData();

  async function handleDeletePress(): Promise<void> {
    if (await deleteAllData()) navigation.popTo('Sessions');
  }

  return (
    <Screen largeTitle="Settings">
      <ConnectionStatuses />
      <ListGroup>
        <BackupsRow onPress={() => navigation.navigate('Backups')} />
        <ListRow
          icon="pulse"
          iconColor={endRules.manual.color}
          label="Diagnostics"
          onPress={() => navigation.navigate('Diagnostics')}
        />
      </ListGroup>
      <Button
        icon="trash-can-outline"
        label="Delete all data"
        onPress={handleDeletePress}
        style={styles.deleteButton}
        variant="destructive"
      />
      <AppText variant="secondary" style={styles.version}>
        Splitbeat {appVersion}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginTop: 12 },
  version: { marginTop: 12, textAlign: 'center' },
});

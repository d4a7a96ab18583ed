import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListGroup, ListRow } from '../components/ListRow';
import { NoteCard } from '../components/NoteCard';
import { Screen } from '../components/Screen';
import { colors } from '../constants/theme';
import { useAppModules } from '../contexts/AppModulesContext';

export function PrivacyScreen(): ReactElement {
  const { backups, reportError, services } = useAppModules();
  const { backupEndpoint, privacyPolicyUrl, systemLinks } = services;
  const isBackingUp = useStore(
    backups.store,
    state => state.settings.backupsEnabled,
  );

  const openPolicy = (url: string): Promise<void> =>
    systemLinks
      .openWebPage(url)
      .catch((error: unknown) =>
        reportError('The page couldn’t be opened.', error),
      );

  return (
    <Screen largeTitle="Privacy">
      <NoteCard
        icon="account-off-outline"
        iconColor={colors.accent}
        title="No account, no tracking"
        text="Splitbeat has no sign-in, ads or analytics. Nobody sees your diagnostics unless you export them."
      />
      <NoteCard
        icon="cellphone"
        iconColor={colors.elapsedTime}
        title="On this iPhone"
        text="Your sessions, history, diagnostics and a list of your songs and playlists. Your iPhone’s own backup includes them, and your watch shows your sessions and the current run."
      />
      {backupEndpoint && (
        <NoteCard
          icon="cloud-lock-outline"
          iconColor={colors.trackCount}
          title={
            isBackingUp ? 'On the backup service' : 'If you turn on backups'
          }
          text="The backup service keeps your 10 newest backups until you delete them. Only your recovery code can decrypt them. The service sees their size and time, and your IP address."
        />
      )}
      {privacyPolicyUrl !== null && (
        <ListGroup>
          <ListRow
            icon="open-in-new"
            iconColor={colors.secondaryText}
            label="Privacy policy"
            onPress={() => openPolicy(privacyPolicyUrl)}
          />
        </ListGroup>
      )}
    </Screen>
  );
}

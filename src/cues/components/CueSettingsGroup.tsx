import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListGroup, ListRow } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import { colors } from '../../constants/theme';
import { useAppModules } from '../../contexts/AppModulesContext';
import { useOpenAppSettings } from '../../library/access/useOpenAppSettings';
import { getBlockAlertsStatus } from '../models/cueSettings';

export function CueSettingsGroup(): ReactElement {
  const { cues } = useAppModules();
  const openAppSettings = useOpenAppSettings();
  const alertsStatus = useStore(cues.store, getBlockAlertsStatus);
  const keepsScreenAwake = useStore(
    cues.store,
    state => state.settings.keepsScreenAwake,
  );

  const isRefused = alertsStatus === 'refused';

  return (
    <ListGroup>
      <Toggle
        detail="On your watch or lock screen"
        icon="bell-ring-outline"
        label="Block alerts"
        onChange={isRefused ? openAppSettings : cues.setBlockAlertsEnabled}
        value={alertsStatus === 'on'}
      />
      {isRefused && (
        <ListRow
          detail="Block alerts need them. They’re off for Splitbeat in the Settings app."
          icon="alert-circle-outline"
          iconColor={colors.warning}
          label="Allow notifications"
          onPress={openAppSettings}
        />
      )}
      <Toggle
        detail="While Now Playing is open"
        icon="brightness-6"
        label="Keep screen awake"
        onChange={cues.setKeepsScreenAwake}
        value={keepsScreenAwake}
      />
    </ListGroup>
  );
}

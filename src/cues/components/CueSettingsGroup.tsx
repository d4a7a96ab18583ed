import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import { useAppModules } from '../../contexts/AppModulesContext';
import { getBlockAlertsStatus } from '../models/cueSettings';

export function CueSettingsGroup(): ReactElement {
  const { cues, services } = useAppModules();
  const { openAppSettings } = services.systemLinks;
  const alertsStatus = useStore(cues.store, getBlockAlertsStatus);
  const keepsScreenAwake = useStore(
    cues.store,
    state => state.settings.keepsScreenAwake,
  );

  return (
    <>
      <ListGroup>
        <Toggle
          detail="Each change, on your watch or lock screen"
          icon="bell-ring-outline"
          label="Block alerts"
          onChange={
            alertsStatus === 'refused'
              ? openAppSettings
              : cues.setBlockAlertsEnabled
          }
          value={alertsStatus === 'on'}
        />
        <Toggle
          detail="While Now Playing shows a workout"
          icon="brightness-6"
          label="Keep screen awake"
          onChange={cues.setKeepsScreenAwake}
          value={keepsScreenAwake}
        />
      </ListGroup>
      {alertsStatus === 'refused' && (
        <Banner
          icon="bell-off-outline"
          title="Notifications are off"
          message="Allow them for Splitbeat to get block alerts."
          action={{ label: 'Open Settings', onPress: openAppSettings }}
        />
      )}
    </>
  );
}

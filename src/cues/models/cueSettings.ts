import { z } from 'zod';

import type { NotificationPermission } from '../../services/cueServices';
import { defineRecordFormat } from '../../storage/recordFormat';

const cueSettingsSchema = z.object({
  /** Null until the user has answered the offer or used the switch. */
  blockAlertsChoice: z.enum(['on', 'off']).nullable(),
  keepsScreenAwake: z.boolean(),
});

/** They describe one phone, like its notification permission, so no backup holds them. */
export const cueSettingsFormat = defineRecordFormat(cueSettingsSchema);

export type CueSettings = z.infer<typeof cueSettingsSchema>;

export const defaultCueSettings: CueSettings = {
  blockAlertsChoice: null,
  keepsScreenAwake: true,
};

export interface CueState {
  settings: CueSettings;
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  isNowPlayingVisible: boolean;
}

/** `refused` turns into `on` once the user allows notifications in the Settings app. */
export function getBlockAlertsStatus({
  settings,
  permission,
}: CueState): 'on' | 'off' | 'refused' {
  if (settings.blockAlertsChoice !== 'on') return 'off';
  if (permission === 'granted') return 'on';
  return permission === 'denied' ? 'refused' : 'off';
}

export function canOfferBlockAlerts({
  settings,
  permission,
}: CueState): boolean {
  return settings.blockAlertsChoice === null && permission === 'notDetermined';
}

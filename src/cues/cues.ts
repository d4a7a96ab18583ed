import { createStore, type StoreApi } from 'zustand/vanilla';

import { isRunActive, type RunState } from '../playback/models/runState';
import type { Unsubscribe } from '../utils/emitter';
import { getErrorMessage } from '../utils/getErrorMessage';
import { createTaskDeferrer } from '../utils/taskDeferrer';
import { createAlertSync } from './blockAlerts';
import type { CueDependencies } from './cueDependencies';
import { createCueScheduler } from './cueScheduler';
import {
  cueSettingsFormat,
  defaultCueSettings,
  getBlockAlertsStatus,
  type CueSettings,
  type CueState,
} from './models/cueSettings';

const SETTINGS_KEY = 'cueSettings';

/** Follows the run with sounds and block alerts, and keeps the screen awake. */
export interface Cues {
  store: StoreApi<CueState>;
  load(): Promise<void>;
  start(): void;
  stop(): void;
  /** Turning them on asks for the notification permission. */
  setBlockAlertsEnabled(isEnabled: boolean): Promise<void>;
  setKeepsScreenAwake(keepsScreenAwake: boolean): Promise<void>;
  setNowPlayingVisible(isNowPlayingVisible: boolean): void;
  /** Removes the settings and every alert. Rejects if the settings remain. */
  deleteData(): Promise<void>;
}

export function createCues(dependencies: CueDependencies): Cues {
  const { services, storage, logEvent, reportError, playback } = dependencies;
  const { clock, keepAwake, lifecycle, notifications } = services;
  const store = createStore<CueState>(() => ({
    settings: defaultCueSettings,
    permission: null,
    isNowPlayingVisible: false,
  }));
  const getRun = (): RunState | null => playback.store.getState().run;
  const scheduler = createCueScheduler(dependencies);
  const syncAlerts = createAlertSync(dependencies, () =>
    getBlockAlertsStatus(store.getState()) === 'on' ? getRun() : null,
  );
  const { cancelTask, deferTask } = createTaskDeferrer(
    clock,
    lifecycle.isForeground,
  );
  let unsubscribers: Unsubscribe[] = [];
  let isScreenKeptAwake = false;

  const logFailure = (message: string) => (error: unknown) =>
    logEvent('error', message, { error: getErrorMessage(error) });

  function setScreenKeptAwake(isKeptAwake: boolean): void {
    if (isKeptAwake === isScreenKeptAwake) return;
    isScreenKeptAwake = isKeptAwake;
    keepAwake
      .setScreenKeptAwake(isKeptAwake)
      .catch(logFailure('Keeping the screen awake failed'));
  }

  function updateDevice(): void {
    const { settings, isNowPlayingVisible } = store.getState();
    const run = getRun();
    setScreenKeptAwake(
      settings.keepsScreenAwake &&
        isNowPlayingVisible &&
        run?.status === 'playing',
    );
    // Now Playing shows each change itself, and so does Summary after the end.
    notifications.setShownInForeground(
      isRunActive(run) && !isNowPlayingVisible,
    );
    deferTask(() => void syncAlerts());
  }

  /** Reads the permission, which the Settings app can change, and dismisses the delivered alerts. */
  function refreshNotifications(): void {
    notifications
      .getPermission()
      .then(permission => store.setState({ permission }))
      .catch(logFailure('Reading the notification permission failed'));
    notifications
      .dismissAllNotifications()
      .catch(logFailure('Removing delivered block alerts failed'));
  }

  async function saveSettings(changes: Partial<CueSettings>): Promise<void> {
    const settings = { ...store.getState().settings, ...changes };
    store.setState({ settings });
    await storage
      .writeRecord(SETTINGS_KEY, cueSettingsFormat, settings)
      .catch((error: unknown) =>
        reportError(
          'This setting couldn’t be saved. It lasts until Splitbeat closes.',
          error,
        ),
      );
  }

  return {
    store,
    async load() {
      const settings = await storage
        .readRecord(SETTINGS_KEY, cueSettingsFormat)
        .catch(logFailure('Reading the cue settings failed'));
      if (settings) store.setState({ settings });
    },
    start() {
      unsubscribers = [
        playback.store.subscribe(({ run }, { run: previousRun }) => {
          scheduler.handleRunChange(run, previousRun);
          updateDevice();
        }),
        store.subscribe(updateDevice),
        lifecycle.subscribe(
          isForeground => isForeground && refreshNotifications(),
        ),
      ];
      refreshNotifications();
      updateDevice();
    },
    stop() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      cancelTask();
      scheduler.stop();
      setScreenKeptAwake(false);
    },
    async setBlockAlertsEnabled(isEnabled) {
      await saveSettings({ blockAlertsChoice: isEnabled ? 'on' : 'off' });
      if (!isEnabled) return;
      try {
        store.setState({ permission: await notifications.requestPermission() });
      } catch (error) {
        reportError('Block alerts couldn’t be turned on.', error);
      }
    },
    setKeepsScreenAwake: keepsScreenAwake => saveSettings({ keepsScreenAwake }),
    setNowPlayingVisible: isNowPlayingVisible =>
      store.setState({ isNowPlayingVisible }),
    async deleteData() {
      store.setState({ settings: defaultCueSettings });
      await Promise.all([
        storage.removeRecords([SETTINGS_KEY]),
        syncAlerts(),
        notifications.dismissAllNotifications(),
      ]);
    },
  };
}

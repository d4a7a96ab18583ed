import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { version } from '../../package.json';
import { sendHttpRequest } from '../../src/services/adapters/sendHttpRequest';
import { createBackgroundTasks } from '../../src/services/adapters/backgroundTasks';
import type { KeyValueStore, Services } from '../../src/services/services';
import { defineRecordFormat } from '../../src/storage/recordFormat';
import { createRecordStorage } from '../../src/storage/recordStorage';
import type { Clock } from '../../src/utils/clock';
import { createFakeCueAudio, type FakeCueAudio } from '../fakeCueAudio';
import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from '../fakeDeviceServices';
import {
  createFakeMusicProvider,
  type FakeMusicProvider,
} from '../fakeMusicProvider';
import {
  createFakeNotifications,
  type FakeNotifications,
} from '../fakeNotifications';
import { createFakeWatchBridge } from '../fakeWatchBridge';
import { createCoverUri } from '../samples/coverArt';
import { defaultCatalog } from '../samples/defaultCatalog';
import { createSuspendableClock } from '../suspendableClock';
import { defaultSettings, type PreviewSettings } from './previewSettings';
import { createScaledClock, type ScaledClock } from './scaledClock';

const secretFormat = defineRecordFormat(z.string());

/** What iOS would show over the app: the share sheet or another app. */
interface SystemSheet {
  title: string;
  content: string;
}

export interface SimulatedPhone {
  clock: ScaledClock;
  /** Its timers wait while the app is suspended. */
  appClock: Clock;
  cueAudio: FakeCueAudio;
  device: FakeDeviceServices;
  music: FakeMusicProvider;
  notifications: FakeNotifications;
  watchBridge: ReturnType<typeof createFakeWatchBridge>;
  services: Services;
  /** Each change is applied to the fakes. */
  settingsStore: StoreApi<PreviewSettings>;
  sheetStore: StoreApi<{ sheet: SystemSheet | null }>;
}

/** Combines the fakes into the `Services` of one phone that stores its data in `keyValueStore`. */
export function createSimulatedPhone(
  keyValueStore: KeyValueStore,
  backupUrl: string | undefined,
): SimulatedPhone {
  const settingsStore = createStore(() => defaultSettings);
  const sheetStore: SimulatedPhone['sheetStore'] = createStore(() => ({
    sheet: null as SystemSheet | null,
  }));
  const clock = createScaledClock();
  const appClock = createSuspendableClock(clock);
  const device = createFakeDeviceServices(Math.random() * 2 ** 32);
  const cueAudio = createFakeCueAudio(appClock);
  const notifications = createFakeNotifications(clock, device.lifecycle);
  const keychain = createRecordStorage(keyValueStore, 'keychain');
  const watchBridge = createFakeWatchBridge({ clock, appClock });
  const music = createFakeMusicProvider({
    catalog: defaultCatalog,
    clock,
    appClock,
    network: device.network,
    createArtworkUri: createCoverUri,
  });

  function applySettings(
    settings: PreviewSettings,
    previous: PreviewSettings,
  ): void {
    clock.setSpeed(settings.clockSpeed);
    music.configure(settings);
    notifications.configure(settings);
    appClock.setSuspended(settings.isSuspended);
    device.locale.setRegion(settings.regionCode);
    device.network.setOnline(settings.isOnline);
    watchBridge.configure({
      isPhoneLocked: settings.isPhoneLocked,
      isPhoneReachable: settings.isPhoneReachable,
      isWristLowered: settings.isWristLowered,
      messageDelayMs: settings.messageDelayMs,
      status: settings.watchStatus,
    });
    // A user leaves the app to change these, and the app reads them on return.
    const changesAccess =
      settings.refusesAuthorization !== previous.refusesAuthorization ||
      settings.refusesNotifications !== previous.refusesNotifications ||
      settings.subscriptionStatus !== previous.subscriptionStatus;
    if (changesAccess) device.lifecycle.setForeground(false);
    device.lifecycle.setForeground(
      !settings.isSuspended && !settings.isPhoneLocked,
    );
  }
  applySettings(defaultSettings, defaultSettings);
  settingsStore.subscribe(applySettings);
  // A watch that shows the Remote requests the state, which would keep the app awake.
  settingsStore.subscribe(({ isSuspended }, previous) => {
    if (isSuspended !== previous.isSuspended)
      settingsStore.setState({ isWristLowered: isSuspended });
  });

  const showSheet = async (title: string, content: string): Promise<void> =>
    sheetStore.setState({ sheet: { title, content } });

  const showFile = async (uri: string): Promise<void> =>
    showSheet(
      uri.slice(uri.lastIndexOf('/') + 1),
      await device.files.readTextFile(uri),
    );

  const services: Services = {
    ...device,
    ...cueAudio,
    appVersion: version,
    backgroundTasks: createBackgroundTasks(music.nativeModule),
    backupEndpoint: backupUrl
      ? { baseUrl: backupUrl, sendRequest: sendHttpRequest }
      : null,
    clock,
    keyValueStore,
    music: {
      ...music,
      async requestAuthorization() {
        const authorizationStatus = await music.requestAuthorization();
        settingsStore.setState({ authorizationStatus });
        return authorizationStatus;
      },
    },
    notifications: {
      ...notifications,
      async requestPermission() {
        const notificationPermission = await notifications.requestPermission();
        settingsStore.setState({ notificationPermission });
        return notificationPermission;
      },
    },
    privacyPolicyUrl: 'https://splitbeat.test/privacy',
    secretStore: {
      getSecret: key => keychain.readRecord(key, secretFormat),
      setSecret: (key, value) => keychain.writeRecord(key, secretFormat, value),
      deleteSecret: key => keychain.removeRecords([key]),
    },
    shareSheet: {
      shareText: text => showSheet('Shared text', text),
      shareJsonFile: showFile,
      shareSessionFile: showFile,
    },
    systemLinks: {
      openAppSettings: () =>
        showSheet(
          'Settings',
          'An iPhone opens Splitbeat’s page in Settings. Here, turn off “Refuse library access” or “Refuse notifications” in the controls.',
        ),
      openMusicApp: () => showSheet('Music', 'An iPhone opens the Music app.'),
      openWebPage: url => showSheet('Safari', `An iPhone opens ${url}.`),
    },
    watchBridge,
  };

  return {
    appClock,
    clock,
    cueAudio,
    device,
    music,
    notifications,
    watchBridge,
    services,
    settingsStore,
    sheetStore,
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { requireMusicModule } from '../../../modules/splitbeat-music';
import { systemClock } from '../../utils/clock';
import type { Services } from '../services';
import { appLifecycle } from './appLifecycle';
import { parseAppConfig } from './appConfig';
import { createAudioSession } from './audioSession';
import { createBackgroundTasks } from './backgroundTasks';
import { createFileStore } from './fileStore';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { createLocale } from './locale';
import { createNativeMusicProvider } from './music/nativeMusicProvider';
import { createNativeWatchBridge } from './nativeWatchBridge';
import { createNetworkMonitor } from './networkMonitor';
import { createNotifications } from './notifications';
import { randomSource } from './randomSource';
import { secretStore } from './secretStore';
import { sendHttpRequest } from './sendHttpRequest';
import { shareSheet } from './shareSheet';
import { speech } from './speech';
import { systemLinks } from './systemLinks';
import { createTones } from './tones';
import { createUncaughtErrorSource } from './uncaughtErrorSource';

/** Call once: the adapters add system listeners that last as long as the process. */
export function createProductionServices(): Services {
  const uncaughtErrors = createUncaughtErrorSource();
  const { appVersion, backupUrl, privacyPolicyUrl } = parseAppConfig(
    Constants.expoConfig,
  );
  const network = createNetworkMonitor();
  const musicModule = requireMusicModule();
  return {
    appVersion,
    audioSession: createAudioSession(),
    backgroundTasks: createBackgroundTasks(musicModule),
    backupEndpoint:
      backupUrl === null
        ? null
        : { baseUrl: backupUrl, sendRequest: sendHttpRequest },
    clock: systemClock,
    files: createFileStore(),
    haptics,
    keepAwake,
    keyValueStore: AsyncStorage,
    lifecycle: appLifecycle,
    locale: createLocale(appLifecycle),
    music: createNativeMusicProvider({
      nativeModule: musicModule,
      clock: systemClock,
      network,
    }),
    network,
    notifications: createNotifications(),
    privacyPolicyUrl,
    random: randomSource,
    secretStore,
    shareSheet,
    speech,
    systemLinks,
    tones: createTones(),
    uncaughtErrors,
    watchBridge: createNativeWatchBridge(),
  };
}

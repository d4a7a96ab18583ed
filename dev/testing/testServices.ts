import { createBackgroundTasks } from '../../src/services/adapters/backgroundTasks';
import type { Catalog } from '../catalog';
import { createFakeCueAudio } from '../fakeCueAudio';
import { createFakeDeviceServices } from '../fakeDeviceServices';
import { createFakeMusicProvider } from '../fakeMusicProvider';
import { createFakeNotifications } from '../fakeNotifications';
import { createFakeWatchBridge } from '../fakeWatchBridge';
import { createManualClock } from '../manualClock';
import { createMemoryKeyValueStore } from '../memoryKeyValueStore';
import { createSuspendableClock } from '../suspendableClock';
import { TEST_START_MS, testTracks } from './testData';

export interface TestServiceOptions {
  catalog?: Catalog;
  /** The default needs Node. On another engine, pass `flushMicrotasks`. */
  flushPromises?: () => Promise<void>;
  seed?: number;
}

/** Node runs a tick that a microtask has queued only once no microtask is left. */
async function waitForNextTick(): Promise<void> {
  await undefined;
  await new Promise(resolve => process.nextTick(resolve));
}

/** The services of an online phone with library access and a subscription. */
export function createTestServices({
  catalog = { tracks: testTracks, playlists: [] },
  flushPromises = waitForNextTick,
  seed = 1,
}: TestServiceOptions = {}) {
  const systemClock = createManualClock(TEST_START_MS, flushPromises);
  const clock = {
    ...systemClock,
    ...createSuspendableClock(systemClock),
    systemClock,
  };
  const device = createFakeDeviceServices(seed);
  const music = createFakeMusicProvider({
    catalog,
    clock: systemClock,
    appClock: clock,
    network: device.network,
  });
  music.configure({ authorizationStatus: 'authorized' });
  return {
    ...device,
    ...createFakeCueAudio(clock),
    appVersion: '1.0.0',
    backgroundTasks: createBackgroundTasks(music.nativeModule),
    backupEndpoint: null,
    clock,
    keyValueStore: createMemoryKeyValueStore(),
    music,
    notifications: createFakeNotifications(systemClock, device.lifecycle),
    privacyPolicyUrl: 'https://splitbeat.test/privacy',
    watchBridge: createFakeWatchBridge({ clock: systemClock, appClock: clock }),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;

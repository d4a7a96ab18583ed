import { createSeededRandom } from '../src/utils/seededRandom';
import { createEmitter, type Emitter } from '../src/utils/emitter';
import type { KeepAwake } from '../src/services/cueServices';
import type {
  AppLifecycle,
  AudioSession,
  HapticKind,
  Haptics,
  NetworkMonitor,
  RandomSource,
  SecretStore,
  ShareSheet,
  SystemLinks,
} from '../src/services/services';
import { createFakeFileStore, type FakeFileStore } from './fakeFileStore';
import { createFakeLocale, type FakeLocale } from './fakeLocale';

type SharedItem =
  | { kind: 'text'; content: string }
  | { kind: 'file'; uri: string; content: string };

/** Fakes of the small device services. Each records what the app asked of it. */
export interface FakeDeviceServices {
  audioSession: AudioSession & { isDucked: boolean };
  files: FakeFileStore;
  haptics: Haptics & { triggeredKinds: HapticKind[] };
  keepAwake: KeepAwake & { isScreenKeptAwake: boolean };
  lifecycle: AppLifecycle & { setForeground(isForeground: boolean): void };
  locale: FakeLocale;
  network: NetworkMonitor & { setOnline(isOnline: boolean): void };
  random: RandomSource;
  secretStore: SecretStore & { secretsByKey: Map<string, string> };
  shareSheet: ShareSheet & { sharedItems: SharedItem[] };
  systemLinks: SystemLinks & { openedLinks: string[] };
  uncaughtErrors: Emitter<unknown>;
}

function createObservableFlag(): Emitter<boolean> & { getValue(): boolean } {
  const emitter = createEmitter<boolean>();
  let value = true;
  return {
    getValue: () => value,
    subscribe: emitter.subscribe,
    emit(nextValue) {
      if (nextValue === value) return;
      value = nextValue;
      emitter.emit(value);
    },
  };
}

function createSeededRandomSource(seed: number): RandomSource {
  const random = createSeededRandom(seed);
  const createSeed = (): number => Math.floor(random() * 2 ** 32);
  return {
    createSeed,
    createId: () => `${createSeed().toString(36)}-${createSeed().toString(36)}`,
    getRandomBytes: byteCount =>
      Uint8Array.from({ length: byteCount }, () => createSeed() % 256),
  };
}

export function createFakeDeviceServices(seed: number): FakeDeviceServices {
  const foreground = createObservableFlag();
  const online = createObservableFlag();
  const files = createFakeFileStore();
  const secretsByKey = new Map<string, string>();
  const triggeredKinds: HapticKind[] = [];
  const sharedItems: SharedItem[] = [];
  const openedLinks: string[] = [];
  const audioSession = {
    isDucked: false,
    async setDucked(isDucked: boolean) {
      audioSession.isDucked = isDucked;
    },
  };
  const keepAwake = {
    isScreenKeptAwake: false,
    async setScreenKeptAwake(isKeptAwake: boolean) {
      keepAwake.isScreenKeptAwake = isKeptAwake;
    },
  };

  async function shareFile(uri: string): Promise<void> {
    sharedItems.push({
      kind: 'file',
      uri,
      content: await files.readTextFile(uri),
    });
  }

  return {
    audioSession,
    files,
    haptics: {
      triggeredKinds,
      triggerHaptic: kind => void triggeredKinds.push(kind),
    },
    keepAwake,
    lifecycle: {
      isForeground: foreground.getValue,
      setForeground: foreground.emit,
      subscribe: foreground.subscribe,
    },
    locale: createFakeLocale(),
    network: {
      isOnline: online.getValue,
      setOnline: online.emit,
      subscribe: online.subscribe,
    },
    random: createSeededRandomSource(seed),
    secretStore: {
      secretsByKey,
      getSecret: async key => secretsByKey.get(key) ?? null,
      setSecret: async (key, value) => void secretsByKey.set(key, value),
      deleteSecret: async key => void secretsByKey.delete(key),
    },
    shareSheet: {
      sharedItems,
      shareText: async content =>
        void sharedItems.push({ kind: 'text', content }),
      shareJsonFile: shareFile,
      shareSessionFile: shareFile,
    },
    systemLinks: {
      openedLinks,
      openAppSettings: async () => void openedLinks.push('appSettings'),
      openMusicApp: async () => void openedLinks.push('musicApp'),
      openWebPage: async url => void openedLinks.push(url),
    },
    uncaughtErrors: createEmitter(),
  };
}

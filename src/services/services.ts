import type { Clock } from '../utils/clock';
import type { Unsubscribe } from '../utils/emitter';
import type { KeepAwake, Notifications, Speech, Tones } from './cueServices';
import type { SendHttpRequest } from './http';
import type { Locale } from './locale';
import type { MusicProvider } from './musicProvider';
import type { WatchBridge } from './watchBridge';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** The keychain. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface RandomSource {
  createId(): string;
  /** An unsigned 32-bit integer. */
  createSeed(): number;
  getRandomBytes(byteCount: number): Uint8Array;
}

export interface AudioSession {
  /** Lowers the music, where the system allows it, or restores its volume and stops the app's own sounds. */
  setDucked(isDucked: boolean): Promise<void>;
}

export interface BackgroundTasks {
  /** Runs `operation`, and keeps iOS from suspending the app for about 30 s of it. */
  runTask<Result>(
    name: string,
    operation: () => Promise<Result>,
  ): Promise<Result>;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  triggerHaptic(kind: HapticKind): void;
}

export interface NetworkMonitor {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface FileStore {
  /** Writes to the caches directory and resolves to the file's URI. */
  writeTextFile(fileName: string, content: string): Promise<string>;
  /** In bytes. */
  getFileSize(fileUri: string): number;
  readTextFile(fileUri: string): Promise<string>;
  /** Shows the system's file picker. Resolves to the URI of a copy, or to null if the user cancels. */
  pickFile(): Promise<string | null>;
  /** Reports each file that the user opens with the app, also the one that launched it. */
  subscribeToOpenedFiles(listener: (fileUri: string) => void): Unsubscribe;
  /** Deletes the copies of opened files, and what `writeTextFile` and `resolveArtwork` wrote. */
  deleteAllFiles(): Promise<void>;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareJsonFile(fileUri: string): Promise<void>;
  shareSessionFile(fileUri: string): Promise<void>;
}

export interface SystemLinks {
  openAppSettings(): Promise<void>;
  openMusicApp(): Promise<void>;
  openWebPage(url: string): Promise<void>;
}

export interface UncaughtErrorSource {
  subscribe(listener: (error: unknown) => void): Unsubscribe;
}

export interface BackupEndpoint {
  baseUrl: string;
  sendRequest: SendHttpRequest;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  appVersion: string;
  audioSession: AudioSession;
  backgroundTasks: BackgroundTasks;
  /** Null in a build that has no backup service configured. */
  backupEndpoint: BackupEndpoint | null;
  clock: Clock;
  files: FileStore;
  haptics: Haptics;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  lifecycle: AppLifecycle;
  locale: Locale;
  music: MusicProvider;
  network: NetworkMonitor;
  notifications: Notifications;
  /** Null in a build that has none configured. */
  privacyPolicyUrl: string | null;
  random: RandomSource;
  secretStore: SecretStore;
  shareSheet: ShareSheet;
  speech: Speech;
  systemLinks: SystemLinks;
  tones: Tones;
  uncaughtErrors: UncaughtErrorSource;
  watchBridge: WatchBridge;
}

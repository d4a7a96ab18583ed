import { createNativeMusicProvider } from '../src/services/adapters/music/nativeMusicProvider';
import type { MusicProvider } from '../src/services/musicProvider';
import type { CatalogTrack } from './catalog';
import {
  createScriptedMusicModule,
  type ScriptedModuleOptions,
  type ScriptedMusicModule,
} from './music/scriptedModule';
import { createForeignEntry, type PlayLogEntry } from './music/scriptedPlayer';

/** The production adapter, with controls for what happens to the player outside the app. */
export interface FakeMusicProvider
  extends MusicProvider, Pick<ScriptedMusicModule, 'configure' | 'setCatalog'> {
  nativeModule: ScriptedMusicModule;
  pressSystemNext(): void;
  pressSystemPrevious(): void;
  /** Also stands for an interruption, such as a call. */
  pressSystemPause(): void;
  pressSystemPlay(): void;
  seekTo(positionSec: number): void;
  playExternalTrack(title: string): void;
  /** Empties the player, as the termination of the app does. */
  terminatePlayer(): void;
  getPlayLog(): PlayLogEntry[];
  /** Null while the player is stopped. */
  getCurrentTrack(): CatalogTrack | null;
  getPositionSec(): number;
  getStatus(): 'playing' | 'paused' | 'stopped';
}

export function createFakeMusicProvider(
  options: ScriptedModuleOptions,
): FakeMusicProvider {
  const nativeModule = createScriptedMusicModule(options);
  const { player } = nativeModule;

  function getStatus(): ReturnType<FakeMusicProvider['getStatus']> {
    const { status } = player.getState();
    return status === 'interrupted' ? 'paused' : status;
  }

  return {
    ...createNativeMusicProvider({
      nativeModule,
      clock: options.appClock,
      network: options.network,
    }),
    nativeModule,
    configure: nativeModule.configure,
    setCatalog: nativeModule.setCatalog,
    pressSystemNext: () => player.moveToNext(),
    pressSystemPrevious: () => player.moveToPrevious(),
    pressSystemPause() {
      if (getStatus() === 'playing') player.setStatus('paused');
    },
    pressSystemPlay() {
      if (player.currentEntry) player.setStatus('playing');
    },
    seekTo: player.seekTo,
    playExternalTrack(title) {
      player.replaceQueue([createForeignEntry(title)]);
      player.setStatus('playing');
      player.startEntry(0);
    },
    terminatePlayer: () => player.replaceQueue([]),
    getPlayLog: player.getPlayLog,
    getCurrentTrack: () =>
      getStatus() === 'stopped' ? null : (player.currentEntry?.track ?? null),
    getPositionSec: () => player.getState().positionSec,
    getStatus,
  };
}

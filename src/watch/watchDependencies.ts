import type { ModuleDependencies } from '../moduleDependencies';
import type { Playback } from '../playback/playback';
import type { Sessions } from '../sessions/sessions';

export interface WatchDependencies extends ModuleDependencies {
  playback: Playback;
  sessions: Sessions;
}

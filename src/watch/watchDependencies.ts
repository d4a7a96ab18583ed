import type { Library } from '../library/library';
import type { ModuleDependencies } from '../moduleDependencies';
import type { Playback } from '../playback/playback';
import type { Sessions } from '../sessions/sessions';

export interface WatchDependencies extends Pick<
  ModuleDependencies,
  'services' | 'logEvent'
> {
  library: Library;
  playback: Playback;
  sessions: Sessions;
}

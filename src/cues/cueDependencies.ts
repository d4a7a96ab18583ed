import type { ModuleDependencies } from '../moduleDependencies';
import type { Playback } from '../playback/playback';

export interface CueDependencies extends ModuleDependencies {
  playback: Playback;
}

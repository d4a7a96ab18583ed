import type { Toasts } from '../components/toastStore';
import type { Diagnostics } from '../diagnostics/diagnostics';
import type { HiddenTracks } from '../hiddenTracks/hiddenTracks';
import type { History } from '../history/history';
import type { Library } from '../library/library';
import type { ModuleDependencies } from '../moduleDependencies';
import type { Playback } from '../playback/playback';
import type { Sessions } from '../sessions/sessions';
import type { GenerationStorage } from '../storage/generationStorage';

export interface BackupDependencies extends ModuleDependencies {
  storage: GenerationStorage;
  diagnostics: Diagnostics;
  hiddenTracks: HiddenTracks;
  history: History;
  library: Library;
  playback: Playback;
  sessions: Sessions;
  toasts: Toasts;
}

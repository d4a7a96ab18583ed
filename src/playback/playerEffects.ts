import type { DiagnosticContext } from '../diagnostics/models/diagnosticEvent';
import type { MusicPlayer } from '../services/musicProvider';
import type { PlayerEffect } from './models/syncPlayer';

export function applyPlayerEffect(
  player: MusicPlayer,
  effect: PlayerEffect,
): Promise<void> {
  switch (effect.type) {
    case 'playTracks':
      return player.playTracks(effect.entries, effect.startPositionSec);
    case 'replaceUpcomingTracks':
      return player.replaceUpcomingTracks(
        effect.currentEntryKey,
        effect.entries,
      );
    default:
      return player[effect.type]();
  }
}

export function describePlayerEffect(effect: PlayerEffect): DiagnosticContext {
  if (!('entries' in effect)) return { command: effect.type };
  return {
    command: effect.type,
    entryCount: effect.entries.length,
    distinctTrackCount: new Set(effect.entries.map(({ track }) => track.id))
      .size,
  };
}

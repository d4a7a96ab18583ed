import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

import type { ToneName, Tones } from '../cueServices';
import { toneAssetIds } from './toneAssets';

// By default a player deactivates the audio session at its end, which would cut the speech that follows.
const createPlayer = (name: ToneName): AudioPlayer =>
  createAudioPlayer(toneAssetIds[name], { keepAudioSessionActive: true });

async function playFromStart(player: AudioPlayer): Promise<void> {
  await player.seekTo(0);
  player.play();
  await new Promise<void>(resolve => {
    const subscription = player.addListener(
      'playbackStatusUpdate',
      ({ didJustFinish }) => {
        if (!didJustFinish) return;
        subscription.remove();
        resolve();
      },
    );
  });
}

/** Loads the tones at once, so that none starts late. */
export function createTones(): Tones {
  const players: Record<ToneName, AudioPlayer> = {
    tick: createPlayer('tick'),
    work: createPlayer('work'),
    rest: createPlayer('rest'),
    end: createPlayer('end'),
  };
  return { playTone: name => playFromStart(players[name]) };
}

// What both version 2 fixtures hold, for `toMatchObject`.

export const expectedVersion2Session = {
  name: 'Tuesday Tempo',
  cueMode: 'tone',
  continuesAfterEnd: true,
  isPinned: true,
  blocks: [
    {
      name: 'Warm-up',
      effort: 'easy',
      endRule: 'songCount',
      endValue: 1,
      trackIds: ['A'],
      startSecByTrackId: { A: 48 },
    },
    {
      name: 'Hard',
      effort: 'max',
      endRule: 'duration',
      endValue: 60,
      isExact: true,
      intervalTimer: { workSec: 20, restSec: 10 },
      trackIds: ['B', 'C'],
      skipsIntros: true,
    },
    { name: 'Recover', endRule: 'finishSignal', playlistId: 'playlist' },
  ],
  repeatGroups: [
    {
      blockIds: ['session-block-2', 'session-block-3'],
      roundCount: 2,
      skipsLastBlock: true,
    },
  ],
};

export const expectedVersion2Run = {
  isStarred: true,
  blocks: [
    { name: 'Warm-up', round: null },
    { name: 'Hard', round: { number: 1, count: 2 } },
    { name: 'Recover', round: { number: 1, count: 2 } },
    { name: 'Hard', round: { number: 2, count: 2 } },
  ],
  playEvents: [
    { track: { id: 'A' }, startSec: 48, playedSec: 20, skipped: true },
    { track: { id: 'B' }, startSec: 30, playedSec: 30, visitIndex: 1 },
  ],
};

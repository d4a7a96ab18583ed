/** The session that both version 1 fixtures hold, for `toMatchObject`. */
export const expectedVersion1Session = {
  name: 'Tuesday Tempo',
  blocks: [
    { type: 'fixed', endRule: 'songCount', endValue: 1, trackIds: ['A'] },
    {
      type: 'fixed',
      endRule: 'duration',
      endValue: 600,
      isExact: false,
      trackIds: ['B', 'C'],
    },
    { type: 'pool', endRule: 'finishSignal', trackIds: ['C', 'D'] },
    {
      type: 'playlist',
      endRule: 'manual',
      playlistId: 'playlist',
      shuffle: true,
    },
  ],
};

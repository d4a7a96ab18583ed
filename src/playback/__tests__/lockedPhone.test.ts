import { queueEnds, simulateWorkout } from '../../../dev/simulateWorkout';

const cases = queueEnds.flatMap((queueEnd, index) => [
  { mode: 'awake' as const, queueEnd, seed: index },
  ...[10, 20, 30].flatMap(seed => [
    { mode: 'withUnlocks' as const, queueEnd, seed: seed + index },
    { mode: 'throughout' as const, queueEnd, seed: seed + index },
  ]),
]);

test.each(cases)(
  'workout $seed ($mode, queue end $queueEnd) records every track and stays silent on unlock',
  async ({ mode, queueEnd, seed }) => {
    expect(await simulateWorkout(seed, mode, queueEnd)).toMatchObject({
      lostTrackCount: 0,
      inventedTrackCount: 0,
      hasStartedSoundOnUnlock: false,
    });
  },
);

test.each(queueEnds)(
  'a workout that is suspended from its first pause stays silent on unlock, with queue end %s',
  async queueEnd => {
    expect(await simulateWorkout(5, 'fromFirstPause', queueEnd)).toMatchObject({
      inventedTrackCount: 0,
      hasStartedSoundOnUnlock: false,
    });
  },
);

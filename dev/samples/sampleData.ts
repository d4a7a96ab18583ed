import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import type { RunRecord } from '../../src/history/models/runRecord';
import type { Session } from '../../src/sessions/models/session';
import {
  createSampleReplay,
  createSampleRun,
  failSampleRun,
} from './sampleRuns';
import {
  easySpin,
  legDay,
  lunchTabata,
  sundayLongRun,
  trackNight,
  tuesdayTempo,
  type SampleSession,
} from './sampleSessions';

const SESSION_AGE_DAYS = 45;

interface SampleData {
  sessions: Session[];
  runs: RunRecord[];
}

/** Five sessions of the default catalog, and the six weeks of runs before `nowMs`. */
export function createSampleData(nowMs: number): SampleData {
  function createSession(sample: SampleSession, order = 0): Session {
    const createdAt = subDays(nowMs, SESSION_AGE_DAYS + order).getTime();
    return { ...sample, createdAt, updatedAt: createdAt, lastRunAt: null };
  }

  const getStartMs = (daysAgo: number): number =>
    set(subDays(nowMs, daysAgo), {
      hours: daysAgo % 2 === 0 ? 18 : 6,
      minutes: (daysAgo * 17) % 60,
    }).getTime();

  const createRun = (sample: SampleSession, daysAgo: number): RunRecord =>
    createSampleRun(
      `${sample.id}-run-${daysAgo}`,
      createSession(sample),
      getStartMs(daysAgo),
    );

  const replayedRun = createRun(tuesdayTempo, 19);
  const runs = [
    createRun(tuesdayTempo, 1),
    createRun(trackNight, 2),
    createRun(legDay, 3),
    createRun(easySpin, 4),
    createRun(tuesdayTempo, 6),
    failSampleRun(createRun(legDay, 10)),
    createSampleReplay('tuesday-tempo-replay', replayedRun, getStartMs(12)),
    createRun(legDay, 15),
    createRun(easySpin, 17),
    replayedRun,
    createRun(legDay, 22),
    createRun(tuesdayTempo, 26),
    createRun(easySpin, 29),
    createRun(legDay, 31),
    createRun(tuesdayTempo, 33),
    createRun(legDay, 38),
    createRun(tuesdayTempo, 40),
  ];

  const sessions = [
    tuesdayTempo,
    legDay,
    sundayLongRun,
    trackNight,
    lunchTabata,
  ].map((sample, index) => ({
    ...createSession(sample, index),
    lastRunAt: runs.find(run => run.sessionId === sample.id)?.startedAt ?? null,
  }));
  return { sessions, runs };
}

import type { Page } from '@playwright/test';
import { millisecondsInMinute } from 'date-fns/constants';

import type { Scenario } from '../../dev/preview/scenario';
import { createSampleData } from '../../dev/samples/sampleData';
import {
  createSkippedPlay,
  createTestRounds,
  createTestRun,
  createTimedPlay,
  createUnavailablePlay,
  replaceVisits,
} from '../../dev/testing/testRuns';
import { createTestTrack } from '../../dev/testing/testData';
import { effortSchema } from '../../src/sessions/models/session';
import { expect, test, type PreviewDriver } from '../preview';

const NOW_MS = new Date(2027, 0, 9, 9, 41).getTime();
const LONG_NAME =
  'Wednesday morning hill repeats with the whole running club!!';
const UNBROKEN_NAME =
  'Donaudampfschifffahrtsgesellschaftskapitänsintervalltraining';
const sampleData = createSampleData(NOW_MS);

const longRun = createTestRun(
  Array.from({ length: 50 }, (_, index) => ({
    name: [UNBROKEN_NAME, LONG_NAME][index] ?? `Interval ${index}`,
    effort: effortSchema.options[index % 4],
    plays: [
      { track: createTestTrack('A', { title: LONG_NAME, artist: LONG_NAME }) },
      createSkippedPlay('B', 42),
      'C',
      'D',
    ],
  })),
  {
    id: 'long',
    sessionName: LONG_NAME,
    sessionId: 'long',
    replayOfRunId: 'source',
    isStarred: true,
  },
);

const failedRun = createTestRun(
  [
    {
      name: 'Warm-up',
      effort: 'easy',
      endRule: 'songCount',
      endValue: 2,
      plays: [
        createSkippedPlay('A', 42),
        { track: createTestTrack('B'), estimated: true },
      ],
    },
    {
      name: 'Tempo',
      effort: 'hard',
      endRule: 'duration',
      endValue: 600,
      plays: ['C', 'D', 'E'].map(createUnavailablePlay),
    },
    { name: 'Hill finish', endRule: 'finishSignal', plays: [] },
  ],
  { state: 'failed', failureReason: 'unplayableTracks', currentBlockIndex: 1 },
);

const sampleTracks = sampleData.runs.flatMap(run =>
  run.playEvents.map(event => event.track),
);
const playTrack = (trackIndex: number, playedSec: number, startSec = 0) => ({
  track: sampleTracks[trackIndex]!,
  playedSec,
  startSec,
});

const intervalRun = createTestRun(
  [
    {
      name: 'Warm-up',
      effort: 'easy',
      endRule: 'songCount',
      endValue: 1,
      plays: [playTrack(0, 221)],
    },
    ...createTestRounds(
      8,
      [
        { name: 'Hard', effort: 'hard', endRule: 'duration', endValue: 60 },
        { name: 'Recover', effort: 'easy', endRule: 'duration', endValue: 90 },
      ],
      index => [
        index % 2 ? playTrack(index + 1, 90) : playTrack(index + 1, 60, 30),
      ],
    ).slice(0, -1),
    { name: 'Cool-down', effort: 'easy', plays: [playTrack(17, 200)] },
  ],
  {
    id: 'intervals',
    sessionId: 'intervals',
    sessionName: 'Track Night',
    isStarred: true,
  },
);

const overnightRun = {
  ...replaceVisits(intervalRun, [
    [0, [createTimedPlay('A', 12)]],
    [16, ['B']],
    [0, ['C']],
  ]),
  id: 'overnight',
  sessionName: UNBROKEN_NAME,
  endedAt: new Date(2027, 0, 6, 5, 55).getTime(),
};

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first().click();

async function openHistory(
  page: Page,
  preview: PreviewDriver,
  scenario: Scenario,
) {
  await preview.open({ nowMs: NOW_MS, ...scenario });
  await pressButton(page, 'History');
}

async function scrollToEnd(page: Page) {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 100_000);
}

test('history', async ({ page, preview }) => {
  await openHistory(page, preview, {});
  await preview.capture('history-empty');

  await openHistory(page, preview, sampleData);
  await preview.capture('history');
  await page
    .getByRole('button', { name: /January/ })
    .first()
    .click({ delay: 800 });
  await preview.capture('history-delete');

  await openHistory(page, preview, {
    runs: [longRun, overnightRun, failedRun, intervalRun],
    settings: { regionCode: 'US' },
  });
  await preview.capture('history-long-names');

  await openHistory(page, preview, {
    ...sampleData,
    settings: { stalledReadKey: 'runIndex' },
  });
  await preview.capture('history-loading');

  // The failing key matches the index, and then the record of one run.
  await openHistory(page, preview, {
    runs: [{ ...failedRun, id: 'runIndex' }, ...sampleData.runs],
    settings: { failingReadKey: 'runIndex' },
  });
  await expect(page.getByText('1 run couldn’t be read')).toBeVisible();
  await preview.capture('history-unreadable');

  await openHistory(page, preview, {
    runs: [failedRun, intervalRun],
    settings: { failingReadKey: 'runs/intervals' },
  });
  await expect(page.getByText('Unreadable')).toBeVisible();
  await preview.capture('history-unreadable-card');

  await preview.evaluate(({ services }) => {
    services.keyValueStore.getAllKeys = () =>
      Promise.reject(new Error('getAllKeys failed'));
  });
  await preview.relaunchApp();
  await pressButton(page, 'History');
  await preview.capture('history-error');
});

test('history filters and weeks', async ({ page, preview }) => {
  await openHistory(page, preview, {
    runs: [longRun, intervalRun, ...sampleData.runs],
  });
  await pressButton(page, 'Previous week');
  await pressButton(page, 'Previous week');
  await preview.capture('history-earlier-week');
  await pressButton(page, 'All sessions');
  await expect(page.getByText('Show runs of')).toBeVisible();
  await preview.capture('history-session-menu');
  await page.getByRole('button', { name: LONG_NAME, exact: true }).click();
  await preview.capture('history-filtered');
  await page
    .getByRole('button', { name: `${LONG_NAME},` })
    .click({ delay: 800 });
  await pressButton(page, /^Delete$/);
  await expect(page.getByText('No runs of this session')).toBeVisible();
  await preview.capture('history-filtered-empty');

  await openHistory(page, preview, { runs: [failedRun] });
  await pressButton(page, 'Starred');
  await preview.capture('history-no-match');
});

test('summary of rounds and visits', async ({ page, preview }) => {
  await openHistory(page, preview, {
    runs: [overnightRun],
    settings: { regionCode: 'US' },
  });
  await pressButton(page, /January/);
  await preview.capture('summary-visits');

  await openHistory(page, preview, { runs: [intervalRun] });
  await pressButton(page, /January/);
  await preview.capture('summary-rounds');
  await pressButton(page, 'Show 15 songs');
  await page.mouse.wheel(0, 400);
  await preview.capture('summary-rounds-expanded');
  await page.mouse.wheel(0, -100_000);
  await pressButton(page, 'Save as session');
  await preview.capture('summary-saved-as-session');
});

test('summary', async ({ page, preview }) => {
  const openSummary = async (scenario: Scenario) => {
    await openHistory(page, preview, scenario);
    await pressButton(page, /January/);
  };

  await openSummary(sampleData);
  await preview.capture('summary');

  await openSummary({ runs: [failedRun] });
  await preview.capture('summary-failed');
  await scrollToEnd(page);
  await preview.captureElement('summary-failed-end', page);

  await openSummary({ runs: [longRun] });
  await preview.capture('summary-50-blocks');

  await openSummary({ runs: [createTestRun([{ plays: [] }])] });
  await preview.capture('summary-no-songs');

  await openSummary({
    ...sampleData,
    settings: { subscriptionStatus: 'inactive' },
  });
  await preview.capture('summary-no-subscription');

  await openSummary({ ...sampleData, settings: { stalledReadKey: 'runs/' } });
  await preview.capture('summary-loading');

  await openSummary({ ...sampleData, settings: { failingReadKey: 'runs/' } });
  await preview.capture('summary-unreadable');

  await openHistory(page, preview, sampleData);
  await preview.evaluate(async ({ services: { keyValueStore } }) => {
    const keys = await keyValueStore.getAllKeys();
    await keyValueStore.multiRemove(keys.filter(key => key.includes('/runs/')));
  });
  await pressButton(page, /January/);
  await preview.capture('summary-missing');
});

test('summary after a run', async ({ page, preview }) => {
  await preview.open({ nowMs: NOW_MS, ...sampleData });
  await pressButton(page, 'Run Tuesday Tempo');
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await preview.advanceClock(15 * millisecondsInMinute);
  await pressButton(page, 'End session');
  await page.getByRole('button', { name: 'End session' }).last().click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await preview.capture('summary-after-run');
});

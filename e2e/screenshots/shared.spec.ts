import type { Page } from '@playwright/test';

import {
  createTestSession,
  testTracks,
  type TestBlockFields,
} from '../../dev/testing/testData';
import type { RepeatGroup } from '../../src/sessions/models/session';
import { findButton } from '../flows/locators';
import { test } from '../preview';

const catalog = { tracks: testTracks, playlists: [] };

function createTimedBlock(
  effort: TestBlockFields['effort'],
  endValue: number,
): TestBlockFields {
  return { effort, endRule: 'duration', endValue, isExact: true };
}

function createSession(
  name: string,
  blocks: TestBlockFields[],
  group?: Pick<RepeatGroup, 'roundCount' | 'skipsLastBlock'>,
) {
  const session = createTestSession(blocks, { id: name, name });
  const blockIds = session.blocks.slice(1, -1).map(({ id }) => id);
  return {
    ...session,
    repeatGroups: group ? [{ id: 'group', blockIds, ...group }] : [],
  };
}

const easyBlock = createTimedBlock('easy', 600);
const intervalBlocks = [
  createTimedBlock('hard', 60),
  createTimedBlock('easy', 90),
];
const sessions = [
  createSession('One block', [createTimedBlock('steady', 1800)]),
  createSession('17 blocks', [easyBlock, ...intervalBlocks, easyBlock], {
    roundCount: 8,
    skipsLastBlock: true,
  }),
  createSession(
    '200 blocks',
    [
      easyBlock,
      ...intervalBlocks,
      createTimedBlock('max', 60),
      ...intervalBlocks,
      createTimedBlock('steady', 120),
      ...intervalBlocks,
      createTimedBlock('steady', 60),
      easyBlock,
    ],
    { roundCount: 22, skipsLastBlock: false },
  ),
  createSession('Interval timer', [
    createTimedBlock('easy', 300),
    {
      ...createTimedBlock('max', 240),
      intervalTimer: { workSec: 20, restSec: 10 },
    },
    createTimedBlock('easy', 300),
  ]),
];

/** Cancels timers of 3 s or more, so that a toast outlasts its screenshots. */
async function keepToasts(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs = 0) =>
        delayMs < 3000 ? startTimer(callback, delayMs) : 0,
    });
  });
}

test('effort profiles', async ({ page, preview }) => {
  await preview.open({ catalog, sessions, settings: { clockSpeed: 0 } });
  await preview.capture('profiles');

  await findButton(page, 'Run 17 blocks').click();
  await findButton(page, 'Pause').waitFor();
  await preview.advanceClock(930_000);
  await preview.capture('profile-progress');
});

test('a toast above the mini player, a panel and a sheet', async ({
  page,
  preview,
}) => {
  await keepToasts(page);
  const name = 'W'.repeat(50);
  await preview.open({
    catalog,
    sessions: [createSession(name, [easyBlock, ...intervalBlocks])],
    settings: { clockSpeed: 0 },
  });
  await findButton(page, `Run ${name}`).click();
  await findButton(page, 'Minimize').click();
  await findButton(page, `Options for ${name}`).click();
  await findButton(page, 'Duplicate').click();
  await preview.capture('toast-mini-player');

  await findButton(page, /^W+,/).click();
  await preview.capture('toast-panel');

  await findButton(page, 'Options for Block 1').click();
  await preview.capture('toast-sheet');
});

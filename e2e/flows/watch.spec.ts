import type { Locator, Page } from '@playwright/test';

import {
  createTestSession,
  testTracks,
  type TestBlockFields,
} from '../../dev/testing/testData';
import { expect, test, type PreviewDriver } from '../preview';
import { findButton, findHeading } from './locators';

const defaultBlocks: TestBlockFields[] = [
  { name: 'Warm-up', endRule: 'manual', trackIds: ['A', 'B', 'C'] },
  { name: 'Hill', endRule: 'finishSignal', trackIds: ['D'] },
  { name: 'Cool-down', endRule: 'manual', trackIds: ['E'] },
];

/** The sessions fill the list, so that every point of it has a row. */
function openWatch(preview: PreviewDriver, blocks = defaultBlocks) {
  return preview.openWorkbench({
    catalog: { tracks: testTracks, playlists: [] },
    sessions: ['first', 'second', 'third'].map(id =>
      createTestSession(blocks, { id }),
    ),
    settings: { clockSpeed: 0 },
  });
}

async function openRemote(preview: PreviewDriver, blocks = defaultBlocks) {
  await openWatch(preview, blocks);
  await findButton(preview.watch, /^Start/)
    .first()
    .click();
  await expect(preview.watch.getByText('Song A')).toBeVisible();
}

/** The second tap waits for `nextView`, and `spaceOutClicks` dates it 200 ms after the first. */
async function doubleTap(page: Page, control: Locator, nextView: Locator) {
  const { x, y, width, height } = (await control.boundingBox())!;
  await page.mouse.click(x + width / 4, y + height / 2);
  await expect(nextView).toBeVisible();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
}

const readPlayedTrackIds = (preview: PreviewDriver) =>
  preview.evaluate(({ music }) =>
    music.getPlayLog().map(({ trackId }) => trackId),
  );

test('the watch starts a run and controls it to its Summary', async ({
  preview,
}) => {
  await openRemote(preview);
  const { phone, watch } = preview;
  await expect(findHeading(phone, 'Warm-up')).toBeVisible();

  await findButton(watch, 'Skip song').click();
  await expect(watch.getByText('Song B')).toBeVisible();

  await findButton(watch, 'Pause').click();
  await expect(findButton(phone, 'Play')).toBeVisible();

  await findButton(watch, 'Next block').click();
  await findButton(watch, 'Finish').click();
  await expect(findHeading(phone, 'Cool-down')).toBeVisible();

  await findButton(watch, 'End session').click();
  await expect(findHeading(watch, 'End this session?')).toBeVisible();
  await findButton(watch, 'End session').click();
  await expect(findButton(phone, 'Replay')).toBeVisible();
});

test('a suspended app stays suspended until the wrist is raised', async ({
  preview,
}) => {
  const readPublishedState = () =>
    preview.evaluate(({ watchBridge }) => watchBridge.publishedStates.at(-1));
  await openRemote(preview);
  await preview.configure({ isSuspended: true });

  await preview.advanceClock(500_000);
  expect(await readPublishedState()).toContain('Song A');

  await findButton(preview.watch, 'Raise wrist').click();
  await expect(preview.watch.getByText('Song C')).toBeVisible();
});

test.describe('a double tap', () => {
  test('on a session row presses no button of the Remote', async ({
    page,
    preview,
  }) => {
    await openWatch(preview);
    const { watch } = preview;

    await doubleTap(
      page,
      findButton(watch, /^Start/).nth(1),
      watch.getByText('Song A'),
    );

    await expect(findButton(watch, 'Pause')).toBeVisible();
    expect(await readPlayedTrackIds(preview)).toEqual(['A']);
  });

  test('on Next block does not press Undo', async ({ page, preview }) => {
    await openRemote(preview);
    const { watch } = preview;

    await doubleTap(
      page,
      findButton(watch, 'Next block'),
      findButton(watch, 'Undo'),
    );

    expect(await readPlayedTrackIds(preview)).toEqual(['A', 'D']);
  });

  test('on Skip song skips twice', async ({ page, preview }) => {
    await openRemote(preview);
    const { watch } = preview;

    await doubleTap(
      page,
      findButton(watch, 'Skip song'),
      watch.getByText('Song B'),
    );

    expect(await readPlayedTrackIds(preview)).toEqual(['A', 'B', 'C']);
  });

  test('on End session does not answer its question', async ({
    page,
    preview,
  }) => {
    await openRemote(preview, defaultBlocks.slice(0, 1));
    const question = findHeading(preview.watch, 'End this session?');

    await doubleTap(page, findButton(preview.watch, 'End session'), question);

    await expect(question).toBeVisible();
  });

  test('on Done starts no workout', async ({ page, preview }) => {
    await openRemote(preview, [{ endRule: 'finishSignal', trackIds: ['A'] }]);
    const { watch } = preview;
    await findButton(watch, 'Finish').click();

    await doubleTap(
      page,
      findButton(watch, 'Done'),
      findHeading(watch, 'Sessions'),
    );

    await expect(findHeading(watch, 'Sessions')).toBeVisible();
    expect(await readPlayedTrackIds(preview)).toEqual(['A']);
  });
});

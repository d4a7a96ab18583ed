import { createSampleData } from '../../dev/samples/sampleData';
import { expect, test } from '../preview';
import { findButton, findHeading } from './locators';

// The watch treats two block advances in quick succession as one double tap.
const BLOCK_PLAY_TIME_MS = 2000;

test('the watch starts a run and controls it to its Summary', async ({
  preview,
}) => {
  await preview.openWorkbench({
    ...createSampleData(Date.now()),
    settings: { clockSpeed: 0 },
  });
  const { phone, watch } = preview;

  await findButton(watch, /^Start Tuesday Tempo/).click();
  await expect(findHeading(phone, 'Warm-up')).toBeVisible();

  await findButton(watch, 'Skip song').click();
  await expect(watch.getByText('Running Lights')).toBeVisible();

  await findButton(watch, 'Pause').click();
  await expect(findButton(phone, 'Play')).toBeVisible();

  for (const blockName of ['Tempo', 'Hill finish']) {
    await findButton(watch, 'Next block').click();
    await expect(watch.getByText(blockName, { exact: true })).toBeVisible();
    await preview.advanceClock(BLOCK_PLAY_TIME_MS);
  }

  await findButton(watch, 'Finish').click();
  await expect(findHeading(phone, 'Cool-down')).toBeVisible();
  await preview.advanceClock(BLOCK_PLAY_TIME_MS);

  await findButton(watch, 'Next block').click();
  await expect(findButton(phone, 'Replay')).toBeVisible();
});

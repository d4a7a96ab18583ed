import { createCueScenario } from '../cueScenario';
import { expect, test } from '../preview';
import { findButton } from './locators';

test.beforeEach(async ({ preview }) => {
  await preview.openWorkbench(createCueScenario());
  await findButton(preview.phone, 'Run Track Night').click();
  await findButton(preview.phone, 'Turn on block alerts').click();
});

test('a block change is spoken', async ({ page, preview }) => {
  await preview.advanceClock(62_000);

  await expect(page.getByRole('group', { name: 'Cues' })).toContainText(
    'Recover, round 1 of 8, 1 minute 30 seconds',
  );
});

test('the browser plays the tone of a block change', async ({
  page,
  preview,
}) => {
  const toneResponse = page.waitForResponse(/rest.*\.wav/);

  await preview.advanceClock(62_000);

  expect((await toneResponse).ok()).toBe(true);
});

test('a block alert reaches the watch while the app is suspended', async ({
  preview,
}) => {
  await preview.configure({ isPhoneLocked: true, isSuspended: true });

  await preview.advanceClock(62_000);

  await expect(preview.watch.getByRole('alert')).toContainText(
    '1:30 · Round 1 of 8',
  );
});

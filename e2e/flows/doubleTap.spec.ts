import { scenario } from '../doubleTap/testedViews';
import { expect, test } from '../preview';
import { findButton, findHeading } from './locators';

test('a double tap on Skip song skips two tracks', async ({
  page,
  preview,
}) => {
  await preview.open(scenario);
  await findButton(page, 'Run Tuesday Tempo').click();

  await findButton(page, 'Skip song').dblclick();

  await expect
    .poll(() => preview.evaluate(({ music }) => music.getCurrentTrack()?.id))
    .toBe('B');
});

test('a double tap does not focus the field that replaces a button', async ({
  page,
  preview,
}) => {
  await preview.open(scenario);
  for (const name of [/^Tuesday Tempo,/, /^Block 1,/, /^3 songs,/, 'Add songs'])
    await findButton(page, name).click();
  await page.getByRole('searchbox').fill('Song');

  await findButton(page, 'Clear search').dblclick();

  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(page.getByRole('searchbox')).not.toBeFocused();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a double tap on Finish advances one block', async ({
    page,
    preview,
  }) => {
    await preview.open(scenario);
    await findButton(page, 'Run Tuesday Tempo').tap();
    await findButton(page, 'Finish').tap({ trial: true });
    const box = (await findButton(page, 'Finish').boundingBox())!;
    const session = await page.context().newCDPSession(page);
    async function tapFinish(timestamp: number) {
      const touchPoints = [{ x: box.x + box.width / 2, y: box.y + 20 }];
      const method = 'Input.dispatchTouchEvent';
      await session.send(method, {
        type: 'touchStart',
        touchPoints,
        timestamp,
      });
      await session.send(method, {
        type: 'touchEnd',
        touchPoints: [],
        timestamp,
      });
    }
    const firstTapSec = Date.now() / 1000;

    await tapFinish(firstTapSec);
    await expect(findHeading(page, 'Block 2')).toBeVisible();
    await tapFinish(firstTapSec + 0.2);

    await findButton(page, 'Pause').tap();
    await expect(findButton(page, 'Play')).toBeVisible();
    await expect(findHeading(page, 'Block 2')).toBeVisible();
  });
});

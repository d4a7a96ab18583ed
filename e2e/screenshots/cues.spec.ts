import { createCueScenario } from '../cueScenario';
import { findButton } from '../flows/locators';
import { expect, test, type PreviewDriver } from '../preview';

const LONG_NAME = 'Walk it off, shake out the legs and get some water in you';

async function startRunWithAlerts(preview: PreviewDriver) {
  await findButton(preview.phone, 'Run Track Night').click();
  await findButton(preview.phone, 'Turn on block alerts').click();
  await expect(
    preview.phone.getByLabel('Get an alert at each block?'),
  ).toHaveCount(0);
}

test('the offer of block alerts', async ({ page, preview }) => {
  await preview.open(createCueScenario({ refusesNotifications: true }));
  await findButton(page, 'Run Track Night').click();
  await expect(findButton(page, 'Not now')).toBeVisible();
  await preview.capture('cues-offer');

  await findButton(page, 'Turn on block alerts').click();
  await expect(findButton(page, 'Open Settings')).toBeVisible();
  await preview.captureElement('cues-offer-refused', page);
});

test('the cue settings', async ({ page, preview }) => {
  await preview.open(createCueScenario({ refusesNotifications: true }));
  await findButton(page, 'Settings').click();
  await preview.capture('cues-settings');

  await page.getByRole('switch', { name: 'Block alerts' }).click();
  await expect(findButton(page, /^Allow notifications/)).toBeVisible();
  await preview.capture('cues-settings-refused');
});

test('a block alert over another screen', async ({ page, preview }) => {
  await preview.open(createCueScenario({ recoveryName: LONG_NAME }));
  await startRunWithAlerts(preview);
  await findButton(page, 'Minimize').click();
  await preview.advanceClock(61_000);
  await expect(page.getByText('1:30 · Round 1 of 8')).toBeVisible();
  await preview.captureElement('cues-banner', page);
});

test('a block alert on the lock screen and the watch', async ({
  page,
  preview,
}) => {
  await preview.openWorkbench(createCueScenario());
  await startRunWithAlerts(preview);
  await preview.configure({ isPhoneLocked: true });
  await preview.advanceClock(361_000);
  await expect(findButton(preview.watch, 'Dismiss')).toBeVisible();
  await preview.captureElement('cues-alert', page);
});

import { createSampleData } from '../../dev/samples/sampleData';
import { expect, test } from '../preview';

test('first launch', async ({ page, preview }) => {
  await preview.open({
    ...createSampleData(Date.now()),
    settings: { authorizationStatus: 'notDetermined' },
  });
  await page.getByRole('button', { name: 'Allow library access' }).click();
  await expect(page.getByText('3 blocks · ≈')).toBeVisible();
  await preview.capture('preview-sample-data');

  await preview.configure({ isPhoneLocked: true });
  await preview.capture('preview-locked');
});

test('workbench', async ({ page, preview }) => {
  await preview.openWorkbench(createSampleData(Date.now()));
  await expect(preview.phone.getByText('3 blocks · ≈')).toBeVisible();
  await page.setViewportSize({ width: 1440, height: 1040 });
  await preview.captureElement('preview-workbench', page);
});

import { createSampleData } from '../../dev/samples/sampleData';
import { expect, test } from '../preview';
import { findButton } from './locators';

test('a shared plan is imported on another phone and runs', async ({
  page,
  preview,
}) => {
  await preview.open(createSampleData(Date.now()));
  await findButton(page, 'Options for Track Night').click();
  await findButton(page, 'Share plan').click();
  await findButton(page, 'As a Splitbeat file').click();
  await expect(
    page.getByRole('dialog', { name: 'Track Night.splitbeat' }),
  ).toBeVisible();
  const content = await preview.evaluate(
    ({ sheetStore }) => sheetStore.getState().sheet!.content,
  );

  await preview.open();
  await findButton(page, 'Create').click();
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, 'Import a plan').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'Track Night.splitbeat',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
  await findButton(page, 'Import session').click();
  await findButton(page, 'Run').click();

  await expect(findButton(page, 'Pause')).toBeVisible();
});

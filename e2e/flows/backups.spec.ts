import { createSampleData } from '../../dev/samples/sampleData';
import { expect, test } from '../preview';
import { findButton } from './locators';

test('the recovery code restores a backup after all data is deleted', async ({
  page,
  preview,
}) => {
  await preview.open(createSampleData(Date.now()));

  await test.step('back up', async () => {
    await findButton(page, 'Settings').click();
    await findButton(page, /^Backups/).click();
    await page.getByRole('switch', { name: 'Enable backups' }).click();
    await findButton(page, 'Back up now').click();
    await expect(page.getByText('Backup complete')).toBeVisible();
    await findButton(page, 'Back').click();
  });

  await findButton(page, 'Delete all data').click();
  const recoveryCode = await page
    .getByRole('dialog')
    .getByRole('img', { name: 'Recovery code' })
    .innerText();
  await findButton(page, 'Delete everything').click();
  await expect(page.getByText('No sessions yet')).toBeVisible();

  await test.step('restore', async () => {
    await findButton(page, 'Settings').click();
    await findButton(page, /^Backups/).click();
    await findButton(page, /^Restore from another phone/).click();
    await page
      .getByRole('textbox', { name: 'recovery code' })
      .fill(recoveryCode.replaceAll('\n', ' '));
    await findButton(page, 'Find backups').click();
    await findButton(page, /^Restore backup from/)
      .first()
      .click();
    await findButton(page, 'Replace and restore').click();
    await expect(page.getByText('Backup restored')).toBeVisible();
  });

  await findButton(page, 'Back').click();
  await findButton(page, 'Back').click();
  await expect(findButton(page, 'Run Tuesday Tempo')).toBeEnabled();
  await findButton(page, 'History').click();
  await expect(findButton(page, /^Easy Spin/).first()).toBeVisible();
});

import { createSampleData } from '../../dev/samples/sampleData';
import { expect, test } from '../preview';
import { findButton } from './locators';

test('a session from a template is in view in a long list', async ({
  page,
  preview,
}) => {
  const [sample] = createSampleData(Date.now()).sessions;
  await preview.open({
    sessions: Array.from({ length: 30 }, (_, index) => ({
      ...sample,
      id: `${index}`,
      name: `Workout ${index}`,
    })),
  });
  await findButton(page, 'New session').click();
  await findButton(page, /^Intervals,/).click();
  await findButton(page, /^Easy parts/).click();
  await page.getByRole('radio', { name: 'Easy Miles,' }).click();
  await findButton(page, 'Create session').click();
  await expect(findButton(page, 'Run')).toBeEnabled();

  await findButton(page, 'Back').last().click();

  await expect(findButton(page, 'Run Intervals')).toBeInViewport();
});

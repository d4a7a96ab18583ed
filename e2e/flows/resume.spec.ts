import { createSampleData } from '../../dev/samples/sampleData';
import { expect, test } from '../preview';
import { findButton } from './locators';

test('a run resumes at the same track and position after a reload', async ({
  page,
  preview,
}) => {
  await preview.open({
    ...createSampleData(Date.now()),
    settings: { clockSpeed: 0 },
  });
  await findButton(page, 'Run Tuesday Tempo').click();
  await findButton(page, 'Skip song').click();
  await preview.advanceClock(40_000);
  await expect(page.getByLabel(/^Song at 0:40/)).toBeVisible();

  await preview.reloadPage();
  await findButton(page, 'Resume').click();

  await expect(findButton(page, 'Pause')).toBeVisible();
  await expect(page.getByLabel(/^Song at 0:40/)).toBeVisible();
  const track = await preview.evaluate(({ music }) => music.getCurrentTrack());
  expect(track?.title).toBe('Running Lights');
});

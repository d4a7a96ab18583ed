import { millisecondsInDay } from 'date-fns/constants';

import { createSampleData } from '../../dev/samples/sampleData';
import { createTestRun } from '../../dev/testing/testRuns';
import { expect, test } from '../preview';
import { findButton } from './locators';

const RUN_COUNT = 200;

test('History renders only its nearby rows while a Summary covers it', async ({
  page,
  preview,
}) => {
  const runs = Array.from({ length: RUN_COUNT }, (_, index) =>
    createTestRun(undefined, {
      id: `run-${index}`,
      startedAt: Date.now() - index * millisecondsInDay,
    }),
  );
  await preview.open({ runs });
  await findButton(page, 'History').click();

  await findButton(page, /^Tuesday Tempo/)
    .first()
    .click();
  await findButton(page, 'Share').click();

  expect(await page.getByText('Tuesday Tempo').count()).toBeLessThan(
    RUN_COUNT / 4,
  );
});

test('a starred run is found after a reload, and becomes a session', async ({
  page,
  preview,
}) => {
  await preview.open(createSampleData(Date.now()));
  await findButton(page, 'History').click();
  await findButton(page, /^Leg Day,/)
    .first()
    .click();
  await findButton(page, 'Star').click();
  await preview.reloadPage();

  await findButton(page, 'History').click();
  await findButton(page, 'Starred').click();
  await findButton(page, /^Leg Day, Starred/).click();
  await findButton(page, 'Save as session').click();

  await expect(findButton(page, 'Run')).toBeEnabled();
});

import { millisecondsInDay } from 'date-fns/constants';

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

import { createTestSession, testTracks } from '../../dev/testing/testData';
import { expect, test } from '../preview';

test('a double tap on Start does not skip the first block', async ({
  page,
  preview,
}) => {
  await preview.open({
    catalog: { tracks: testTracks, playlists: [] },
    sessions: [createTestSession([{}, {}])],
  });
  await page.getByText('≈').click();
  await page.getByRole('button', { name: 'Preview' }).click();

  // The left part of Start has the position of Next block.
  await page
    .getByRole('button', { name: 'Start' })
    .dblclick({ delay: 40, position: { x: 80, y: 26 } });
  await page.getByRole('button', { name: 'Pause' }).click();

  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible();
  await expect(page.getByText('Block 1 of 2')).toBeVisible();
});

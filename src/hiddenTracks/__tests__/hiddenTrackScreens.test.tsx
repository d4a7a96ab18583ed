import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  createSkippedPlay,
  createTestRun,
} from '../../../dev/testing/testRuns';

/** Opens the Summary of a run in which Song A was skipped `skipCount` times. */
async function openSummary(skipCount: number) {
  const plays = Array.from({ length: skipCount }, () =>
    createSkippedPlay('A', 10),
  );
  await renderApp({ runs: [createTestRun([{ plays: [...plays, 'B'] }])] });
  await pressButton('History');
  await pressButton(/^Tuesday Tempo/);
  await screen.findByText('Song B');
}

test('Summary offers once to hide a song that was skipped three times', async () => {
  await openSummary(3);

  await pressButton('Don’t play Song A again');

  expect(await screen.findByText('“Song A” is hidden.')).toBeOnTheScreen();
  expect(screen.queryByText('Skipped 3 times')).toBeNull();
});

test('Summary makes no offer after two skips', async () => {
  await openSummary(2);

  expect(screen.queryByText(/^Skipped \d/)).toBeNull();
});

test('Settings lists a hidden song, with a way back', async () => {
  await openSummary(0);
  await pressButton('Options for Song B');
  await pressButton('Don’t play again');
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Settings');
  await pressButton('Hidden songs, 1');

  await pressButton('Unhide Song B');

  expect(await screen.findByText('No hidden songs')).toBeOnTheScreen();
});

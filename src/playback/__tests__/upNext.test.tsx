import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import type { TestBlockFields } from '../../../dev/testing/testData';
import { findHeading, startRun } from './playbackScreens';
import { repeatBlocks } from './songOrderScenario';
import { createManualBlock, createSongCountBlock } from './startTestRun';

const poolBlock = createSongCountBlock('ABCDEFGHIJKL', 3, { type: 'pool' });

const getListedTitles = (): string[] =>
  screen
    .getAllByRole('button', { name: /^Options for Song / })
    .map(button =>
      button.props.accessibilityLabel.slice('Options for '.length),
    );

async function openUpNext(blocks: TestBlockFields[], sessionFields = {}) {
  const app = await startRun(blocks, undefined, sessionFields);
  await pressButton('Up Next');
  return app;
}

test('lists five more songs of an open-ended block, and the blocks after it', async () => {
  await openUpNext(
    [createManualBlock('ABCDEFGH'), createSongCountBlock('XY', 2)],
    repeatBlocks(1, 2),
  );

  // The last rows start below the fold.
  fireEvent.scroll(screen.getByText('Song C'), {
    nativeEvent: { contentOffset: { x: 0, y: 100 } },
  });

  expect(getListedTitles()).toEqual([...'BCDEFBXY'].map(id => `Song ${id}`));
});

test('a tap on a later round starts it', async () => {
  const app = await openUpNext([poolBlock], repeatBlocks(1, 2));

  await pressButton(/^Jump to Block 1, Steady, Round 2 of 2/);
  await app.advanceClock(0);

  expect(await screen.findByText(/Round 2 of 2/)).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Up Next' })).toBeNull();
});

test('a tap on an earlier block starts it afresh', async () => {
  const app = await startRun([
    createSongCountBlock('A', 1),
    createManualBlock('B'),
  ]);
  await app.advanceClock(250_000);
  await pressButton('Up Next');
  await pressButton('Show 1 earlier block');

  await pressButton(/^Restart Block 1/);
  await app.advanceClock(0);

  expect(await findHeading('Block 1')).toBeOnTheScreen();
  expect(app.services.music.getCurrentTrack()?.id).toBe('A');
});

test('the player plays a swapped song', async () => {
  const app = await openUpNext([poolBlock]);
  const [swappedTitle] = getListedTitles();
  await pressButton(`Options for ${swappedTitle}`);

  await pressButton('Swap');
  await waitFor(() => expect(getListedTitles()).not.toContain(swappedTitle));
  const [expectedTitle] = getListedTitles();
  await app.advanceClock(250_000);

  expect(app.services.music.getCurrentTrack()?.title).toBe(expectedTitle);
});

test('Swap says so if the song has started while its menu was open', async () => {
  const app = await openUpNext([poolBlock]);
  await pressButton(`Options for ${getListedTitles()[0]}`);
  await app.advanceClock(250_000);

  await pressButton('Swap');

  expect(await screen.findByText(/nothing was swapped/)).toBeOnTheScreen();
});

test('says when the last song is playing', async () => {
  await openUpNext([createSongCountBlock('A', 1)]);

  expect(screen.getByText(/^This is the last song/)).toBeOnTheScreen();
});

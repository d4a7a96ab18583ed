import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { createTestServices } from '../../../dev/testing/testServices';
import { findButton, findHeading, startRun } from './playbackScreens';
import { createManualBlock, createSongCountBlock } from './startTestRun';

const twoTrackBlock = createSongCountBlock('AB', 2);
const twoMinuteBlock = { endRule: 'duration' as const, endValue: 120 };
const coolDownBlock = { name: 'Cool-down', trackIds: ['Z'] };

const startRunWithOvertime = () =>
  startRun([createSongCountBlock('AB', 1)], createTestServices(), {
    continuesAfterEnd: true,
  });

describe('controls', () => {
  test('acceptance check 5: two skips in a Song Count 2 block start block 2', async () => {
    await startRun([twoTrackBlock, coolDownBlock]);

    await pressButton('Skip song');
    await pressButton('Skip song');

    expect(await findHeading('Cool-down')).toBeOnTheScreen();
    expect(screen.getByText('Block 2 of 2')).toBeOnTheScreen();
  });

  test('acceptance check 9: system next increases the song count by 1', async () => {
    const { services } = await startRun([twoTrackBlock]);
    expect(screen.getByLabelText('0 of 2 songs done')).toBeOnTheScreen();

    await act(async () => services.music.pressSystemNext());

    expect(await screen.findByLabelText('1 of 2 songs done')).toBeOnTheScreen();
  });

  test('Pause pauses the player and offers Play', async () => {
    const { services } = await startRun([twoTrackBlock]);

    await pressButton('Pause');

    expect(await findButton('Play')).toBeEnabled();
    expect(services.music.getStatus()).toBe('paused');
  });

  test('Previous song returns to the previous song', async () => {
    await startRun([twoTrackBlock]);
    await pressButton('Skip song');
    await screen.findByText('Song B');

    await pressButton('Previous song');

    expect(await screen.findByText('Song A')).toBeOnTheScreen();
  });

  test('the wide button names the next block, and starts it', async () => {
    await startRun([twoTrackBlock, coolDownBlock]);

    await pressButton('Next: Cool-down');

    expect(await findHeading('Cool-down')).toBeOnTheScreen();
  });

  test('Finish ends a Finish Signal block', async () => {
    await startRun([{ endRule: 'finishSignal' }, coolDownBlock]);

    await pressButton('Finish');

    expect(await findHeading('Cool-down')).toBeOnTheScreen();
  });

  test('the last block says that Finish ends the session', async () => {
    await startRun([{ endRule: 'finishSignal' }]);

    expect(
      await screen.findByText('so far · Finish ends the session'),
    ).toBeOnTheScreen();
  });

  test('Finish in the last block opens Summary without a question', async () => {
    const { services } = await startRun([{ endRule: 'finishSignal' }]);
    await act(() => services.clock.advanceBy(5000));

    await pressButton('Finish');

    expect(await findButton('Replay')).toBeOnTheScreen();
  });

  test('Finish is disabled in any other block', async () => {
    await startRun([twoTrackBlock]);

    expect(await findButton('Finish')).toBeDisabled();
  });

  test('declining the end confirmation keeps the music playing', async () => {
    const { services } = await startRun([twoTrackBlock]);

    await pressButton('End session');
    await pressButton('Keep going');

    expect(await findButton('Pause')).toBeEnabled();
    expect(services.music.getStatus()).toBe('playing');
  });
});

describe('Don’t play again', () => {
  async function openTrackMenu() {
    const app = await startRun([createManualBlock('ABC')]);
    await pressButton('Song options');
    return app;
  }

  test('hides the track and skips it', async () => {
    await openTrackMenu();

    await pressButton('Don’t play again');

    expect(await screen.findByText('“Song A” is hidden.')).toBeOnTheScreen();
    expect(await screen.findByText('Song B')).toBeOnTheScreen();
  });

  test('does not skip a track that started while the menu was open', async () => {
    const { advanceClock, services } = await openTrackMenu();
    await advanceClock(241_000);

    await pressButton('Don’t play again');

    await screen.findByText('“Song A” is hidden.');
    expect(services.music.getCurrentTrack()?.id).toBe('B');
  });
});

describe('the last block', () => {
  test.each(['manual', 'finishSignal'] as const)(
    'offers End session in place of the next block, and asks first (%s)',
    async endRule => {
      const { services } = await startRun([{ endRule }]);

      await pressButton('End session');

      expect(await findHeading('End this session?')).toBeOnTheScreen();
      expect(services.music.getStatus()).toBe('playing');
    },
  );

  test('is the last one that can play', async () => {
    const services = createTestServices();
    services.music.configure({ unplayableTrackIds: ['Z'] });
    await startRun([{ trackIds: ['Z', 'A'] }, coolDownBlock], services);
    await screen.findByText('Song A');

    expect(screen.queryByRole('button', { name: /^Next:/ })).toBeNull();
  });

  test('is not Overtime, in the count of blocks', async () => {
    await startRunWithOvertime();

    expect(screen.getByText('Block 1 of 1')).toBeOnTheScreen();
    expect(await findButton('Next: Overtime')).toBeEnabled();
  });

  test('is followed by Overtime, which has no block number', async () => {
    const { advanceClock } = await startRunWithOvertime();

    await advanceClock(250_000);

    expect(await findHeading('Overtime')).toBeOnTheScreen();
    expect(screen.getByText('Session complete')).toBeOnTheScreen();
    expect(screen.getByLabelText('0:10 so far')).toBeOnTheScreen();
  });
});

describe('going back', () => {
  async function leaveFirstBlockAt42Seconds() {
    const app = await startRun([twoMinuteBlock, coolDownBlock]);
    await app.advanceClock(42_000);
    await pressButton('Next: Cool-down');
    return app;
  }

  test('Undo returns to the track, position and time that Next block left', async () => {
    await leaveFirstBlockAt42Seconds();

    await pressButton('Undo');

    expect(await screen.findByLabelText('1:18 left of 2:00')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Song at 0:42/)).toBeOnTheScreen();
  });

  test.each([
    ['Warm-up', '“Warm-up” ended'],
    ['Hill repetitions in the park', '“Hill repetition…” ended'],
  ])('the offer of Undo names the block "%s"', async (name, expectedText) => {
    await startRun([{ name }, coolDownBlock]);

    await pressButton('Next: Cool-down');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('Undo follows Finish', async () => {
    await startRun([{ endRule: 'finishSignal' }, coolDownBlock]);
    await pressButton('Finish');

    await pressButton('Undo');

    expect(await findHeading('Block 1')).toBeOnTheScreen();
  });

  test.each([
    [9000, 1],
    [10_000, 0],
  ])(
    'after %d ms there are %d Undo buttons',
    async (elapsedMs, expectedCount) => {
      const { advanceClock } = await leaveFirstBlockAt42Seconds();

      await advanceClock(elapsedMs);

      expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(
        expectedCount,
      );
    },
  );

  test('Previous block starts that block afresh', async () => {
    await leaveFirstBlockAt42Seconds();

    await pressButton('Previous block');

    expect(await screen.findByLabelText('2:00 left of 2:00')).toBeOnTheScreen();
  });

  test('Previous block withdraws the offer of Undo', async () => {
    await leaveFirstBlockAt42Seconds();

    await pressButton('Previous block');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('Previous block is disabled in the first block', async () => {
    await startRun([twoMinuteBlock, coolDownBlock]);

    expect(await findButton('Previous block')).toBeDisabled();
  });
});

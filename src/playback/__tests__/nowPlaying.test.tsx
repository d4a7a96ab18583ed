import { act, screen, within } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTestSession } from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import { findButton, findHeading, startRun } from './playbackScreens';

const twoSongBlock = {
  endRule: 'songCount' as const,
  endValue: 2,
  trackIds: ['A', 'B'],
};
const twoMinuteBlock = { endRule: 'duration' as const, endValue: 120 };
const coolDownBlock = { name: 'Cool-down', trackIds: ['Z'] };

describe('controls', () => {
  test('acceptance check 5: two skips in a Song Count 2 block start block 2', async () => {
    await startRun([twoSongBlock, coolDownBlock]);

    await pressButton('Skip song');
    await pressButton('Skip song');

    expect(await findHeading('Cool-down')).toBeOnTheScreen();
    expect(screen.getByText('Block 2 of 2')).toBeOnTheScreen();
  });

  test('acceptance check 9: system next increases the song count by 1', async () => {
    const { services } = await startRun([twoSongBlock]);
    expect(screen.getByText('0 of 2')).toBeOnTheScreen();

    await act(async () => services.music.pressSystemNext());

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  });

  test('Pause pauses the player and offers Play', async () => {
    const { services } = await startRun([twoSongBlock]);

    await pressButton('Pause');

    expect(await findButton('Play')).toBeEnabled();
    expect(services.music.getStatus()).toBe('paused');
  });

  test('Previous song returns to the previous song', async () => {
    await startRun([twoSongBlock]);
    await pressButton('Skip song');
    await screen.findByText('Song B');

    await pressButton('Previous song');

    expect(await screen.findByText('Song A')).toBeOnTheScreen();
  });

  test('Next block starts the next block', async () => {
    await startRun([twoSongBlock, coolDownBlock]);

    await pressButton('Next block');

    expect(await findHeading('Cool-down')).toBeOnTheScreen();
  });

  test('Finish ends a Finish Signal block', async () => {
    await startRun([{ endRule: 'finishSignal' }, coolDownBlock]);

    await pressButton('Finish');

    expect(await findHeading('Cool-down')).toBeOnTheScreen();
  });

  test('Finish is disabled in any other block', async () => {
    await startRun([twoSongBlock]);

    expect(await findButton('Finish')).toBeDisabled();
  });

  test('declining the end confirmation keeps the music playing', async () => {
    const { services } = await startRun([twoSongBlock]);

    await pressButton('End session');
    await pressButton('Keep going');

    expect(await findButton('Pause')).toBeEnabled();
    expect(services.music.getStatus()).toBe('playing');
  });
});

describe('progress', () => {
  test('a Duration block counts down', async () => {
    const { advanceClock } = await startRun([twoMinuteBlock]);

    await advanceClock(42_000);

    expect(screen.getByLabelText('1:18 left of 2 min')).toBeOnTheScreen();
  });

  test('a Duration block names its last song after the time is reached', async () => {
    const { advanceClock } = await startRun([
      { endRule: 'duration', endValue: 200 },
    ]);

    await advanceClock(210_000);

    expect(screen.getByLabelText('0:00 last song')).toBeOnTheScreen();
  });

  test.each([
    ['manual', '0:42 until you move on'],
    ['finishSignal', '0:42 until you finish'],
  ] as const)('a %s block counts up', async (endRule, expectedLabel) => {
    const { advanceClock } = await startRun([{ endRule }]);

    await advanceClock(42_000);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('E3: the elapsed time shows hours after 4,080 s', async () => {
    const { advanceClock } = await startRun([{ trackIds: ['A', 'B'] }]);

    await advanceClock(4_080_000);

    expect(screen.getByRole('timer')).toHaveTextContent('1:08:00');
  });

  test('E3: the elapsed time shows 0:59 after 59.6 s', async () => {
    const { advanceClock } = await startRun([{}]);

    await advanceClock(59_600);
    await pressButton('Pause');

    expect(screen.getByRole('timer')).toHaveTextContent('0:59');
  });

  test('the timers do not tick in the background', async () => {
    const { services, advanceClock } = await startRun([{}]);
    await act(async () => services.lifecycle.setForeground(false));

    await advanceClock(2000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:00');
  });

  test('the timers catch up on the return to the foreground', async () => {
    const { services, advanceClock } = await startRun([{}]);
    await act(async () => services.lifecycle.setForeground(false));
    await advanceClock(2000);

    await act(async () => services.lifecycle.setForeground(true));

    expect(screen.getByRole('timer')).toHaveTextContent('0:02');
  });

  test('the mini player does not tick under Now Playing', async () => {
    const { advanceClock } = await startRun([{}]);

    await advanceClock(2000);

    expect(
      screen.getByText('· 0:00', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('passing time renders only the timers and progress again', async () => {
    const { advanceClock } = await startRun([twoMinuteBlock]);
    // A host element gets a new props object whenever its component renders.
    const getStaticProps = () =>
      [
        screen.getByText('Tuesday Tempo'),
        screen.getByText('Block 1 of 1'),
        screen.getByText('Song A'),
        screen.getByText('Next block'),
        screen.getByRole('button', { name: 'Pause' }),
      ].map(element => element.props);
    const initialProps = getStaticProps();

    await advanceClock(12_000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:12');
    getStaticProps().forEach((props, index) =>
      expect(props).toBe(initialProps[index]),
    );
  });
});

describe('Up Next', () => {
  const getListedTitles = () =>
    within(screen.getByLabelText('Up Next'))
      .getAllByText(/^(Song [A-Z]|Block \d|Cool-down)$/)
      .map(element => element.props.children);

  test('lists the remaining songs under their blocks', async () => {
    await startRun([twoSongBlock, coolDownBlock]);

    await pressButton('Up Next');

    expect(getListedTitles()).toEqual([
      'Block 1',
      'Song B',
      'Cool-down',
      'Song Z',
    ]);
  });

  test('lists one cycle of an open-ended block, then the later blocks', async () => {
    await startRun([{ trackIds: ['A', 'B'] }, coolDownBlock]);

    await pressButton('Up Next');

    expect(getListedTitles()).toEqual([
      'Block 1',
      'Song B',
      'Song A',
      'Cool-down',
    ]);
  });

  test('says when no song follows', async () => {
    await startRun([{ endRule: 'songCount', endValue: 1 }]);

    await pressButton('Up Next');

    expect(await findHeading('This is the last song')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('shows Preparing until the player starts', async () => {
    const { services } = await renderApp({
      sessions: [createTestSession([twoSongBlock])],
    });
    services.music.configure({ responseDelayMs: 2000 });

    await pressButton('Run Tuesday Tempo');

    expect(await screen.findByText('Preparing…')).toBeOnTheScreen();
  });

  test('explains an offline pause and offers Skip', async () => {
    const { services, advanceClock } = await startRun([twoSongBlock]);

    act(() => services.network.setOnline(false));
    await advanceClock(241_000);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(await findButton('Skip song')).toBeEnabled();
  });

  test('explains a song from outside the plan', async () => {
    const { services } = await startRun([twoSongBlock]);

    await act(async () => services.music.playExternalTrack('Podcast'));

    expect(await screen.findByText('Another song took over')).toBeOnTheScreen();
  });

  test('explains a player that stopped by itself', async () => {
    const { services } = await startRun([twoSongBlock]);

    services.music.terminatePlayer();
    await act(() => services.clock.advanceBy(1000));

    expect(
      await screen.findByText('The player isn’t responding'),
    ).toBeOnTheScreen();
  });

  test('names the cause of a failed run', async () => {
    const services = createTestServices();
    await startRun([twoSongBlock], services);

    await act(async () =>
      services.music.configure({ subscriptionStatus: 'inactive' }),
    );

    expect(
      await findHeading('Your Apple Music subscription stopped'),
    ).toBeOnTheScreen();
  });
});

import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { findHeading, startRun } from './playbackScreens';
import { createSongCountBlock } from './startTestRun';

const twoTrackBlock = createSongCountBlock('AB', 2);
const twoMinuteBlock = { endRule: 'duration' as const, endValue: 120 };
const coolDownBlock = { name: 'Cool-down', trackIds: ['Z'] };

describe('progress', () => {
  test('+1 min extends a Duration block', async () => {
    const { advanceClock } = await startRun([twoMinuteBlock]);
    await advanceClock(42_000);

    await pressButton('+1 min');

    expect(await screen.findByLabelText('2:18 left of 3:00')).toBeOnTheScreen();
  });

  test.each([
    [5000, 'Work', '0:15 left · interval 1 of 8'],
    [54_000, 'Rest', '0:06 left · interval 2 of 8'],
  ])(
    'after %d ms an interval timer shows %s',
    async (elapsedMs, expectedPhase, expectedLabel) => {
      const { advanceClock } = await startRun([
        {
          endRule: 'duration',
          endValue: 240,
          isExact: true,
          intervalTimer: { workSec: 20, restSec: 10 },
        },
      ]);

      await advanceClock(elapsedMs);

      expect(await findHeading(expectedPhase)).toBeOnTheScreen();
      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );

  test('a session of timed blocks shows its time left and its finishing time', async () => {
    const { advanceClock } = await startRun([
      twoTrackBlock,
      { ...twoMinuteBlock, isExact: true },
    ]);

    await advanceClock(42_000);

    expect(screen.getByText('9:18 left · ends 06:52')).toBeOnTheScreen();
  });

  test('a paused session shows no finishing time', async () => {
    await startRun([twoTrackBlock]);

    await pressButton('Pause');

    expect(await screen.findByText('8:00 left')).toBeOnTheScreen();
  });

  test('a session with an open-ended block shows the blocks to go', async () => {
    await startRun([twoTrackBlock, {}, coolDownBlock]);

    expect(screen.getByText('2 blocks to go')).toBeOnTheScreen();
  });

  test('a Duration block counts down', async () => {
    const { advanceClock } = await startRun([twoMinuteBlock]);

    await advanceClock(42_000);

    expect(screen.getByLabelText('1:18 left of 2:00')).toBeOnTheScreen();
  });

  test('a Duration block counts its last track down after the time is reached', async () => {
    const { advanceClock } = await startRun([
      { endRule: 'duration', endValue: 200 },
    ]);

    await advanceClock(210_000);

    expect(
      screen.getByLabelText('0:30 left of the last song'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['manual', '0:42 so far'],
    ['finishSignal', '0:42 so far · then Cool-down'],
  ] as const)(
    'a %s block counts up, and says so',
    async (endRule, expectedLabel) => {
      const { advanceClock } = await startRun([{ endRule }, coolDownBlock]);

      await advanceClock(42_000);

      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );

  test('the elapsed time shows hours after 4,080 s', async () => {
    const { advanceClock } = await startRun([{ trackIds: ['A', 'B'] }]);

    await advanceClock(4_080_000);

    expect(screen.getByRole('timer')).toHaveTextContent('1:08:00 elapsed');
  });

  test('the elapsed time shows 0:59 after 59.6 s', async () => {
    const { advanceClock } = await startRun([{}]);

    await advanceClock(59_600);
    await pressButton('Pause');

    expect(screen.getByRole('timer')).toHaveTextContent('Paused at 0:59');
  });

  test('the timers do not tick in the background', async () => {
    const { services, advanceClock } = await startRun([{}]);
    await act(async () => services.lifecycle.setForeground(false));

    await advanceClock(2000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:00 elapsed');
  });

  test('the timers catch up on the return to the foreground', async () => {
    const { services, advanceClock } = await startRun([{}]);
    await act(async () => services.lifecycle.setForeground(false));
    await advanceClock(2000);

    await act(async () => services.lifecycle.setForeground(true));

    expect(screen.getByRole('timer')).toHaveTextContent('0:02 elapsed');
  });

  test('the mini player does not tick under Now Playing', async () => {
    const { advanceClock } = await startRun([{}]);

    await advanceClock(2000);

    expect(
      screen.getByText('· 0:00 so far', { includeHiddenElements: true }),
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
        screen.getByText('End session'),
        screen.getByRole('button', { name: 'Pause' }),
      ].map(element => element.props);
    const initialProps = getStaticProps();

    await advanceClock(12_000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:12 elapsed');
    getStaticProps().forEach((props, index) =>
      expect(props).toBe(initialProps[index]),
    );
  });
});

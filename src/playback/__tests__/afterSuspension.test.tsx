import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { pressControl } from '../../sessions/__tests__/editorSteps';
import {
  findButton,
  findHeading,
  startRun,
  suspendApp,
  unlockPhone,
  type RenderedApp,
} from './playbackScreens';
import { createDurationBlock, createSongCountBlock } from './startTestRun';

const MINUTE_MS = 60_000;
const fifteenTrackBlock = createSongCountBlock('ABCDEFGHIJKLMNO', 15);
const fourBlocks = [...'ABC']
  .map(id => createSongCountBlock(id, 1))
  .concat(createSongCountBlock('DE', 2));

async function startAndSuspendAt10Seconds(blocks = fourBlocks) {
  const app = await startRun(blocks);
  await app.advanceClock(10_000);
  await suspendApp(app);
  return app;
}

async function skipAfter(app: RenderedApp, delayMs: number) {
  await app.advanceClock(delayMs);
  app.services.music.pressSystemNext();
}

describe('a player that still shows its position', () => {
  test('15 tracks with two skips are all in the Summary', async () => {
    const app = await startAndSuspendAt10Seconds([fifteenTrackBlock]);
    await skipAfter(app, MINUTE_MS);
    await skipAfter(app, MINUTE_MS);
    await app.advanceClock(53 * MINUTE_MS);

    await unlockPhone(app);

    expect(await screen.findByLabelText('Tracks played: 15')).toBeOnTheScreen();
  });

  test('a run that a skip shortened opens its Summary in silence', async () => {
    const app = await startAndSuspendAt10Seconds([
      createSongCountBlock('ABC', 3),
      createDurationBlock('DEFGH', 720),
    ]);
    await skipAfter(app, MINUTE_MS);
    await app.advanceClock(21 * MINUTE_MS);

    await unlockPhone(app);

    expect(await findButton('Replay')).toBeOnTheScreen();
    expect(app.services.music.getStatus()).not.toBe('playing');
  });

  test('a run that outlasts the player’s queue says where the music stopped', async () => {
    const app = await startAndSuspendAt10Seconds([
      createSongCountBlock('ABC', 150),
    ]);
    await app.advanceClock(360 * MINUTE_MS);

    await unlockPhone(app);

    expect(await screen.findByText('The music stopped here')).toBeOnTheScreen();
  });

  test('skipped time is taken from the current block', async () => {
    const app = await startAndSuspendAt10Seconds([
      createSongCountBlock('AB', 2),
      createDurationBlock('CDEFG', 600),
    ]);
    await skipAfter(app, 8 * MINUTE_MS);
    await skipAfter(app, 10_000);
    await app.advanceClock(MINUTE_MS);

    await unlockPhone(app);

    expect(
      await screen.findByLabelText('8:40 left of 10:00'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('9:20 elapsed');
  });
});

describe('Where did you stop?', () => {
  const interruptions = {
    async 'another track takes the player'(app: RenderedApp) {
      app.services.music.playExternalTrack('Podcast');
      await unlockPhone(app);
    },
    'the app is terminated': (app: RenderedApp) => app.relaunch(),
  };

  async function interruptRun(
    suspendedMs = 12 * MINUTE_MS,
    interrupt = interruptions['another track takes the player'],
  ) {
    const app = await startAndSuspendAt10Seconds();
    await app.advanceClock(suspendedMs);
    await interrupt(app);
    await findHeading('Where did you stop?');
    return app;
  }

  const getCheckedChoice = () => screen.getByRole('radio', { checked: true });

  test.each(Object.entries(interruptions))(
    'preselects the estimate when %s',
    async (_name, interrupt) => {
      await interruptRun(12 * MINUTE_MS, interrupt);

      expect(getCheckedChoice()).toHaveAccessibleName(
        'Block 4. About 12 min in, going by the clock',
      );
    },
  );

  test('preselects the last observed point of a paused run that the lock screen rewound', async () => {
    const app = await startRun([fifteenTrackBlock]);
    await app.advanceClock(MINUTE_MS);
    await pressButton('Pause');
    await suspendApp(app);
    app.services.music.pressSystemPrevious();
    await app.advanceClock(60 * MINUTE_MS);
    await unlockPhone(app);

    await pressButton('Resume');

    expect(await screen.findByText('Song A')).toBeOnTheScreen();
  });

  test('Resume opens Now Playing at the estimate after a termination', async () => {
    const { services } = await interruptRun(
      12 * MINUTE_MS,
      interruptions['the app is terminated'],
    );

    await pressButton('Resume');

    expect(await findHeading('Block 4')).toBeOnTheScreen();
    expect(services.music.getCurrentTrack()?.id).toBe('D');
  });

  test('Resume continues at the last observed point once that is chosen', async () => {
    await interruptRun();
    await pressControl(
      'radio',
      'Block 1. 0:10 in, the last point Splitbeat saw',
    );

    await pressButton('Resume');

    expect(await screen.findByLabelText(/^Song at 0:10/)).toBeOnTheScreen();
    expect(screen.getByText('Song A')).toBeOnTheScreen();
  });

  test('Resume starts another block once that is chosen', async () => {
    await interruptRun();
    await pressControl('radio', /^Another block…/);
    await pressButton(/^Block 3,/);

    await pressButton('Resume');

    expect(await findHeading('Block 3')).toBeOnTheScreen();
  });

  test('Save and end records the estimate', async () => {
    await interruptRun();

    await pressButton('Save and end');

    expect(
      await screen.findByLabelText('Total time: ≈ 12:10'),
    ).toBeOnTheScreen();
  });

  test('an estimate of Finished offers no Resume', async () => {
    await interruptRun(60 * MINUTE_MS);

    expect(getCheckedChoice()).toHaveAccessibleName(/^Finished/);
    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  });

  test('an estimate of Finished saves the whole run', async () => {
    await interruptRun(60 * MINUTE_MS);

    await pressButton('Save and end');

    expect(
      await screen.findByLabelText('Total time: ≈ 20:00'),
    ).toBeOnTheScreen();
  });

  test('no screen behind it names a block or a track', async () => {
    await interruptRun();

    await pressButton('Dismiss');

    expect(
      screen.queryByText(/^(Song [A-E]|Block \d of \d)$/, {
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });

  test.each([
    ['Now Playing', ['Choose where you stopped']],
    ['the mini player', ['Minimize', 'Tuesday Tempo: Where did you stop?']],
  ])('opens again from %s', async (_view, buttonNames) => {
    await interruptRun();
    await pressButton('Dismiss');

    for (const name of buttonNames) await pressButton(name);

    expect(await findButton('Save and end')).toBeOnTheScreen();
  });

  test('is asked again after a later suspension', async () => {
    const app = await interruptRun();
    await pressButton('Resume');
    await findButton('Pause');
    await suspendApp(app);
    await app.advanceClock(5 * MINUTE_MS);

    await interruptions['another track takes the player'](app);

    expect(await findHeading('Where did you stop?')).toBeOnTheScreen();
  });
});

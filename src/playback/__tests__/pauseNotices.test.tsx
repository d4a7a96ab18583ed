import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTestSession } from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import { findButton, findHeading, startRun } from './playbackScreens';
import { createDurationBlock, createManualBlock } from './startTestRun';

describe('while preparing', () => {
  async function startSlowRun() {
    const app = await renderApp({ sessions: [createTestSession([{}, {}])] });
    app.services.music.configure({ responseDelayMs: 2000 });
    await pressButton('Run Tuesday Tempo');
    await screen.findByText('Preparing…');
    return app;
  }

  test('Pause responds at once', async () => {
    await startSlowRun();

    await pressButton('Pause');

    expect(await findButton('Play')).toBeEnabled();
  });

  test('End closes the player at once, without a question', async () => {
    await startSlowRun();

    await pressButton('End session');

    expect(await findButton('Run Tuesday Tempo')).toBeOnTheScreen();
  });

  test('End saves no empty run', async () => {
    const { advanceClock } = await startSlowRun();
    await pressButton('End session');
    await advanceClock(5000);

    await pressButton('History');

    expect(
      await screen.findByText('Run a session to see it here'),
    ).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function goOfflineBeforeSecondTrack() {
    const app = await startRun([createManualBlock('ABCDEF')]);
    act(() => app.services.network.setOnline(false));
    await app.advanceClock(241_000);
    await screen.findByText('You’re offline');
    return app;
  }

  test('Skip song moves on', async () => {
    await goOfflineBeforeSecondTrack();

    await pressButton('Skip song');

    expect(await screen.findByText('Song C')).toBeOnTheScreen();
  });

  test('Pause keeps the run silent when the connection returns', async () => {
    const { advanceClock, services } = await goOfflineBeforeSecondTrack();

    await pressButton('Pause');
    act(() => services.network.setOnline(true));
    await advanceClock(2000);

    expect(await findButton('Play')).toBeEnabled();
    expect(services.music.getStatus()).toBe('stopped');
  });

  test('three skipped tracks do not count as played', async () => {
    await goOfflineBeforeSecondTrack();
    for (let count = 0; count < 3; count += 1) await pressButton('Skip song');

    await pressButton('End session');
    await pressButton('End session');

    expect(await screen.findByLabelText('Tracks played: 1')).toBeOnTheScreen();
  });

  test('the run waits for Play after other music has taken the player', async () => {
    const { advanceClock, services } = await goOfflineBeforeSecondTrack();
    await act(async () => services.music.playExternalTrack('Podcast'));
    await advanceClock(30 * 60_000);

    await act(async () => services.network.setOnline(true));

    expect(await findButton('Play')).toBeEnabled();
    expect(screen.getByText(/^Press play when/)).toBeOnTheScreen();
  });
});

describe('a block whose only track is unplayable', () => {
  const unplayableBlock = createDurationBlock('X', 300, { name: 'Sprint' });
  const expectedNotice = 'Skipped “Sprint”: no song can play.';

  function createServices() {
    const services = createTestServices();
    services.music.configure({ unplayableTrackIds: ['X'] });
    return services;
  }

  test('is passed over with a notice', async () => {
    await startRun([unplayableBlock, {}], createServices());

    expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
    expect(await findHeading('Block 2')).toBeOnTheScreen();
  });

  test('does not take the offer of Undo away', async () => {
    await startRun([{}, unplayableBlock, {}], createServices());

    await pressButton('Next: Sprint');

    expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
    expect(await findButton('Undo')).toBeOnTheScreen();
  });
});

test('a track from outside the plan is explained', async () => {
  const { services } = await startRun([{}]);

  await act(async () => services.music.playExternalTrack('Podcast'));

  expect(await screen.findByText('Another song took over')).toBeOnTheScreen();
});

test('a player that stopped by itself is explained', async () => {
  const { advanceClock, services } = await startRun([{}]);

  services.music.terminatePlayer();
  await advanceClock(1000);

  expect(
    await screen.findByText('The player isn’t responding'),
  ).toBeOnTheScreen();
});

test('a failed run names its cause', async () => {
  const { services } = await startRun([{}]);

  await act(async () =>
    services.music.configure({ subscriptionStatus: 'inactive' }),
  );

  expect(
    await findHeading('Your Apple Music subscription stopped'),
  ).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTestSession } from '../../../dev/testing/testData';
import { openBlockEditor } from '../../sessions/__tests__/editorSteps';
import {
  createServices,
  openTrackPicker,
  pressOption,
  typeQuery,
} from './pickerSteps';

const RUN_REASON = 'You can listen once your run has ended.';

/** Opens the picked tracks of a block while its session plays track A. */
async function openPickedTracksDuringRun() {
  const sessions = [createTestSession([{ trackIds: ['A'] }])];
  const app = await renderApp({ services: createServices(), sessions });
  await pressButton('Run Tuesday Tempo');
  await pressButton(/^Minimize/);
  await pressButton(/^Tuesday Tempo,/);
  await pressButton(/^Block 1,/);
  await pressButton(/Edit$/);
  return app;
}

async function openStartSheet(): Promise<void> {
  await pressButton(/Song A, Artist A/);
  await pressButton('Start position…');
}

describe('in the picker', () => {
  test('a cover plays its track, and does not select it', async () => {
    const { services } = await openTrackPicker();

    await pressButton('Listen to Song B');

    expect(services.music.getCurrentTrack()?.id).toBe('B');
    expect(screen.getByRole('checkbox', { name: /^Song B/ })).not.toBeChecked();
  });

  test('the panel stops a track whose row is out of view', async () => {
    const { services } = await openTrackPicker();
    await pressButton('Listen to Song B');
    await typeQuery('song c');

    await pressButton('Stop listening');

    expect(services.music.getStatus()).toBe('stopped');
  });

  test('leaving stops the track', async () => {
    const { services } = await openTrackPicker();
    await pressButton('Listen to Song B');

    await pressButton('Close');

    expect(services.music.getStatus()).toBe('stopped');
  });

  test('leaving a playlist stops its track', async () => {
    const { services } = await openTrackPicker();
    await pressOption('tab', 'Playlists');
    await pressButton('Climb, 3 songs');
    await pressButton('Listen to Song B');

    await pressButton('Back to library');

    expect(services.music.getStatus()).toBe('stopped');
  });

  test('during a run, a cover says why it does not play', async () => {
    const { services } = await openPickedTracksDuringRun();
    await pressButton(/^Add songs/);

    await pressButton('Listen to Song B');

    expect(await screen.findByText(RUN_REASON)).toBeOnTheScreen();
    expect(services.music.getCurrentTrack()?.id).toBe('A');
  });

  test('leaving during a run does not stop the run', async () => {
    const { services } = await openPickedTracksDuringRun();
    await pressButton(/^Add songs/);

    await pressButton('Close');

    expect(services.music.getStatus()).toBe('playing');
  });
});

describe('at a start position', () => {
  async function listenFromStart() {
    const app = await openBlockEditor({ startSecByTrackId: { A: 48 } });
    await pressButton(/Edit$/);
    await openStartSheet();
    await pressButton('Listen from 0:48');
    return app;
  }

  test('the track plays from that position', async () => {
    const { services } = await listenFromStart();

    expect(services.music.getStatus()).toBe('playing');
    expect(services.music.getPositionSec()).toBe(48);
  });

  test('the track follows a new position', async () => {
    const { advanceClock, services } = await listenFromStart();
    const field = screen.getByLabelText(
      'Start position in minutes and seconds',
    );

    await act(async () => fireEvent.changeText(field, '1:30'));
    await advanceClock(400);

    expect(services.music.getPositionSec()).toBe(90);
  });

  test('setting the start stops the track', async () => {
    const { services } = await listenFromStart();

    await pressButton('Set start');

    expect(services.music.getStatus()).toBe('stopped');
  });

  test('during a run, Listen is disabled with the reason', async () => {
    await openPickedTracksDuringRun();

    await openStartSheet();

    expect(
      await screen.findByRole('button', { name: /^Listen from/ }),
    ).toBeDisabled();
    expect(screen.getByText(RUN_REASON)).toBeOnTheScreen();
  });
});

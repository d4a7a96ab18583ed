import { fireEvent, screen } from '@testing-library/react-native';

import type { Catalog } from '../../../../dev/catalog';
import { pressButton } from '../../../../dev/testing/pressButton';
import { renderApp } from '../../../../dev/testing/renderApp';
import { testTracks } from '../../../../dev/testing/testData';
import { createTestServices } from '../../../../dev/testing/testServices';
import {
  doubleTapButton,
  getButton,
  getButtonTitles,
  pressControl,
} from '../../__tests__/editorSteps';

const threePlaylists = [
  { id: 'calm', name: 'Calm', trackIds: [...'ABCDEFGHIJKLMNOP'] },
  { id: 'loud', name: 'Loud', trackIds: [...'QRSTUVWXYZ'] },
  { id: 'empty', name: 'Empty', trackIds: [] },
];

async function installApp(playlists: Catalog['playlists'] = threePlaylists) {
  const services = createTestServices({
    catalog: { tracks: testTracks, playlists },
  });
  services.music.configure({ authorizationStatus: 'notDetermined' });
  const app = await renderApp({ services });
  await pressButton('Allow library access');
  await app.advanceClock(0);
  await pressButton('Create');
  return app;
}

async function choosePlaylist(
  part: 'Easy' | 'Hard',
  name: string,
): Promise<void> {
  await pressButton(new RegExp(`^${part} parts,`));
  await pressControl('radio', new RegExp(`^${name},`));
}

afterEach(() => jest.restoreAllMocks());

test('from a fresh install with three playlists, music plays within 10 taps', async () => {
  const press = jest.spyOn(fireEvent, 'press');
  const { advanceClock, services } = await installApp();

  await pressButton(/^Steady run,/);
  await choosePlaylist('Easy', 'Calm');
  await choosePlaylist('Hard', 'Loud');
  await pressButton('Create session');
  await pressButton('Run');
  await advanceClock(0);

  expect(threePlaylists[0].trackIds).toContain(
    services.music.getCurrentTrack()?.id,
  );
  expect(press.mock.calls.length).toBeLessThanOrEqual(10);
});

test('the interval plan takes at most 12 taps from its template', async () => {
  await installApp();
  const press = jest.spyOn(fireEvent, 'press');

  await pressButton(/^Intervals,/);
  await choosePlaylist('Easy', 'Calm');
  await choosePlaylist('Hard', 'Loud');
  await pressButton('Create session');

  expect(getButton(/^Hard,.*Exactly 1:00.*Loud/)).toBeOnTheScreen();
  expect(getButton(/^Recover,.*Exactly 1:30/)).toBeOnTheScreen();
  expect(screen.getByText('≈ 39 min')).toBeOnTheScreen();
  expect(press.mock.calls.length).toBeLessThanOrEqual(12);
});

test('a library without playlists is asked for tracks', async () => {
  await installApp([]);
  await pressButton(/^Tabata,/);

  await pressButton(/^Hard parts, Choose songs/);
  await pressControl('checkbox', /^Song A,/);
  await pressButton('Done');
  await pressButton('Create session');

  expect(getButton('Run')).toBeEnabled();
});

test('a session cannot be created before music is chosen', async () => {
  await installApp();

  await pressButton(/^Lifting,/);

  expect(getButton('Create session')).toBeDisabled();
});

test('an empty playlist is refused with the reason', async () => {
  await installApp();
  await pressButton(/^Lifting,/);

  await choosePlaylist('Easy', 'Empty');

  expect(await screen.findByText('This playlist is empty')).toBeOnTheScreen();
  await pressButton('Close');
  expect(getButton('Create session')).toBeDisabled();
});

test('a double tap on Create session creates one session', async () => {
  await installApp();
  await pressButton(/^Spin class,/);
  await choosePlaylist('Hard', 'Loud');

  await doubleTapButton('Create session');
  await pressButton('Back');

  expect(getButtonTitles(/Not run yet$/)).toEqual(['Spin class']);
});

test('a session from scratch that was never changed is discarded', async () => {
  await installApp();
  await pressButton('Start from scratch');

  await pressButton('Back');

  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
});

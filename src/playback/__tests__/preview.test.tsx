import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTestSession } from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import { findButton, openPreview } from './playbackScreens';

const poolBlock = {
  type: 'pool' as const,
  endRule: 'songCount' as const,
  endValue: 4,
  trackIds: [...'ABCDEFGHIJKLMNOP'],
};

const getListedTitles = (): string[] =>
  screen.getAllByText(/^Song [A-Z]$/).map(element => element.props.children);

test('acceptance check 3: Song Count 5 and Duration 10 min estimate 30 min and 8 tracks', async () => {
  await openPreview([
    { endRule: 'songCount', endValue: 5, trackIds: ['A', 'B'] },
    { endRule: 'duration', endValue: 600, trackIds: ['C', 'D'] },
  ]);

  expect(screen.getByLabelText('Estimated time: ≈ 30 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tracks: 8')).toBeOnTheScreen();
});

test('shows the estimate of each block', async () => {
  await openPreview([poolBlock, { trackIds: ['A', 'B', 'C'] }]);

  expect(screen.getByText('≈ 16 min')).toBeOnTheScreen();
  expect(screen.getByText('≈ 12 min+')).toBeOnTheScreen();
  expect(screen.getByText('3 tracks')).toBeOnTheScreen();
});

test('Reshuffle lists other songs', async () => {
  await openPreview([poolBlock]);
  const initialTitles = getListedTitles();

  await pressButton('Reshuffle');

  await waitFor(() => expect(getListedTitles()).not.toEqual(initialTitles));
});

test('offers no Reshuffle without a random block', async () => {
  await openPreview([{ trackIds: ['A', 'B'] }]);

  expect(screen.queryByRole('button', { name: 'Reshuffle' })).toBeNull();
});

test('Start plays the listed songs in order', async () => {
  const { services, advanceClock } = await openPreview([poolBlock]);
  await pressButton('Reshuffle');
  const expectedTitles = getListedTitles();

  await pressButton('Start');
  await findButton('Pause');
  await advanceClock(4 * 240_000);

  expect(
    services.music.getPlayLog().map(({ trackId }) => `Song ${trackId}`),
  ).toEqual(expectedTitles);
});

test('a double tap on Start starts one run', async () => {
  const { services } = await openPreview([poolBlock]);
  const button = await findButton('Start');

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await findButton('Pause')).toBeEnabled();
  expect(services.music.getPlayLog()).toHaveLength(1);
});

test('flags an unavailable song', async () => {
  const services = createTestServices();
  services.music.configure({ unavailableTrackIds: ['B'] });

  await openPreview([{ trackIds: ['A', 'B'] }], services);

  expect(screen.getByText('1 song unavailable')).toBeOnTheScreen();
  expect(screen.getByText('Unavailable')).toBeOnTheScreen();
});

test('marks the song that a Duration block fades out', async () => {
  await openPreview([{ endRule: 'duration', endValue: 120 }]);

  expect(screen.getByText(/Fades out/)).toBeOnTheScreen();
});

test('disables Start without a subscription', async () => {
  const services = createTestServices();
  services.music.configure({ subscriptionStatus: 'inactive' });

  await openPreview([poolBlock], services);

  expect(await findButton('Start')).toBeDisabled();
});

test('a session card’s menu opens Preview', async () => {
  await renderApp({ sessions: [createTestSession([poolBlock])] });
  await pressButton('Options for Tuesday Tempo');

  await pressButton('Preview');

  expect(await findButton('Start')).toBeEnabled();
});

test('shows a skeleton until the first sync has read the songs', async () => {
  const services = createTestServices();
  services.music.configure({ authorizationStatus: 'denied' });
  await renderApp({ services, sessions: [createTestSession([poolBlock])] });
  await pressButton('Continue without music');
  await pressButton('Options for Tuesday Tempo');

  await pressButton('Preview');

  expect(await screen.findByLabelText('Loading your songs')).toBeOnTheScreen();
});

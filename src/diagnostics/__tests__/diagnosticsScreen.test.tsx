import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { startTestModules } from '../../../dev/testing/startTestModules';
import { TEST_START_MS } from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';

async function createServicesWithEvents() {
  const services = createTestServices();
  const { diagnostics, stop } = await startTestModules(services);
  diagnostics.logEvent('playback', 'Run started', { blockCount: 4 });
  diagnostics.logEvent('watch', 'Command ignored');
  await services.clock.advanceBy(1000);
  stop();
  return services;
}

async function openDiagnostics(services = createTestServices()) {
  await renderApp({ services });
  await pressButton('Settings');
  await pressButton('Diagnostics');
  return services;
}

test('shows the time, kind and message of an event', async () => {
  await openDiagnostics(await createServicesWithEvents());

  expect(
    screen.getByLabelText('Command ignored, Watch, 06:42:00'),
  ).toBeOnTheScreen();
});

test('adds an event that is logged while it is open', async () => {
  const services = await openDiagnostics();

  await act(async () => services.uncaughtErrors.emit(new Error('Failure')));

  expect(screen.getByText('Uncaught error')).toBeOnTheScreen();
});

test('filters the timeline by kind', async () => {
  await openDiagnostics(await createServicesWithEvents());

  fireEvent.press(screen.getByLabelText('Playback'));

  expect(screen.getByText('Run started')).toBeOnTheScreen();
  expect(screen.queryByText('Command ignored')).toBeNull();
});

test('offers to clear a filter that matches nothing', async () => {
  await openDiagnostics(await createServicesWithEvents());
  fireEvent.press(screen.getByLabelText('Backup'));

  await pressButton('Show all events');

  expect(screen.getByText('Run started')).toBeOnTheScreen();
});

test('expands the context of an event', async () => {
  await openDiagnostics(await createServicesWithEvents());
  expect(screen.queryByText('blockCount')).toBeNull();

  await pressButton(/^Run started/);

  expect(screen.getByText('blockCount')).toBeOnTheScreen();
});

test('shows that stored events could not be read', async () => {
  const services = await createServicesWithEvents();
  services.keyValueStore.failReads(key => key.includes('/diagnostics/'));

  await openDiagnostics(services);

  expect(screen.getByText('Some events couldn’t be read')).toBeOnTheScreen();
});

test('shows that new events cannot be saved', async () => {
  const services = createTestServices();
  services.keyValueStore.failWrites(key => key.includes('/diagnostics/'));

  await openDiagnostics(services);

  expect(screen.getByText('New events aren’t being saved')).toBeOnTheScreen();
});

test('acceptance check 10: Export opens a JSON file of the events in the share sheet', async () => {
  const { shareSheet } = await openDiagnostics(
    await createServicesWithEvents(),
  );

  await pressButton('Export');

  await waitFor(() => expect(shareSheet.sharedItems).toHaveLength(1));
  const [file] = shareSheet.sharedItems;
  expect(file).toMatchObject({ uri: expect.stringMatching(/\.json$/) });
  expect(JSON.parse(file.content)).toMatchObject({
    appVersion: '1.0.0',
    events: expect.arrayContaining([
      {
        id: expect.any(String),
        at: new Date(TEST_START_MS).toISOString(),
        kind: 'playback',
        message: 'Run started',
        context: { blockCount: 4 },
      },
    ]),
  });
});

test('shows and logs a failed export', async () => {
  const services = await openDiagnostics();
  services.files.writeTextFile = () => Promise.reject(new Error('Disk full'));

  await pressButton('Export');

  expect(
    await screen.findByText('Diagnostics couldn’t be exported. Try again.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Diagnostics couldn’t be exported, Error/),
  ).toBeOnTheScreen();
});

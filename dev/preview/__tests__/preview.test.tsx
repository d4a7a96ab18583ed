import { render, screen } from '@testing-library/react-native';

import { createMemoryKeyValueStore } from '../../memoryKeyValueStore';
import { defaultCatalog } from '../../samples/defaultCatalog';
import { pressButton } from '../../testing/pressButton';
import { testTracks } from '../../testing/testData';
import { ControlsDrawer } from '../components/ControlsDrawer';
import { PhoneScreen } from '../components/PhoneScreen';
import { createPreview } from '../preview';

const catalogFile = {
  name: 'catalog.json',
  content: JSON.stringify({ tracks: testTracks, playlists: [] }),
};

// A started preview saves its clock on an interval for as long as it exists.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

async function startPreview(keyValueStore = createMemoryKeyValueStore()) {
  const preview = createPreview(keyValueStore);
  await preview.start();
  return { preview, keyValueStore };
}

async function reloadPreview(
  keyValueStore: ReturnType<typeof createMemoryKeyValueStore>,
) {
  await jest.advanceTimersByTimeAsync(1000);
  return (await startPreview(keyValueStore)).preview;
}

test('the authorization survives a reload', async () => {
  const { preview, keyValueStore } = await startPreview();
  await preview.services.music.requestAuthorization();

  const { music } = await reloadPreview(keyValueStore);

  await expect(music.getAuthorizationStatus()).resolves.toBe('authorized');
});

test('a secret survives a reload', async () => {
  const { preview, keyValueStore } = await startPreview();
  await preview.services.secretStore.setSecret('key', 'secret');

  const { services } = await reloadPreview(keyValueStore);

  await expect(services.secretStore.getSecret('key')).resolves.toBe('secret');
});

test('a loaded catalog survives a reload', async () => {
  const { preview, keyValueStore } = await startPreview();
  await preview.loadCatalogFile(catalogFile);

  const { store } = await reloadPreview(keyValueStore);

  expect(store.getState().catalog.tracks).toHaveLength(testTracks.length);
});

test('a reload does not move the clock backward', async () => {
  const { preview, keyValueStore } = await startPreview();
  const advancedMs = Date.now() + 3_600_000;
  preview.clock.setNowMs(advancedMs);

  const { clock } = await reloadPreview(keyValueStore);

  expect(clock.getNowMs()).toBeGreaterThanOrEqual(advancedMs);
});

test('an invalid catalog file is reported and changes nothing', async () => {
  const { preview } = await startPreview();

  await preview.loadCatalogFile({ name: 'songs.csv', content: 'title,artist' });

  expect(preview.store.getState()).toMatchObject({
    catalog: defaultCatalog,
    errorMessage: 'songs.csv was not loaded. The file is not valid JSON.',
  });
});

test('a fresh install keeps the loaded catalog', async () => {
  const { preview } = await startPreview();
  await preview.loadCatalogFile(catalogFile);

  await preview.reinstallApp();

  expect(preview.store.getState().catalog.tracks).toHaveLength(
    testTracks.length,
  );
});

test('on iOS, the drawer loads a catalog file', async () => {
  const { preview } = await startPreview();
  render(
    <PhoneScreen preview={preview}>
      <ControlsDrawer preview={preview} pickFile={async () => catalogFile} />
    </PhoneScreen>,
  );
  await screen.findByRole('button', { name: 'Allow library access' });

  await pressButton('Open preview controls');
  await pressButton('Load a catalog file');

  expect(
    await screen.findByText('26 songs and 0 playlists in the library'),
  ).toBeOnTheScreen();
});

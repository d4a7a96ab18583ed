import { runRecordSchema } from '../../../src/history/models/runRecord';
import { isSessionValid } from '../../../src/sessions/models/validation';
import { parseCatalog } from '../../preview/parseCatalog';
import { startTestModules } from '../../testing/startTestModules';
import { TEST_START_MS } from '../../testing/testData';
import { createTestServices } from '../../testing/testServices';
import { createCoverUri } from '../coverArt';
import { defaultCatalog } from '../defaultCatalog';
import { createSampleData } from '../sampleData';

const { sessions, runs } = createSampleData(TEST_START_MS);

test('the default catalog is a valid catalog file', () => {
  expect(parseCatalog(JSON.stringify(defaultCatalog))).toEqual(defaultCatalog);
});

test('every id in a sample block or playlist is a track of the catalog', () => {
  const referencedIds = [
    ...sessions.flatMap(session => session.blocks),
    ...defaultCatalog.playlists,
  ].flatMap(({ trackIds }) => trackIds);

  expect(defaultCatalog.tracks.map(track => track.id)).toEqual(
    expect.arrayContaining(referencedIds),
  );
});

test('every sample session can run', async () => {
  const { library } = await startTestModules(
    createTestServices({ catalog: defaultCatalog }),
  );
  const { lookup } = library.store.getState();

  expect(sessions.filter(session => !isSessionValid(session, lookup))).toEqual(
    [],
  );
});

test('every sample run is a valid record', () => {
  expect(runRecordSchema.array().parse(runs)).toEqual(runs);
});

test('the sample replay has the tracks of its source', () => {
  const getTrackIds = (runId?: string | null) =>
    runs.find(run => run.id === runId)!.playEvents.map(play => play.track.id);
  const replay = runs.find(run => run.replayOfRunId !== null);

  expect(getTrackIds(replay?.id)).toEqual(getTrackIds(replay?.replayOfRunId));
});

test('each album of the default catalog has its own cover', () => {
  const albums = new Set(defaultCatalog.tracks.map(track => track.album));

  const coverUris = new Set(defaultCatalog.tracks.map(createCoverUri));

  expect(coverUris.size).toBe(albums.size);
});

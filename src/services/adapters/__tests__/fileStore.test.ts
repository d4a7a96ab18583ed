import { Directory, File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';

import { ARTWORK_DIRECTORY_NAME } from '../../../../modules/splitbeat-music';
import { createFileStore } from '../fileStore';

const fileStore = createFileStore();
const OPENED_URI = 'file:///Documents/Inbox/Track%20Night.splitbeat';

function sendUrlEvent(url: string): void {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  listener({ url });
}

async function subscribe(store = createFileStore()) {
  const listener = jest.fn();
  store.subscribeToOpenedFiles(listener);
  await new Promise(resolve => setImmediate(resolve));
  return listener;
}

beforeEach(() => jest.mocked(Linking.getInitialURL).mockResolvedValue(null));

test('replaces the content of an existing file', async () => {
  await fileStore.writeTextFile('report.json', 'first');

  const uri = await fileStore.writeTextFile('report.json', 'second');

  expect(await new File(uri).text()).toBe('second');
});

test('deletes the written files', async () => {
  const uri = await fileStore.writeTextFile('report.json', '{}');

  await fileStore.deleteAllFiles();

  expect(new File(uri).exists).toBe(false);
});

test('deletes the artwork files of the music module', async () => {
  const directory = new Directory(Paths.cache, ARTWORK_DIRECTORY_NAME);
  directory.create();
  const file = new File(directory, 'song-180.jpg');
  file.create();

  await fileStore.deleteAllFiles();

  expect(file.exists).toBe(false);
});

test('deletes the copies of opened files', async () => {
  const directory = new Directory(Paths.document, 'Inbox');
  directory.create();
  const file = new File(directory, 'Plan.splitbeat');
  file.create();

  await fileStore.deleteAllFiles();

  expect(file.exists).toBe(false);
});

test('reads a file whose name has spaces and accents', async () => {
  const uri = await fileStore.writeTextFile('Côte 8.splitbeat', 'é');

  expect(await fileStore.readTextFile(uri)).toBe('é');
});

test('gives the size in bytes', async () => {
  const uri = await fileStore.writeTextFile('plan.splitbeat', 'é');

  expect(fileStore.getFileSize(uri)).toBe(2);
});

test('resolves to the URI of the picked file', async () => {
  expect(await fileStore.pickFile()).toMatch(/^file:/);
});

test('resolves to null when the picker is cancelled', async () => {
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValueOnce({ result: null, canceled: true } as never);

  expect(await fileStore.pickFile()).toBeNull();
});

test('reports a file that is opened while the app runs', async () => {
  const listener = await subscribe();

  sendUrlEvent(OPENED_URI);

  expect(listener.mock.calls).toEqual([[OPENED_URI]]);
});

test('ignores a URL that is not a file', async () => {
  const listener = await subscribe();

  sendUrlEvent('exp+splitbeat://expo-development-client');

  expect(listener).not.toHaveBeenCalled();
});

test('reports the file that launched the app to the first subscriber only', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(OPENED_URI);
  const store = createFileStore();

  const listeners = [await subscribe(store), await subscribe(store)];

  expect(listeners.map(({ mock }) => mock.calls)).toEqual([[[OPENED_URI]], []]);
});

import { Directory, File, Paths } from 'expo-file-system';

import { ARTWORK_DIRECTORY_NAME } from '../../../../modules/splitbeat-music';
import { fileStore } from '../fileStore';

it('replaces the content of an existing file', async () => {
  await fileStore.writeTextFile('report.json', 'first');

  const uri = await fileStore.writeTextFile('report.json', 'second');

  expect(await new File(uri).text()).toBe('second');
});

it('deletes the written files', async () => {
  const uri = await fileStore.writeTextFile('report.json', '{}');

  await fileStore.deleteAllFiles();

  expect(new File(uri).exists).toBe(false);
});

it('deletes the artwork files of the music module', async () => {
  const directory = new Directory(Paths.cache, ARTWORK_DIRECTORY_NAME);
  directory.create();
  const file = new File(directory, 'song-180.jpg');
  file.create();

  await fileStore.deleteAllFiles();

  expect(file.exists).toBe(false);
});

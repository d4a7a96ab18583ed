import { Directory, File, Paths } from 'expo-file-system';

import { ARTWORK_DIRECTORY_NAME } from '../../../modules/splitbeat-music';
import type { FileStore } from '../services';

const exportDirectory = new Directory(Paths.cache, 'exports');
const artworkDirectory = new Directory(Paths.cache, ARTWORK_DIRECTORY_NAME);

export const fileStore: FileStore = {
  async writeTextFile(fileName, content) {
    exportDirectory.create({ idempotent: true });
    const file = new File(exportDirectory, fileName);
    file.create({ overwrite: true });
    file.write(content);
    return file.uri;
  },
  async deleteAllFiles() {
    for (const directory of [exportDirectory, artworkDirectory]) {
      if (directory.exists) directory.delete();
    }
  },
};

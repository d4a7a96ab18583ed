import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../services';

const directory = new Directory(Paths.cache, 'exports');

export const fileStore: FileStore = {
  async writeTextFile(fileName, content) {
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.create({ overwrite: true });
    file.write(content);
    return file.uri;
  },
  async deleteAllFiles() {
    if (directory.exists) directory.delete();
  },
};

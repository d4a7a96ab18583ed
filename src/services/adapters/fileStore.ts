import { Directory, File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';

import { ARTWORK_DIRECTORY_NAME } from '../../../modules/splitbeat-music';
import type { FileStore } from '../services';

const exportDirectory = new Directory(Paths.cache, 'exports');
const artworkDirectory = new Directory(Paths.cache, ARTWORK_DIRECTORY_NAME);
/** iOS copies each file that is opened with the app to this directory. */
const inboxDirectory = new Directory(Paths.document, 'Inbox');

export function createFileStore(): FileStore {
  // `getInitialURL` keeps its answer for the whole process.
  let hasReadInitialUrl = false;

  return {
    async writeTextFile(fileName, content) {
      exportDirectory.create({ idempotent: true });
      const file = new File(exportDirectory, fileName);
      file.create({ overwrite: true });
      file.write(content);
      return file.uri;
    },

    getFileSize: fileUri => new File(fileUri).size,
    readTextFile: async fileUri => new File(fileUri).text(),

    async pickFile() {
      // No filter, because mail and messaging apps can change the extension.
      const { result } = await File.pickFileAsync({ mimeTypes: '*/*' });
      return result?.uri ?? null;
    },

    subscribeToOpenedFiles(listener) {
      function handleUrl(url: string | null): void {
        if (url?.startsWith('file://')) listener(url);
      }
      if (!hasReadInitialUrl) void Linking.getInitialURL().then(handleUrl);
      hasReadInitialUrl = true;
      const subscription = Linking.addEventListener('url', ({ url }) =>
        handleUrl(url),
      );
      return () => subscription.remove();
    },

    async deleteAllFiles() {
      for (const directory of [exportDirectory, artworkDirectory]) {
        if (directory.exists) directory.delete();
      }
      // The app may delete the files of the inbox, but not the directory.
      if (inboxDirectory.exists)
        inboxDirectory.list().forEach(entry => entry.delete());
    },
  };
}

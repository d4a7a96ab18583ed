import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { FileStore } from '../src/services/services';

export interface TextFile {
  name: string;
  content: string;
}

/** Resolves to null if the user cancels. */
export type PickFile = () => Promise<TextFile | null>;

export interface FakeFileStore extends FileStore {
  contentsByUri: Map<string, string>;
  /** Stands in for the system's file picker. Until it is set, the user cancels. */
  setPicker(pickFile: PickFile): void;
  /** Opens `file` with the app, as a tap in Files does. Without a listener, it launches the app. */
  openFile(file: TextFile): void;
}

export function createFakeFileStore(): FakeFileStore {
  const contentsByUri = new Map<string, string>();
  let pickFile: PickFile = async () => null;
  let openedFileListener: ((fileUri: string) => void) | null = null;
  let launchUri: string | null = null;

  function storeFile(
    directoryName: string,
    { name, content }: TextFile,
  ): string {
    const fileUri = `file:///${directoryName}/${name}`;
    contentsByUri.set(fileUri, content);
    return fileUri;
  }

  function getContent(fileUri: string): string {
    const content = contentsByUri.get(fileUri);
    if (content === undefined)
      throw new Error(`No file exists at fileUri "${fileUri}"`);
    return content;
  }

  return {
    contentsByUri,
    writeTextFile: async (name, content) =>
      storeFile('caches', { name, content }),
    getFileSize: fileUri => utf8ToBytes(getContent(fileUri)).length,
    readTextFile: async fileUri => getContent(fileUri),
    deleteAllFiles: async () => contentsByUri.clear(),

    setPicker(nextPickFile) {
      pickFile = nextPickFile;
    },

    async pickFile() {
      const file = await pickFile();
      return file && storeFile('tmp', file);
    },

    openFile(file) {
      const fileUri = storeFile('inbox', file);
      if (openedFileListener) openedFileListener(fileUri);
      else launchUri = fileUri;
    },

    subscribeToOpenedFiles(listener) {
      openedFileListener = listener;
      if (launchUri !== null) void Promise.resolve(launchUri).then(listener);
      launchUri = null;
      return () => {
        if (openedFileListener === listener) openedFileListener = null;
      };
    },
  };
}

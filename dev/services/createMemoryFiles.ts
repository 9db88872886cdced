import type {Files} from '../../src/services/files/types';

export type MemoryFiles = Files & {contentsByPath: Map<string, Uint8Array>};

const TEMPORARY_DIRECTORY = '/temporary/';

export function createMemoryFiles(): MemoryFiles {
  const contentsByPath = new Map<string, Uint8Array>();
  return {
    contentsByPath,
    createTemporaryPath: async fileName => `${TEMPORARY_DIRECTORY}${fileName}`,
    async readBytes(path) {
      const bytes = contentsByPath.get(path);
      if (!bytes) {
        throw new Error(`ENOENT: no such file ${path}`);
      }
      return bytes;
    },
    async writeBytes(path, bytes) {
      contentsByPath.set(path, bytes);
    },
    async writeText(path, text) {
      contentsByPath.set(path, new TextEncoder().encode(text));
    },
    async deleteFile(path) {
      contentsByPath.delete(path);
    },
    async deleteTemporaryFiles() {
      for (const path of contentsByPath.keys()) {
        if (path.startsWith(TEMPORARY_DIRECTORY)) {
          contentsByPath.delete(path);
        }
      }
    },
  };
}

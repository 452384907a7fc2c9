import { unzipSync, zipSync } from 'fflate';

import type { ArchiveEntry, Archives } from '@/core/ports/documents';
import type { FileStorage } from '@/core/ports/fileStorage';

function assertUnencoded(uri: string): void {
  if (uri.includes('%')) throw new Error(`react-native-zip-archive does not decode uri ${uri}`);
}

/** Real zip files, with the limits of react-native-zip-archive. */
export function createFakeArchives(files: FileStorage): Archives {
  return {
    async createZip(sourceDirectoryUri, zipUri) {
      assertUnencoded(sourceDirectoryUri);
      assertUnencoded(zipUri);
      const contents: Record<string, Uint8Array> = {};
      for (const uri of await files.listFiles(sourceDirectoryUri)) {
        const path = uri.slice(sourceDirectoryUri.length);
        // Android also writes an entry for each directory.
        for (const { index } of path.matchAll(/\//g))
          contents[path.slice(0, index + 1)] = new Uint8Array();
        contents[path] = await files.readBytes(uri);
      }
      await files.writeBytes(zipUri, zipSync(contents, { level: 1 }));
    },
    async listEntries(zipUri) {
      assertUnencoded(zipUri);
      const entries: ArchiveEntry[] = [];
      unzipSync(await files.readBytes(zipUri), {
        filter({ name, originalSize }) {
          entries.push({ path: name, size: originalSize, isDirectory: name.endsWith('/') });
          return false;
        },
      });
      return entries;
    },
    async extractZip(zipUri, outputDirectoryUri) {
      assertUnencoded(zipUri);
      assertUnencoded(outputDirectoryUri);
      for (const [path, bytes] of Object.entries(unzipSync(await files.readBytes(zipUri)))) {
        if (path.startsWith('/') || path.split('/').includes('..')) {
          throw new Error(`ERR_UNSAFE_PATH: entry ${path} leaves outputDirectoryUri`);
        }
        if (!path.endsWith('/')) await files.writeBytes(`${outputDirectoryUri}${path}`, bytes);
      }
    },
  };
}

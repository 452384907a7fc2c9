import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Stage } from '@/domains/curriculum/catalogueFile';
import type { Region } from '@/domains/school/region';

/** An entry of manifest.json. */
export interface Source {
  /** Relative to the source directory. */
  path: string;
  scope: Region;
  /** The only stages to import from the file. */
  stages: Stage[];
  repository: string;
  commit: string;
  repositoryPath: string;
  sha256: string;
  legalReference: string;
}

export interface SourceLocations {
  /** Used when it exists; otherwise files are downloaded. */
  sourceDirectory: string;
  cacheDirectory: string;
  baseUrl: string;
}

const DOWNLOAD_TIMEOUT_MS = 60_000;

export function calculateSha256(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex');
}

function verifyChecksum(source: Source, bytes: Buffer): Buffer {
  const actualSha256 = calculateSha256(bytes);
  if (actualSha256 !== source.sha256) {
    throw new Error(`${source.path} has SHA-256 ${actualSha256}, expected ${source.sha256}`);
  }
  return bytes;
}

async function downloadSource(source: Source, baseUrl: string): Promise<Buffer> {
  const url = `${baseUrl}/${source.repository}/${source.commit}/${encodeURI(source.repositoryPath)}`;
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) }).catch(
    (cause) => {
      throw new Error(`connection to ${url} failed`, { cause });
    },
  );
  if (!response.ok) throw new Error(`${url} returned status ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

/** Returns the verified bytes of `source`. A failed download is not retried. */
export async function readSource(source: Source, locations: SourceLocations): Promise<Buffer> {
  if (existsSync(locations.sourceDirectory)) {
    return verifyChecksum(source, await readFile(join(locations.sourceDirectory, source.path)));
  }
  const cachePath = join(locations.cacheDirectory, source.sha256);
  if (existsSync(cachePath)) return verifyChecksum(source, await readFile(cachePath));

  const bytes = verifyChecksum(source, await downloadSource(source, locations.baseUrl));
  await mkdir(locations.cacheDirectory, { recursive: true });
  await writeFile(`${cachePath}.partial`, bytes);
  await rename(`${cachePath}.partial`, cachePath);
  return bytes;
}

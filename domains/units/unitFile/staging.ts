import { yieldToEventLoop, type JobOptions } from '@/core/async';
import {
  CancellationError,
  isStorageFullError,
  throwIfAborted,
  UserFacingError,
} from '@/core/errors';
import { extractArchive } from '@/core/extractArchive';
import { createTemporaryDirectoryUri } from '@/core/files';
import { i18n } from '@/core/i18n';
import type { FileStorage } from '@/core/ports/fileStorage';
import type { Services } from '@/core/services';

import { countPages, readPageRuns } from '../pdfPages';
import type { PageRun } from '../schema';
import {
  assertWithinLimits,
  inkSchema,
  MANIFEST_PATH,
  manifestSchema,
  UnitFileLimitError,
  type Ink,
  type Manifest,
  type ManifestMaterial,
} from './format';

/** A JSON entry is parsed in memory. */
const MAX_JSON_BYTES = 50e6;

type StagingServices = Pick<Services, 'archives' | 'files' | 'random'>;

export interface StagedMaterial {
  definition: ManifestMaterial;
  pageRuns: PageRun[] | null;
  /** By page index. */
  inkByPage: Map<number, Ink>;
  /** Size of its own file; null for a link, a note or a notebook. */
  byteCount: number | null;
}

/** A unit file that is extracted and validated, and of which nothing is stored yet. */
export interface StagedUnit {
  /** Temporary directory of the entries. The caller removes it. */
  directoryUri: string;
  manifest: Manifest;
  materials: StagedMaterial[];
}

export class UnreadableUnitFileError extends UserFacingError {
  constructor(cause: unknown) {
    super(i18n.t('units:file.unreadable'), { cause });
  }
}

function getEntrySize(files: FileStorage, uri: string): number {
  const size = files.getSize(uri);
  if (size === null) throw new Error(`entry ${uri} is missing`);
  return size;
}

async function readJson(files: FileStorage, uri: string): Promise<unknown> {
  if (getEntrySize(files, uri) > MAX_JSON_BYTES) {
    throw new RangeError(`entry ${uri} exceeds MAX_JSON_BYTES ${MAX_JSON_BYTES}`);
  }
  return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await files.readBytes(uri)));
}

async function extractWithinLimits(
  services: StagingServices,
  sourceUri: string,
  outputDirectoryUri: string,
): Promise<void> {
  const { files } = services;
  await extractArchive(services, sourceUri, outputDirectoryUri, (entries) =>
    assertWithinLimits(entries.map(({ size }) => size)),
  );
  // The declared sizes can be false.
  const extractedUris = await files.listFiles(outputDirectoryUri);
  assertWithinLimits(extractedUris.map((uri) => getEntrySize(files, uri)));
}

function listInkEntries(definition: ManifestMaterial): { pageIndex: number; ink: string }[] {
  if (definition.kind !== 'notebook')
    return 'annotations' in definition ? definition.annotations : [];
  return definition.pages.flatMap(({ ink }, pageIndex) => (ink ? { pageIndex, ink } : []));
}

async function readMaterialPageRuns(
  files: FileStorage,
  directoryUri: string,
  definition: ManifestMaterial,
): Promise<PageRun[] | null> {
  if (definition.kind === 'pdf') return readPageRuns(files, `${directoryUri}${definition.file}`);
  if (definition.kind !== 'image') return null;
  return [{ width: definition.width, height: definition.height, pageCount: 1 }];
}

async function stageMaterial(
  files: FileStorage,
  directoryUri: string,
  definition: ManifestMaterial,
): Promise<StagedMaterial> {
  const byteCount =
    'file' in definition ? getEntrySize(files, `${directoryUri}${definition.file}`) : null;
  const pageRuns = await readMaterialPageRuns(files, directoryUri, definition);
  const pageCount = 'pages' in definition ? definition.pages.length : countPages(pageRuns ?? []);
  const inkByPage = new Map<number, Ink>();
  for (const { pageIndex, ink: inkPath } of listInkEntries(definition)) {
    if (pageIndex >= pageCount) {
      throw new RangeError(`pageIndex ${pageIndex} exceeds pageCount ${pageCount}`);
    }
    await yieldToEventLoop();
    const ink = inkSchema.parse(await readJson(files, `${directoryUri}${inkPath}`));
    for (const image of ink.images) getEntrySize(files, `${directoryUri}${image.file}`);
    inkByPage.set(pageIndex, ink);
  }
  return { definition, pageRuns, inkByPage, byteCount };
}

/**
 * Extracts and validates a unit file, consuming it when it is the picker's copy in the cache.
 * A failure leaves no file.
 */
export async function stageUnitFile(
  services: StagingServices,
  sourceUri: string,
  { signal }: JobOptions = {},
): Promise<StagedUnit> {
  const { files } = services;
  const directoryUri = createTemporaryDirectoryUri(services);
  try {
    await extractWithinLimits(services, sourceUri, directoryUri);
    const manifest = manifestSchema.parse(await readJson(files, `${directoryUri}${MANIFEST_PATH}`));
    const materials: StagedMaterial[] = [];
    for (const definition of manifest.materials) {
      throwIfAborted(signal);
      materials.push(await stageMaterial(files, directoryUri, definition));
    }
    return { directoryUri, manifest, materials };
  } catch (error) {
    await files.remove(directoryUri);
    const hasOwnMessage = error instanceof UnitFileLimitError || isStorageFullError(error);
    if (hasOwnMessage || error instanceof CancellationError) throw error;
    throw new UnreadableUnitFileError(error);
  }
}

import { toByteArray } from 'base64-js';
import { generateNKeysBetween } from 'fractional-indexing';

import type { JobOptions } from '@/core/async';
import type { Transaction } from '@/core/db/transaction';
import { throwIfAborted } from '@/core/errors';
import type { Services } from '@/core/services';
import { strokes, surfaceImages } from '@/domains/ink/schema';
import { notebooks, pages } from '@/domains/notebooks/schema';

import { ensureAnnotation } from '../annotations';
import { runAttachmentBatch } from '../attachmentBatch';
import { selectKeptCriterionIds, type TargetGroup } from '../criterionLinks';
import { getExtension } from '../fileFormats';
import { addMaterial, createUnit } from '../repository';
import type { Ink, ManifestMaterial } from './format';
import type { StagedMaterial, StagedUnit } from './staging';

type GetFilePath = (entryPath: string) => string;

function listFileEntryPaths({ definition, inkByPage }: StagedMaterial): string[] {
  const imagePaths = [...inkByPage.values()].flatMap(({ images }) =>
    images.map(({ file }) => file),
  );
  return 'file' in definition ? [definition.file, ...imagePaths] : imagePaths;
}

function insertInk(
  transaction: Transaction,
  surfaceId: string,
  ink: Ink,
  getFilePath: GetFilePath,
): void {
  transaction.insertMany(
    strokes,
    ink.strokes.map((stroke, stackingIndex) => ({
      ...stroke,
      surfaceId,
      stackingIndex,
      points: toByteArray(stroke.points),
    })),
  );
  transaction.insertMany(
    surfaceImages,
    ink.images.map(({ file, ...image }, stackingIndex) => ({
      ...image,
      surfaceId,
      stackingIndex,
      filePath: getFilePath(file),
    })),
  );
}

function insertNotebook(
  transaction: Transaction,
  definition: Extract<ManifestMaterial, { kind: 'notebook' }>,
  groupId: string,
): { id: string; pageIds: string[] } {
  const id = transaction.insert(notebooks, {
    ...definition,
    groupId,
    createdAt: transaction.nowMs,
  });
  const sortKeys = generateNKeysBetween(null, null, definition.pages.length);
  const pageRows = definition.pages.map((page, pageIndex) => ({
    ...page,
    notebookId: id,
    sortKey: sortKeys[pageIndex] ?? '',
  }));
  return { id, pageIds: transaction.insertMany(pages, pageRows) };
}

/** Appends the staged unit to `group`, under new ids, and resolves to its id. */
export function importStagedUnit(
  services: Pick<Services, 'database' | 'files' | 'random'>,
  { directoryUri, manifest, materials }: StagedUnit,
  group: TargetGroup,
  { signal, onProgress }: JobOptions = {},
): Promise<string> {
  const { database } = services;
  return runAttachmentBatch(services, async (storeFile) => {
    const entryPaths = new Set(materials.flatMap(listFileEntryPaths));
    const filePaths = new Map<string, string>();
    for (const path of entryPaths) {
      filePaths.set(path, await storeFile(`${directoryUri}${path}`, getExtension(path)));
      onProgress?.(filePaths.size / entryPaths.size);
      throwIfAborted(signal);
    }

    function getFilePath(entryPath: string): string {
      const filePath = filePaths.get(entryPath);
      if (!filePath) throw new RangeError(`entryPath ${entryPath} was not stored`);
      return filePath;
    }

    return database.runTransaction((transaction) => {
      const unitId = createUnit(database, {
        groupId: group.id,
        title: manifest.title,
        criterionIds: selectKeptCriterionIds(manifest, group),
      });
      for (const { definition, pageRuns, inkByPage } of materials) {
        const notebook =
          definition.kind === 'notebook' ? insertNotebook(transaction, definition, group.id) : null;
        const materialId = addMaterial(database, unitId, {
          ...definition,
          pageRuns,
          filePath: 'file' in definition ? getFilePath(definition.file) : null,
          notebookId: notebook?.id,
        });
        for (const [pageIndex, ink] of inkByPage) {
          const surfaceId =
            notebook?.pageIds[pageIndex] ?? ensureAnnotation(transaction, materialId, pageIndex);
          insertInk(transaction, surfaceId, ink, getFilePath);
        }
      }
      return unitId;
    });
  });
}

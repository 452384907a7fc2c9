import { toByteArray } from 'base64-js';
import { generateNKeysBetween } from 'fractional-indexing';

import type { JobOptions } from '@/core/async';
import type { Transaction } from '@/core/db/transaction';
import { throwIfAborted } from '@/core/errors';
import type { Random } from '@/core/ports/device';
import type { Services } from '@/core/services';
import { strokes, surfaceImages } from '@/domains/ink/schema';
import { commitWithInk, type NewSurface } from '@/domains/units/stagedInk';
import { notebooks, pages } from '@/domains/notebooks/schema';

import { createAnnotationId, ensureAnnotation } from '../annotations';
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

/** A staged material with the ids that its rows will have. */
interface ImportedMaterial extends StagedMaterial {
  id: string;
  /** Empty unless it is a notebook. */
  pageIds: string[];
}

function assignIds(random: Random, material: StagedMaterial): ImportedMaterial {
  const { definition } = material;
  const pageIds = 'pages' in definition ? definition.pages.map(() => random.createUuid()) : [];
  return { ...material, id: random.createUuid(), pageIds };
}

function listSurfaces(material: ImportedMaterial, getFilePath: GetFilePath): NewSurface[] {
  return [...material.inkByPage].map(([pageIndex, ink]) => {
    const id = material.pageIds[pageIndex] ?? createAnnotationId(material.id, pageIndex);
    return { id, writeInk: (transaction) => insertInk(transaction, id, ink, getFilePath) };
  });
}

function insertNotebook(
  transaction: Transaction,
  definition: Extract<ManifestMaterial, { kind: 'notebook' }>,
  pageIds: string[],
  groupId: string,
): string {
  const notebookId = transaction.insert(notebooks, {
    ...definition,
    groupId,
    createdAt: transaction.nowMs,
  });
  const sortKeys = generateNKeysBetween(null, null, definition.pages.length);
  transaction.insertMany(
    pages,
    definition.pages.map((page, pageIndex) => ({
      ...page,
      id: pageIds[pageIndex],
      notebookId,
      sortKey: sortKeys[pageIndex] ?? '',
    })),
  );
  return notebookId;
}

/** Appends the staged unit to `group`, under new ids, and resolves to its id. */
export function importStagedUnit(
  services: Pick<Services, 'database' | 'files' | 'random'>,
  { directoryUri, manifest, materials: stagedMaterials }: StagedUnit,
  group: TargetGroup,
  { signal, onProgress }: JobOptions = {},
): Promise<string> {
  const { database, random } = services;
  const materials = stagedMaterials.map((material) => assignIds(random, material));
  const filePaths = new Map<string, string>();

  function getFilePath(entryPath: string): string {
    const filePath = filePaths.get(entryPath);
    if (!filePath) throw new RangeError(`entryPath ${entryPath} was not stored`);
    return filePath;
  }

  function insertRows(transaction: Transaction): string {
    const unitId = createUnit(database, {
      groupId: group.id,
      title: manifest.title,
      criterionIds: selectKeptCriterionIds(manifest, group),
    });
    for (const { id, definition, pageRuns, pageIds, inkByPage } of materials) {
      const isNotebook = definition.kind === 'notebook';
      addMaterial(database, unitId, {
        ...definition,
        id,
        pageRuns,
        filePath: 'file' in definition ? getFilePath(definition.file) : null,
        notebookId: isNotebook ? insertNotebook(transaction, definition, pageIds, group.id) : null,
      });
      if (isNotebook) continue;
      for (const pageIndex of inkByPage.keys()) ensureAnnotation(transaction, id, pageIndex);
    }
    return unitId;
  }

  // The files are the first half of the progress, and the ink the second.
  return runAttachmentBatch(services, async (storeFile) => {
    const entryPaths = new Set(materials.flatMap(listFileEntryPaths));
    for (const path of entryPaths) {
      throwIfAborted(signal);
      filePaths.set(path, await storeFile(`${directoryUri}${path}`, getExtension(path)));
      onProgress?.(filePaths.size / entryPaths.size / 2);
    }
    const surfaces = materials.flatMap((material) => listSurfaces(material, getFilePath));
    return commitWithInk(database, surfaces, insertRows, {
      signal,
      onProgress: (fraction) => onProgress?.((1 + fraction) / 2),
    });
  });
}

import { fromByteArray } from 'base64-js';

import { yieldToEventLoop, type JobOptions } from '@/core/async';
import { throwIfAborted, UserFacingError } from '@/core/errors';
import { createExportUri, createTemporaryDirectoryUri, getAttachmentUri } from '@/core/files';
import { i18n } from '@/core/i18n';
import type { FileStorage } from '@/core/ports/fileStorage';
import type { Services } from '@/core/services';
import { loadSurfaceForExport, type SurfaceExportServices } from '@/domains/ink/exportContent';
import { getNotebook, listPages } from '@/domains/notebooks/queries';

import { listAnnotations } from '../annotations';
import { getExtension } from '../fileFormats';
import type { UnitDetails } from '../queries';
import type { Material } from '../schema';
import {
  assertWithinLimits,
  FORMAT_HEADER,
  inkSchema,
  MANIFEST_PATH,
  manifestSchema,
  UNIT_FILE_EXTENSION,
} from './format';

type ExportServices = SurfaceExportServices & Pick<Services, 'archives'>;

export interface ExportRequest {
  includesAnnotations: boolean;
  unit: UnitDetails;
  materials: Material[];
}

function getAttachmentSize(files: FileStorage, filePath: string): number {
  const size = files.getSize(getAttachmentUri(files, filePath));
  if (size === null) throw new UserFacingError(i18n.t('units:problem.fileMissing'));
  return size;
}

/** Writes the entries of one archive into `directoryUri`, within the limits of the format. */
class EntryWriter {
  private readonly entrySizes: number[] = [];
  private readonly entryPathsByFilePath = new Map<string, string>();

  constructor(
    private readonly services: ExportServices,
    private readonly directoryUri: string,
    private readonly signal: AbortSignal | undefined,
  ) {}

  private reserveEntry(size: number): number {
    throwIfAborted(this.signal);
    this.entrySizes.push(size);
    assertWithinLimits(this.entrySizes);
    return this.entrySizes.length;
  }

  /** Returns the path of the entry, which is `ink/<number>.json` unless given. */
  async writeJson(value: unknown, givenPath?: string): Promise<string> {
    const bytes = new TextEncoder().encode(JSON.stringify(value));
    const entryNumber = this.reserveEntry(bytes.length);
    const path = givenPath ?? `ink/${entryNumber}.json`;
    await this.services.files.writeBytes(`${this.directoryUri}${path}`, bytes);
    return path;
  }

  /** A file that several rows share is written once. */
  async writeAttachment(filePath: string): Promise<string> {
    const existingPath = this.entryPathsByFilePath.get(filePath);
    if (existingPath) return existingPath;
    const { files } = this.services;
    const entryNumber = this.reserveEntry(getAttachmentSize(files, filePath));
    const path = `files/${entryNumber}.${getExtension(filePath)}`;
    await files.copy(getAttachmentUri(files, filePath), `${this.directoryUri}${path}`);
    this.entryPathsByFilePath.set(filePath, path);
    return path;
  }

  /** Returns null for an empty surface. */
  async writeSurface(surfaceId: string): Promise<string | null> {
    const content = await loadSurfaceForExport(this.services, surfaceId);
    if (content.strokes.length === 0 && content.images.length === 0) return null;
    await yieldToEventLoop();
    const strokes = content.strokes.map((row) => ({ ...row, points: fromByteArray(row.points) }));
    const images = [];
    for (const row of content.images) {
      images.push({ ...row, file: await this.writeAttachment(row.filePath) });
    }
    return this.writeJson(inkSchema.parse({ strokes, images }));
  }
}

/** Returns the material's rows with their entry paths. `manifestSchema` selects the fields. */
async function writeMaterial(
  { database }: ExportServices,
  writer: EntryWriter,
  material: Material,
  { includesAnnotations }: ExportRequest,
): Promise<object> {
  if (material.notebookId) {
    const pages = [];
    for (const page of listPages(database, material.notebookId)) {
      pages.push({ ...page, ink: await writer.writeSurface(page.id) });
    }
    return { ...getNotebook(database, material.notebookId), kind: material.kind, pages };
  }
  if (!material.filePath) return material;
  const file = await writer.writeAttachment(material.filePath);
  const annotations = [];
  for (const annotation of includesAnnotations ? listAnnotations(database, material.id) : []) {
    annotations.push({ ...annotation, ink: await writer.writeSurface(annotation.id) });
  }
  return { ...material, ...material.pageRuns?.[0], file, annotations };
}

/** Builds the unit file and resolves to its URI. A failure leaves no file. */
export async function exportUnitFile(
  services: ExportServices,
  request: ExportRequest,
  { signal, onProgress }: JobOptions = {},
): Promise<string> {
  const { archives, files } = services;
  const { unit } = request;
  const filePaths = new Set(request.materials.flatMap(({ filePath }) => filePath ?? []));
  assertWithinLimits([...filePaths].map((filePath) => getAttachmentSize(files, filePath)));

  const stagingUri = createTemporaryDirectoryUri(services);
  const contentUri = `${stagingUri}content/`;
  const writer = new EntryWriter(services, contentUri, signal);
  try {
    const materials = [];
    for (const material of request.materials) {
      materials.push(await writeMaterial(services, writer, material, request));
      onProgress?.(materials.length / (request.materials.length + 1));
    }
    const manifest = manifestSchema.parse({
      ...FORMAT_HEADER,
      title: unit.title,
      subjectName: unit.group.subject.name,
      curriculumLevel: unit.group.curriculumLevel,
      criterionIds: unit.criterionIds,
      materials,
    });
    await writer.writeJson(manifest, MANIFEST_PATH);
    // The archive library takes no percent-encoded URI, so the file gets its name afterwards.
    const zipUri = `${stagingUri}unit.zip`;
    await archives.createZip(contentUri, zipUri);
    throwIfAborted(signal);
    const exportUri = createExportUri(services, unit.title, UNIT_FILE_EXTENSION);
    await files.move(zipUri, exportUri);
    return exportUri;
  } finally {
    await files.remove(stagingUri);
  }
}

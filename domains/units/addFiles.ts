import { yieldToEventLoop, type JobOptions } from '@/core/async';
import { isStorageFullError, throwIfAborted, UserFacingError } from '@/core/errors';
import { i18n } from '@/core/i18n';
import { readImageFormat } from '@/core/imageFormat';
import type { PickedFile } from '@/core/ports/documents';
import { A4_LANDSCAPE } from '@/core/print/pdf';
import type { Services } from '@/core/services';

import { runAttachmentBatch, type StoreFile } from './attachmentBatch';
import { convertFileNameToTitle, findFileKind, getExtension } from './fileFormats';
import { readPageRuns } from './pdfPages';
import { addMaterial, type NewMaterial } from './repository';

const MAX_IMAGE_DIMENSION = 2560;

type FileServices = Pick<Services, 'database' | 'files' | 'images' | 'random'>;
type SourceFile = Pick<PickedFile, 'uri' | 'name'>;
type StoredContent = Pick<NewMaterial, 'kind' | 'filePath' | 'pageRuns'>;

export interface AddFilesResult {
  materialIds: string[];
  rejections: { fileName: string; message: string }[];
}

/** An image becomes one page as long as an A4 sheet, so pens have their usual width on it. */
async function storeImage(
  { files, images }: FileServices,
  storeFile: StoreFile,
  uri: string,
): Promise<StoredContent> {
  const format = await readImageFormat(files, uri);
  const image = await images
    .encodeImage(uri, MAX_IMAGE_DIMENSION, format)
    .catch((cause: unknown) => {
      if (isStorageFullError(cause)) throw cause;
      throw new UserFacingError(i18n.t('units:problem.damagedImage'), { cause });
    });
  const scale = A4_LANDSCAPE.width / Math.max(image.width, image.height);
  const pageRun = { width: image.width * scale, height: image.height * scale, pageCount: 1 };
  try {
    return { kind: 'image', filePath: await storeFile(image.uri, format), pageRuns: [pageRun] };
  } finally {
    await files.remove(image.uri);
  }
}

async function storeContent(
  services: FileServices,
  storeFile: StoreFile,
  { uri, name }: SourceFile,
): Promise<StoredContent> {
  const kind = findFileKind(name);
  if (!kind) throw new UserFacingError(i18n.t('units:problem.unsupported'));
  if (kind === 'image') return storeImage(services, storeFile, uri);
  const pageRuns = kind === 'pdf' ? await readPageRuns(services.files, uri) : null;
  return { kind, pageRuns, filePath: await storeFile(uri, getExtension(name)) };
}

/**
 * Copies the files into the app and appends them to the unit. A file that cannot be used is skipped
 * and reported. Any other failure, and cancelling, adds nothing.
 */
export function addFileMaterials(
  services: FileServices,
  unitId: string,
  sourceFiles: SourceFile[],
  { signal, onProgress }: JobOptions = {},
): Promise<AddFilesResult> {
  const { database } = services;
  return runAttachmentBatch(services, async (storeFile) => {
    const newMaterials: NewMaterial[] = [];
    const rejections: AddFilesResult['rejections'] = [];
    for (const [index, file] of sourceFiles.entries()) {
      await yieldToEventLoop();
      try {
        const content = await storeContent(services, storeFile, file);
        newMaterials.push({ ...content, title: convertFileNameToTitle(file.name) });
      } catch (error) {
        if (!(error instanceof UserFacingError)) throw error;
        rejections.push({ fileName: file.name, message: error.message });
      }
      throwIfAborted(signal);
      onProgress?.((index + 1) / sourceFiles.length);
    }
    const materialIds = database.runTransaction(() =>
      newMaterials.map((material) => addMaterial(database, unitId, material)),
    );
    return { materialIds, rejections };
  });
}

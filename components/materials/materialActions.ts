import { router } from 'expo-router';

import { runJob } from '@/components/ui';
import { UserFacingError } from '@/core/errors';
import { createExportUri, getAttachmentUri } from '@/core/files';
import { i18n } from '@/core/i18n';
import { formatFileSize } from '@/core/i18n/format';
import { PDF_MIME_TYPE } from '@/core/print/pdf';
import type { Services } from '@/core/services';
import { joinDetails } from '@/core/text';
import { exportAnnotatedPdf } from '@/domains/units/annotatedPdf';
import { getExtension, getMimeType } from '@/domains/units/fileFormats';
import { getSiteName } from '@/domains/units/forms';
import { countPages } from '@/domains/units/pdfPages';
import type { Material } from '@/domains/units/schema';

export function openMaterial({ id, notebookId }: Material): void {
  router.push(notebookId ? `/notebook/${notebookId}` : `/material/${id}`);
}

/** Returns the URI of the material's file, or null when it has none on this device. */
export function findFileUri({ files }: Services, { filePath }: Material): string | null {
  const uri = filePath && getAttachmentUri(files, filePath);
  return uri && files.getSize(uri) !== null ? uri : null;
}

/** PDF · 12 pages · 1.2 MB */
export function describeMaterial(services: Services, material: Material): string {
  const { kind, filePath, pageRuns, url } = material;
  const size = filePath && services.files.getSize(getAttachmentUri(services.files, filePath));
  return joinDetails(
    i18n.t(`units:kind.${kind}`),
    kind === 'pdf' && pageRuns && i18n.t('units:pageCount', { count: countPages(pageRuns) }),
    url && getSiteName(url),
    typeof size === 'number' ? formatFileSize(size) : filePath && i18n.t('units:file.notOnDevice'),
  );
}

/** Shares the file under the material's title, or the text of a link or note. */
export async function shareOriginal(services: Services, material: Material): Promise<void> {
  const { filePath, title } = material;
  if (!filePath) return services.viewers.shareText(material.url ?? `${title}\n\n${material.body}`);
  const fileUri = findFileUri(services, material);
  if (!fileUri) throw new UserFacingError(i18n.t('units:problem.fileMissing'));
  const exportUri = createExportUri(services, title, getExtension(filePath));
  await services.files.copy(fileUri, exportUri);
  await services.sharing.shareFile(exportUri, getMimeType(filePath));
}

export async function shareAnnotatedPdf(services: Services, material: Material): Promise<void> {
  const uri = await runJob(i18n.t('units:viewer.exporting'), (options) =>
    exportAnnotatedPdf(services, material, options),
  );
  if (uri) await services.sharing.shareFile(uri, PDF_MIME_TYPE);
}

export async function openExternally(
  services: Services,
  uri: string,
  title: string,
): Promise<void> {
  const isOpened = await services.viewers.previewFile(uri, title);
  if (!isOpened) throw new UserFacingError(i18n.t('units:viewer.noApp'));
}

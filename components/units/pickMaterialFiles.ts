import { runJob, showToast } from '@/components/ui';
import { UserFacingError } from '@/core/errors';
import { i18n } from '@/core/i18n';
import { formatDate } from '@/core/i18n/format';
import type { PickedFile } from '@/core/ports/documents';
import type { Services } from '@/core/services';
import { addFileMaterials } from '@/domains/units/addFiles';
import { listPickerMimeTypes, type FileKind } from '@/domains/units/fileFormats';

import { showRejections } from './RejectedFilesBanner';

/** `photo` is an image from the photo library. */
export type FileSource = FileKind | 'photo';

async function pickSourceFiles(
  { clock, documentPicker, images }: Services,
  source: FileSource,
): Promise<Pick<PickedFile, 'uri' | 'name'>[]> {
  if (source !== 'photo') {
    return documentPicker.pickFiles({
      mimeTypes: listPickerMimeTypes(source),
      allowsMultiple: true,
    });
  }
  const result = await images.pickImage('library');
  if (result.status === 'permissionDenied') {
    throw new UserFacingError(i18n.t('units:add.photosDenied'));
  }
  const name = `${i18n.t('units:add.photoTitle', { date: formatDate(clock.now(), 'dateTime') })}.jpg`;
  return result.status === 'picked' ? [{ uri: result.uri, name }] : [];
}

/** Opens the picker and adds its files. Resolves to false when the teacher cancels or it fails. */
export async function pickMaterialFiles(
  services: Services,
  unitId: string,
  source: FileSource,
): Promise<boolean> {
  const pickedFiles = await pickSourceFiles(services, source);
  if (pickedFiles.length === 0) return false;
  const result = await runJob(i18n.t('units:add.adding'), (options) =>
    addFileMaterials(services, unitId, pickedFiles, options),
  );
  await Promise.all(pickedFiles.map(({ uri }) => services.files.remove(uri)));
  if (!result) return false;
  const count = result.materialIds.length;
  if (count > 0) showToast({ message: i18n.t('units:add.added', { count }) });
  showRejections(unitId, result.rejections);
  return true;
}

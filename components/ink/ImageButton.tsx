import IconCamera from '@tabler/icons-react-native/IconCamera';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, MenuButton, runAction } from '@/components/ui';
import { useServices } from '@/core/services';
import { importImage, type ImportedImage } from '@/domains/ink/imageImport';

/** Offers the library and the camera, and stores the chosen image. */
export function ImageButton({
  onImport,
}: {
  onImport: (image: ImportedImage) => void;
}): ReactElement {
  const { t } = useTranslation(['ink', 'common']);
  const services = useServices();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function pickImage(source: 'library' | 'camera'): Promise<void> {
    const result = await services.images.pickImage(source);
    if (result.status === 'permissionDenied') setIsPermissionDenied(true);
    if (result.status === 'picked') onImport(await importImage(services, result.uri));
  }

  return (
    <>
      <MenuButton
        icon={IconPhoto}
        label={t('image.insert')}
        items={[
          { label: t('image.library'), icon: IconPhoto, onPress: () => pickImage('library') },
          { label: t('image.camera'), icon: IconCamera, onPress: () => pickImage('camera') },
        ]}
      />
      {isPermissionDenied && (
        <ConfirmSheet
          title={t('image.deniedTitle')}
          message={t('image.deniedMessage')}
          confirmLabel={t('common:action.openSettings')}
          onConfirm={() => runAction(services.device.openSystemSettings)}
          onClose={() => setIsPermissionDenied(false)}
        />
      )}
    </>
  );
}

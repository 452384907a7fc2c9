import IconArchive from '@tabler/icons-react-native/IconArchive';
import IconEyeOff from '@tabler/icons-react-native/IconEyeOff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useGradePresenter } from '@/domains/gradebook/presenter';

import { useIsReadOnly } from './GradebookProvider';

/** Explains why grades are masked or cannot be edited. */
export function Notices(): ReactElement {
  const { t } = useTranslation('gradebook');
  const { isMasked } = useGradePresenter();
  const isReadOnly = useIsReadOnly();
  return (
    <>
      {isMasked && <Banner icon={IconEyeOff} message={t('masking.banner')} />}
      {isReadOnly && <Banner tone="neutral" icon={IconArchive} message={t('group.archived')} />}
    </>
  );
}

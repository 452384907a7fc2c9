import IconArchive from '@tabler/icons-react-native/IconArchive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { SchoolYear } from '@/domains/school/schema';

export function ArchivedBanner({ year }: { year: SchoolYear }): ReactElement | null {
  const { t } = useTranslation('school');
  return year.isArchived ? (
    <Banner tone="neutral" icon={IconArchive} message={t('year.archivedNotice')} />
  ) : null;
}

import IconCalendarWeek from '@tabler/icons-react-native/IconCalendarWeek';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

import { openTimetableEditor } from './navigation';

export function TimetableSetupState({ yearId }: { yearId: string }): ReactElement {
  const { t } = useTranslation('planner');
  return (
    <EmptyState
      icon={IconCalendarWeek}
      title={t('setup.title')}
      message={t('setup.message')}
      action={{ label: t('setup.action'), onPress: () => openTimetableEditor(yearId) }}
    />
  );
}

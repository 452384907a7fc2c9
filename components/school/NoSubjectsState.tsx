import IconBooks from '@tabler/icons-react-native/IconBooks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import type { SchoolYear } from '@/domains/school/schema';

import { SubjectSheet } from './SubjectSheet';

export function NoSubjectsState({ year }: { year: SchoolYear }): ReactElement {
  const { t } = useTranslation('school');
  const [isCreating, setIsCreating] = useState(false);
  const action = year.isArchived
    ? undefined
    : { label: t('subject.add'), onPress: () => setIsCreating(true) };
  return (
    <>
      <EmptyState
        icon={IconBooks}
        accent="green"
        title={t('subject.emptyTitle')}
        message={t('subject.emptyMessage')}
        action={action}
      />
      {isCreating && <SubjectSheet yearId={year.id} onClose={() => setIsCreating(false)} />}
    </>
  );
}

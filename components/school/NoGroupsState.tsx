import IconUsers from '@tabler/icons-react-native/IconUsers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import type { Subject } from '@/domains/school/schema';

interface NoGroupsStateProps {
  subject: Subject;
  /** Absent in an archived year. */
  onAdd: (() => void) | undefined;
}

export function NoGroupsState({ subject, onAdd }: NoGroupsStateProps): ReactElement {
  const { t } = useTranslation('school');
  return (
    <EmptyState
      icon={IconUsers}
      accent={subject.color}
      title={t('group.emptyTitle')}
      message={t('group.emptyMessage')}
      action={onAdd && { label: t('group.add'), onPress: onAdd }}
    />
  );
}

import IconUsers from '@tabler/icons-react-native/IconUsers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function NoGroupsState({ onLeave }: { onLeave?: () => void }): ReactElement {
  const { t } = useTranslation('gradebook');
  function openSubjects(): void {
    onLeave?.();
    router.navigate('/subjects');
  }
  return (
    <EmptyState
      icon={IconUsers}
      title={t('group.emptyTitle')}
      message={t('group.emptyMessage')}
      action={{ label: t('group.emptyAction'), onPress: openSubjects }}
    />
  );
}

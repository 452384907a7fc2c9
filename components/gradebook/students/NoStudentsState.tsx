import IconUserPlus from '@tabler/icons-react-native/IconUserPlus';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui';

import { useIsReadOnly, useStructure } from '../GradebookProvider';
import { AddStudentsSheet } from './AddStudentsSheet';

export function NoStudentsState(): ReactElement {
  const { t } = useTranslation('gradebook');
  const groupId = useStructure().group.id;
  const isReadOnly = useIsReadOnly();
  const [isAdding, setIsAdding] = useState(false);
  const actions = {
    action: { label: t('students.add'), onPress: () => setIsAdding(true) },
    secondaryAction: {
      label: t('students.import'),
      onPress: () =>
        router.push({ pathname: '/import/spreadsheet', params: { groupId, kind: 'roster' } }),
    },
  };
  return (
    <>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState
          icon={IconUserPlus}
          title={t('students.emptyTitle')}
          message={t('students.emptyMessage')}
          {...(!isReadOnly && actions)}
        />
      </ScrollView>
      {isAdding && <AddStudentsSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}

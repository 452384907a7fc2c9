import IconFileSpreadsheet from '@tabler/icons-react-native/IconFileSpreadsheet';
import IconListDetails from '@tabler/icons-react-native/IconListDetails';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDefaultGroup } from '@/components/gradebook/useDefaultGroup';
import {
  Button,
  EmptyState,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  Screen,
} from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { listRubrics } from '@/domains/rubrics/repository';

import { RubricSheet } from './form/RubricSheet';
import { formatRubricSize } from './labels';
import { RubricMenu } from './RubricMenu';

function openRubric(rubricId: string): void {
  router.push(`/rubric/${rubricId}`);
}

export function RubricListScreen(): ReactElement {
  const { t } = useTranslation('rubrics');
  const rubrics = useLiveQuery(listRubrics);
  const [isCreating, setIsCreating] = useState(false);
  const createAction = { label: t('new'), onPress: () => setIsCreating(true) };
  const groupId = useDefaultGroup()?.id;
  const importAction = {
    label: t('import'),
    onPress: () =>
      router.push({ pathname: '/import/spreadsheet', params: { kind: 'rubric', groupId } }),
  };
  return (
    <Screen
      title={t('title')}
      context={rubrics.length > 0 ? t('count', { count: rubrics.length }) : undefined}
      hasBackButton
      isNarrow
      actions={
        rubrics.length > 0 && <IconButton variant="primary" icon={IconPlus} {...createAction} />
      }
    >
      {rubrics.length === 0 ? (
        <EmptyState
          icon={IconListDetails}
          accent="violet"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={createAction}
          secondaryAction={importAction}
        />
      ) : (
        <>
          <ListCard>
            {rubrics.map((rubric) => (
              <ListRow
                key={rubric.id}
                title={rubric.title}
                subtitle={formatRubricSize(rubric)}
                leading={<IconTile icon={IconListDetails} accent="violet" />}
                control={<RubricMenu rubric={rubric} />}
                onPress={() => openRubric(rubric.id)}
              />
            ))}
          </ListCard>
          <Button variant="text" isCompact icon={IconFileSpreadsheet} {...importAction} />
        </>
      )}
      {isCreating && (
        <RubricSheet groupId={groupId} onSaved={openRubric} onClose={() => setIsCreating(false)} />
      )}
    </Screen>
  );
}

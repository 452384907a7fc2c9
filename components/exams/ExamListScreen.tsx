import IconFileText from '@tabler/icons-react-native/IconFileText';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, IconTile, ListCard, ListRow, Screen } from '@/components/ui';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDate } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';
import { listExams } from '@/domains/exams/repository';

import { ExamMenu } from './ExamMenu';
import { ExamSheet } from './ExamSheet';

export function ExamListScreen(): ReactElement {
  const { t } = useTranslation('exams');
  const exams = useLiveQuery(listExams);
  const [isCreating, setIsCreating] = useState(false);
  const createAction = { label: t('new'), onPress: () => setIsCreating(true) };
  return (
    <Screen
      title={t('title')}
      context={t('count', { count: exams.length })}
      hasBackButton
      isNarrow
      actions={
        exams.length > 0 && <IconButton variant="primary" icon={IconPlus} {...createAction} />
      }
    >
      {exams.length === 0 ? (
        <EmptyState
          icon={IconFileText}
          accent="rose"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={createAction}
        />
      ) : (
        <ListCard>
          {exams.map((exam) => (
            <ListRow
              key={exam.id}
              title={exam.title}
              subtitle={joinDetails(
                exam.group?.name,
                exam.date && formatDate(exam.date, 'short'),
                t('questionCount', { count: exam.questions.length }),
              )}
              leading={
                <IconTile icon={IconFileText} accent={exam.group?.subject.color ?? 'slate'} />
              }
              control={<ExamMenu exam={exam} />}
              onPress={() => router.push(`/exam/${exam.id}`)}
            />
          ))}
        </ListCard>
      )}
      {isCreating && <ExamSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

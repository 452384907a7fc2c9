import IconFileText from '@tabler/icons-react-native/IconFileText';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
import { formatDate } from '@/core/i18n/format';
import { joinDetails } from '@/core/text';
import { listExams } from '@/domains/exams/repository';

import { ExamMenu } from './ExamMenu';
import { ExamSheet } from './ExamSheet';

export function ExamListScreen(): ReactElement {
  const { t } = useTranslation('exams');
  const exams = useLiveQuery(listExams);
  const [isCreating, setIsCreating] = useState(false);
  const [showsArchived, setShowsArchived] = useState(false);
  const visibleExams = exams.filter(({ group }) => showsArchived || !group?.year.isArchived);
  const hiddenCount = exams.length - visibleExams.length;
  const createAction = { label: t('new'), onPress: () => setIsCreating(true) };
  return (
    <Screen
      title={t('title')}
      context={visibleExams.length > 0 ? t('count', { count: visibleExams.length }) : undefined}
      hasBackButton
      isNarrow
      actions={
        visibleExams.length > 0 && (
          <IconButton variant="primary" icon={IconPlus} {...createAction} />
        )
      }
    >
      {visibleExams.length === 0 ? (
        <EmptyState
          icon={IconFileText}
          accent="rose"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={createAction}
        />
      ) : (
        <ListCard>
          {visibleExams.map((exam) => (
            <ListRow
              key={exam.id}
              title={exam.title}
              subtitle={joinDetails(
                exam.group?.name,
                exam.date && formatDate(exam.date, 'short'),
                t('questionCount', { count: exam.questionCount }),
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
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('showArchived', { count: hiddenCount })}
          onPress={() => setShowsArchived(true)}
        />
      )}
      {isCreating && <ExamSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

import IconFileText from '@tabler/icons-react-native/IconFileText';
import IconListNumbers from '@tabler/icons-react-native/IconListNumbers';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconPrinter from '@tabler/icons-react-native/IconPrinter';
import IconTable from '@tabler/icons-react-native/IconTable';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivitySheet } from '@/components/gradebook/activities/ActivitySheet';
import {
  Badge,
  Button,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  MissingState,
  navigateBack,
  Row,
  Screen,
  showToast,
  Text,
} from '@/components/ui';
import { ReorderableList } from '@/components/ui/ReorderableList';
import { useLiveQuery } from '@/core/db/useLiveQuery';
import { formatDate } from '@/core/i18n/format';
import { useDatabase } from '@/core/services';
import { joinDetails } from '@/core/text';
import { formatPoints } from '@/domains/exams/labels';
import { getExam, moveQuestion, proposeActivity, updateExam } from '@/domains/exams/repository';
import type { Question } from '@/domains/exams/schema';

import { ExamMenu } from './ExamMenu';
import { ExamPreviewSheet } from './ExamPreviewSheet';
import { ExamSheet } from './ExamSheet';
import { QuestionCard } from './QuestionCard';
import { QuestionSheet } from './QuestionSheet';

type OpenSheet =
  { name: 'header' | 'preview' | 'activity' } | { name: 'question'; question?: Question };

export function ExamScreen({ examId }: { examId: string }): ReactElement {
  const { t } = useTranslation('exams');
  const database = useDatabase();
  const exam = useLiveQuery(getExam, examId);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  if (!exam) return <MissingState />;

  const { group, activity, questions } = exam;
  const isEditable = !group?.year.isArchived;
  const closeSheet = (): void => setSheet(null);
  const addAction = { label: t('question.add'), onPress: () => setSheet({ name: 'question' }) };

  function moveWithUndo(question: Question, toIndex: number): void {
    const onUndo = moveQuestion(database, question, toIndex);
    showToast({ message: t('question.moved'), onUndo });
  }

  const footer = questions.length > 0 && (
    <>
      {isEditable && <Button fill variant="secondary" isCompact icon={IconPlus} {...addAction} />}
      <Button
        fill
        isCompact
        icon={IconPrinter}
        label={t('print.preview')}
        onPress={() => setSheet({ name: 'preview' })}
      />
    </>
  );

  return (
    <Screen
      title={exam.title}
      context={joinDetails(group?.name, exam.date && formatDate(exam.date, 'medium'))}
      hasBackButton
      isNarrow
      actions={<ExamMenu variant="outlined" exam={exam} onDeleted={navigateBack} />}
      footer={footer}
    >
      <ListCard>
        <ListRow
          title={t('header.summary')}
          subtitle={joinDetails(exam.heading, exam.instructions || t('header.noInstructions'))}
          leading={<IconTile icon={IconFileText} accent={group?.subject.color} />}
          onPress={isEditable ? () => setSheet({ name: 'header' }) : undefined}
        />
        {(activity ?? isEditable) && (
          <ListRow
            title={t(activity ? 'activity.open' : 'activity.create')}
            subtitle={activity?.title}
            leading={<IconTile icon={IconTable} accent="green" />}
            onPress={
              activity
                ? () => router.push(`/activity/${activity.id}`)
                : () => setSheet({ name: 'activity' })
            }
          />
        )}
      </ListCard>
      {questions.length === 0 ? (
        <EmptyState
          icon={IconListNumbers}
          accent="rose"
          title={t('question.emptyTitle')}
          message={t('question.emptyMessage')}
          action={isEditable ? addAction : undefined}
        />
      ) : (
        <>
          <Row justify="space-between">
            <Text role="heading" variant="section">
              {t('questionCount', { count: questions.length })}
            </Text>
            <Badge tone="primary" label={`${t('total')}: ${formatPoints(exam.totalPoints)}`} />
          </Row>
          <ReorderableList
            items={questions}
            isReadOnly={!isEditable}
            getLabel={(question) =>
              t('question.number', { number: questions.indexOf(question) + 1 })
            }
            onMove={moveWithUndo}
            renderItem={(question, dragHandle, index) => (
              <QuestionCard
                question={question}
                number={index + 1}
                dragHandle={dragHandle}
                onEdit={isEditable ? () => setSheet({ name: 'question', question }) : undefined}
              />
            )}
          />
        </>
      )}
      {sheet?.name === 'header' && <ExamSheet exam={exam} onClose={closeSheet} />}
      {sheet?.name === 'question' && (
        <QuestionSheet exam={exam} question={sheet.question} onClose={closeSheet} />
      )}
      {sheet?.name === 'preview' && <ExamPreviewSheet exam={exam} onClose={closeSheet} />}
      {sheet?.name === 'activity' && (
        <ActivitySheet
          groupId={group?.id}
          initialValues={proposeActivity(database, exam)}
          onCreated={(activityId) => updateExam(database, examId, { activityId })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

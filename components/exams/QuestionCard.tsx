import IconCopy from '@tabler/icons-react-native/IconCopy';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CriterionCode } from '@/components/curriculum/CriterionRow';
import { Badge, Card, MenuButton, Row, showToast, Text, Touchable } from '@/components/ui';
import { useDatabase } from '@/core/services';
import { joinDetails } from '@/core/text';
import { useCriteria } from '@/domains/curriculum/hooks';
import { formatPoints } from '@/domains/exams/labels';
import { deleteQuestion, duplicateQuestion, restoreQuestion } from '@/domains/exams/repository';
import type { Question } from '@/domains/exams/schema';
import { spacing } from '@/tokens';

import { QuestionImage } from './QuestionImage';

interface QuestionCardProps {
  question: Question;
  number: number;
  dragHandle: ReactNode;
  /** Undefined when the exam is read-only. */
  onEdit: (() => void) | undefined;
}

export function QuestionCard({
  question,
  number,
  dragHandle,
  onEdit,
}: QuestionCardProps): ReactElement {
  const { t } = useTranslation(['exams', 'common']);
  const database = useDatabase();
  const { criteria } = useCriteria(question.criterionIds);
  const label = t('question.number', { number });
  const Container = onEdit ? Touchable : View;

  function duplicateWithUndo(): void {
    const copyId = duplicateQuestion(database, question);
    showToast({ message: t('question.added'), onUndo: () => deleteQuestion(database, copyId) });
  }

  function deleteWithUndo(): void {
    deleteQuestion(database, question.id);
    showToast({
      message: t('question.deleted'),
      onUndo: () => restoreQuestion(database, question.id),
    });
  }

  return (
    <Card style={styles.card}>
      {dragHandle}
      <Container
        {...(onEdit && { onPress: onEdit })}
        style={[styles.content, !dragHandle && styles.withoutHandle]}
      >
        <Text variant="label" color="textSecondary">
          {joinDetails(label, t(`question.kind.${question.answer.kind}`))}
        </Text>
        <Text variant="bodyStrong" numberOfLines={4}>
          {question.text}
        </Text>
        {question.filePath && <QuestionImage filePath={question.filePath} />}
        <Row gap="xs" wrap>
          <Badge label={formatPoints(question.points)} />
          {criteria.map(({ id, code }) => (
            <CriterionCode key={id} code={code} />
          ))}
        </Row>
      </Container>
      {onEdit && (
        <MenuButton
          label={t('common:action.moreFor', { name: label })}
          title={label}
          items={[
            { label: t('common:action.edit'), icon: IconPencil, onPress: onEdit },
            {
              label: t('common:action.duplicate'),
              icon: IconCopy,
              onPress: duplicateWithUndo,
            },
            {
              label: t('common:action.delete'),
              icon: IconTrash,
              isDestructive: true,
              onPress: deleteWithUndo,
            },
          ]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  content: { flex: 1, gap: spacing.xs, paddingVertical: spacing.sm },
  withoutHandle: { paddingHorizontal: spacing.md },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentMenu } from '@/components/rubrics/DocumentMenu';
import { showToast, type IconButtonProps } from '@/components/ui';
import { useDatabase } from '@/core/services';
import {
  deleteExam,
  duplicateExam,
  restoreExam,
  type LinkedExam,
} from '@/domains/exams/repository';

interface ExamMenuProps extends Pick<IconButtonProps, 'variant'> {
  exam: LinkedExam;
  onDeleted?: () => void;
}

export function ExamMenu({ exam, variant, onDeleted }: ExamMenuProps): ReactElement {
  const { t } = useTranslation('exams');
  const database = useDatabase();
  const { id, title } = exam;

  function deleteWithUndo(): void {
    deleteExam(database, id);
    onDeleted?.();
    showToast({ message: t('deleted', { title }), onUndo: () => restoreExam(database, id) });
  }

  return (
    <DocumentMenu
      title={title}
      variant={variant}
      onDuplicate={(copyTitle) => router.push(`/exam/${duplicateExam(database, exam, copyTitle)}`)}
      onDelete={exam.group?.year.isArchived ? undefined : deleteWithUndo}
    />
  );
}

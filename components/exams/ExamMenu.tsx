import IconCopy from '@tabler/icons-react-native/IconCopy';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton, showToast, type IconButtonProps } from '@/components/ui';
import { useDatabase } from '@/core/services';
import {
  deleteExam,
  duplicateExam,
  restoreExam,
  type ExamDetails,
} from '@/domains/exams/repository';

interface ExamMenuProps extends Pick<IconButtonProps, 'variant'> {
  exam: ExamDetails;
  onDeleted?: () => void;
}

export function ExamMenu({ exam, variant, onDeleted }: ExamMenuProps): ReactElement {
  const { t } = useTranslation(['exams', 'common']);
  const database = useDatabase();
  const { id, title } = exam;

  function deleteWithUndo(): void {
    deleteExam(database, id);
    onDeleted?.();
    showToast({ message: t('deleted', { title }), onUndo: () => restoreExam(database, id) });
  }

  return (
    <MenuButton
      variant={variant}
      label={t('common:action.moreFor', { name: title })}
      title={title}
      items={[
        {
          label: t('common:action.duplicate'),
          icon: IconCopy,
          onPress: () =>
            router.push(`/exam/${duplicateExam(database, exam, t('copyTitle', { title }))}`),
        },
        !exam.group?.year.isArchived && {
          label: t('common:action.delete'),
          icon: IconTrash,
          isDestructive: true,
          onPress: deleteWithUndo,
        },
      ]}
    />
  );
}

import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import IconUserCheck from '@tabler/icons-react-native/IconUserCheck';
import IconUserOff from '@tabler/icons-react-native/IconUserOff';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptSheet, showToast, type MenuItems } from '@/components/ui';
import { useDatabase } from '@/core/services';
import type { Student } from '@/domains/gradebook/schema';
import { deleteStudents, restoreStudent, updateStudent } from '@/domains/gradebook/students';

/** The options of a student. The caller also renders `sheet`, which Rename opens. */
export function useStudentMenu(
  student: Student,
  onDeleted?: () => void,
): { items: MenuItems; sheet: ReactNode } {
  const { t } = useTranslation(['gradebook', 'common']);
  const database = useDatabase();
  const [isRenaming, setIsRenaming] = useState(false);
  const { id, displayName, isWithdrawn } = student;

  function saveChanges(changes: Parameters<typeof updateStudent>[2], message: string): void {
    updateStudent(database, id, changes);
    showToast({ message, onUndo: () => updateStudent(database, id, { displayName, isWithdrawn }) });
  }

  function removeStudent(): void {
    deleteStudents(database, [id]);
    onDeleted?.();
    showToast({ message: t('students.deleted'), onUndo: () => restoreStudent(database, id) });
  }

  const items: MenuItems = [
    { label: t('common:action.rename'), icon: IconPencil, onPress: () => setIsRenaming(true) },
    isWithdrawn
      ? {
          label: t('students.readmit'),
          icon: IconUserCheck,
          onPress: () => saveChanges({ isWithdrawn: false }, t('students.readmitted')),
        }
      : {
          label: t('students.withdraw'),
          description: t('students.withdrawHint'),
          icon: IconUserOff,
          onPress: () => saveChanges({ isWithdrawn: true }, t('students.withdrawnToast')),
        },
    {
      label: t('common:action.delete'),
      icon: IconTrash,
      isDestructive: true,
      onPress: removeStudent,
    },
  ];
  const sheet = isRenaming && (
    <PromptSheet
      title={t('common:action.rename')}
      label={t('students.name')}
      initialValue={displayName}
      onSubmit={(name) => saveChanges({ displayName: name }, t('students.renamed'))}
      onClose={() => setIsRenaming(false)}
    />
  );
  return { items, sheet };
}

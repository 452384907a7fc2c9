import IconArrowBarToDown from '@tabler/icons-react-native/IconArrowBarToDown';
import IconChecks from '@tabler/icons-react-native/IconChecks';
import IconListCheck from '@tabler/icons-react-native/IconListCheck';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, type MenuItems } from '@/components/ui';
import { useDatabase } from '@/core/services';
import { deleteActivity, restoreActivity } from '@/domains/gradebook/activities';
import { createColumnChanges } from '@/domains/gradebook/entry';
import type { Grade } from '@/domains/gradebook/grades';
import type { Activity } from '@/domains/gradebook/schema';

import { useEntry } from '../entry/EntryProvider';
import { useGradebookStore } from '../GradebookProvider';
import { openRubricScoring } from '../navigation';
import { ActivitySheet } from './ActivitySheet';
import { FillColumnSheet } from './FillColumnSheet';

/** The options of an activity. The caller also renders `sheet`, which some of them open. */
export function useActivityMenu(
  activity: Activity,
  onDeleted?: () => void,
): { items: MenuItems; sheet: ReactNode } {
  const { t } = useTranslation(['gradebook', 'common']);
  const database = useDatabase();
  const store = useGradebookStore();
  const entry = useEntry();
  const [openSheet, setOpenSheet] = useState<'edit' | 'fill' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function fillColumn(change: Partial<Grade>, onlyEmpty: boolean, message: string): void {
    entry.closeEntry();
    const gradebook = store.getGradebook();
    const revertEdit =
      gradebook &&
      store.editGrades(createColumnChanges(gradebook, activity, change, { onlyEmpty }));
    showToast(revertEdit ? { message, onUndo: revertEdit } : { message: t('activity.unchanged') });
  }

  function removeActivity(): void {
    deleteActivity(database, activity.id);
    onDeleted?.();
    showToast({
      message: t('activity.deleted'),
      onUndo: () => restoreActivity(database, activity.id),
    });
  }

  const items: MenuItems = [
    { label: t('activity.edit'), icon: IconPencil, onPress: () => setOpenSheet('edit') },
    !!activity.rubricId && {
      label: t('activity.scoreRubric'),
      icon: IconListCheck,
      onPress: () => openRubricScoring(activity.id),
    },
    { label: t('activity.fill'), icon: IconArrowBarToDown, onPress: () => setOpenSheet('fill') },
    activity.type === 'submission' && {
      label: t('activity.submitAll'),
      icon: IconChecks,
      onPress: () => fillColumn({ isSubmitted: true }, true, t('activity.submittedAll')),
    },
    {
      label: t('common:action.delete'),
      icon: IconTrash,
      isDestructive: true,
      onPress: removeActivity,
    },
  ];
  const sheet = (
    <>
      {openSheet === 'edit' && <ActivitySheet activity={activity} onClose={closeSheet} />}
      {openSheet === 'fill' && (
        <FillColumnSheet
          subtitle={activity.title}
          onFill={(valueTenths, onlyEmpty) =>
            fillColumn({ valueTenths }, onlyEmpty, t('activity.filled'))
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
  return { items, sheet };
}

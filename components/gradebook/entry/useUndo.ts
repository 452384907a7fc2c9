import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { joinDetails } from '@/core/text';
import { getPeriodActivities, YEAR_PERIOD } from '@/domains/gradebook/gradebook';

import { useGradebookStore, useStructure } from '../GradebookProvider';
import { useEntry, useEntryState } from './EntryProvider';

/** Undoes the latest edit. A toast names the cell when it is not on this screen. */
export function useUndo(): { canUndo: boolean; undoEdit: () => void } {
  const { t } = useTranslation('gradebook');
  const store = useGradebookStore();
  const structure = useStructure();
  const entry = useEntry();
  const hasEdits = useSyncExternalStore(store.subscribe, store.canUndo);
  const hasDraft = useEntryState(({ draft }) => draft !== null);

  function undoEdit(): void {
    const undoneCell = entry.undoEdit();
    const { cell } = entry.state.getState();
    if (
      !undoneCell ||
      (cell?.activityId === undoneCell.activityId && cell.studentId === undoneCell.studentId)
    )
      return;
    const activity = getPeriodActivities(structure, YEAR_PERIOD).find(
      ({ id }) => id === undoneCell.activityId,
    );
    const student = structure.students.find(({ id }) => id === undoneCell.studentId);
    showToast({ message: joinDetails(t('entry.undone'), activity?.title, student?.displayName) });
  }

  return { canUndo: hasEdits || hasDraft, undoEdit };
}

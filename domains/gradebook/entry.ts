import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { i18n } from '@/core/i18n';

import { parseGrade } from './decimals';
import { getPeriodActivities, getRecord, getRecordGrade, type Gradebook } from './gradebook';
import type { GradebookStore } from './gradebookStore';
import type { CellAddress, Grade, GradeChange } from './grades';
import type { Activity } from './schema';

const MAX_DRAFT_LENGTH = 5;

/** The cells that a screen shows: those of a period, narrowed to one activity or one student. */
export interface EntryScope {
  periodId: string;
  activityId?: string;
  studentId?: string;
}

export interface EntryState {
  cell: CellAddress | null;
  /** What has been typed in `cell` and not saved yet. An empty draft clears the value. */
  draft: string | null;
}

/** The selection and the typing of grades, shared by the keypad and the hardware keyboard. */
export interface GradeEntry {
  scope: EntryScope;
  state: StoreApi<EntryState>;
  /** Saves the draft and selects `cell`. An invalid draft keeps the selection. */
  selectCell(cell: CellAddress): void;
  /** Saves a valid draft, discards an invalid one and clears the selection. */
  closeEntry(): void;
  setDraft(draft: string): void;
  typeText(text: string): void;
  deleteCharacter(): void;
  /** Returns false, and saves nothing, when the draft is invalid. */
  commitDraft(): boolean;
  /** Saves `change` in the selected cell, in place of the draft. */
  editCell(change: Partial<Grade>): void;
  /** Moves down the students, or down one student's activities, and closes after the last. */
  selectNext(): void;
  moveSelection(studentOffset: number, activityOffset: number): void;
  /** Discards the draft or, without one, reverts the latest edit and returns its cell. */
  undoEdit(): CellAddress | null;
}

export function isInvalidDraft(draft: string | null): boolean {
  return !!draft && parseGrade(draft) === null;
}

export const fillColumnFormSchema = z.object({
  grade: z
    .string()
    .transform(parseGrade)
    .pipe(z.number({ error: () => i18n.t('gradebook:entry.invalid') })),
  onlyEmpty: z.boolean(),
});

/** The changes that apply `change` to every active student's cell of `activity`. */
export function createColumnChanges(
  gradebook: Gradebook,
  activity: Activity,
  change: Partial<Grade>,
  { onlyEmpty }: { onlyEmpty: boolean },
): GradeChange[] {
  return gradebook.structure.students
    .filter(({ id }) => {
      const { valueTenths, status } = getRecordGrade(getRecord(gradebook, id), activity.id);
      return !onlyEmpty || (valueTenths === null && status === null);
    })
    .map(({ id }) => ({
      activityId: activity.id,
      studentId: id,
      ...change,
    }));
}

export function createGradeEntry(store: GradebookStore, scope: EntryScope): GradeEntry {
  const state = createStore<EntryState>(() => ({ cell: null, draft: null }));

  function listActivities(periodId: string): Activity[] {
    const structure = store.getGradebook()?.structure;
    return structure ? getPeriodActivities(structure, periodId) : [];
  }

  /** The cell at the given offsets from `cell`, or null when either is outside the scope. */
  function findCell(
    cell: CellAddress,
    studentOffset: number,
    activityOffset: number,
  ): CellAddress | null {
    function findId(rows: { id: string }[], id: string, offset: number): string | undefined {
      const index = rows.findIndex((row) => row.id === id);
      return index === -1 ? undefined : rows[index + offset]?.id;
    }
    const students = scope.studentId
      ? [{ id: scope.studentId }]
      : (store.getGradebook()?.structure.students ?? []);
    const activities = listActivities(scope.periodId).filter(
      ({ id }) => !scope.activityId || id === scope.activityId,
    );
    const studentId = findId(students, cell.studentId, studentOffset);
    const activityId = findId(activities, cell.activityId, activityOffset);
    return studentId && activityId ? { studentId, activityId } : null;
  }

  /** Null once the selected student or activity has left the scope, such as by sync. */
  function getSelectedCell(): CellAddress | null {
    const { cell } = state.getState();
    return cell && findCell(cell, 0, 0);
  }

  function editCell(change: Partial<Grade>): void {
    const cell = getSelectedCell();
    if (cell) store.editGrades([{ ...cell, ...change }]);
    state.setState({ draft: null });
  }

  function commitDraft(): boolean {
    const { draft } = state.getState();
    if (isInvalidDraft(draft) && getSelectedCell()) return false;
    if (draft !== null) editCell({ valueTenths: parseGrade(draft) });
    return true;
  }

  function selectCell(cell: CellAddress | null): void {
    if (commitDraft()) state.setState({ cell });
  }

  function setDraft(draft: string): void {
    if (state.getState().cell)
      state.setState({ draft: draft.replace(/^[.,]/, '0$&').slice(0, MAX_DRAFT_LENGTH) });
  }

  return {
    scope,
    state,
    selectCell,
    setDraft,
    commitDraft,
    editCell,
    closeEntry() {
      commitDraft();
      state.setState({ cell: null, draft: null });
    },
    typeText: (text) => setDraft((state.getState().draft ?? '') + text),
    deleteCharacter: () => setDraft(state.getState().draft?.slice(0, -1) ?? ''),
    selectNext() {
      const { cell } = state.getState();
      if (cell) selectCell(scope.studentId ? findCell(cell, 0, 1) : findCell(cell, 1, 0));
    },
    moveSelection(studentOffset, activityOffset) {
      const { cell } = state.getState();
      if (cell) selectCell(findCell(cell, studentOffset, activityOffset) ?? cell);
    },
    undoEdit() {
      const undoneCell = state.getState().draft === null ? store.undoEdit() : null;
      const visibleCell = undoneCell && findCell(undoneCell, 0, 0);
      state.setState(({ cell }) => ({ cell: visibleCell ?? cell, draft: null }));
      return undoneCell;
    },
  };
}

import type { Database } from '@/core/db/database';

import {
  createRecord,
  getPeriodActivities,
  getRecord,
  getRecordGrade,
  loadGradebook,
  YEAR_PERIOD,
  type Gradebook,
} from './gradebook';
import {
  getGrade,
  listChangedKeys,
  updateGrades,
  writeGrades,
  type CellAddress,
  type Grade,
  type GradeChange,
} from './grades';

const MAX_UNDO_COUNT = 500;

/**
 * A group's gradebook in memory. An edit through the store recalculates only the edited students;
 * any other commit to its tables reloads it.
 */
export interface GradebookStore {
  /** Null when the group is deleted or unknown. */
  getGradebook(): Gradebook | null;
  subscribe(listener: () => void): () => void;
  /** Saves the changes as one undoable edit. Returns its undo, or null when nothing changed. */
  editGrades(changes: readonly GradeChange[]): (() => void) | null;
  canUndo(): boolean;
  /** Reverts the latest edit, and returns its first cell. */
  undoEdit(): CellAddress | null;
}

interface Edit {
  inverseChanges: GradeChange[];
}

function isSameGrade(first: Grade, second: Grade): boolean {
  return listChangedKeys(first, second).length === 0;
}

/**
 * Removes the cells that changed or were deleted outside the store, by sync, an import or a rubric:
 * undoing an older edit would overwrite the newer content.
 */
function dropStaleChanges(edits: Edit[], previous: Gradebook, next: Gradebook): Edit[] {
  const activityIds = new Set(getPeriodActivities(next.structure, YEAR_PERIOD).map(({ id }) => id));
  const isCurrent = ({ studentId, activityId }: CellAddress): boolean =>
    activityIds.has(activityId) &&
    next.records.has(studentId) &&
    isSameGrade(
      getRecordGrade(getRecord(previous, studentId), activityId),
      getRecordGrade(getRecord(next, studentId), activityId),
    );
  for (const edit of edits) edit.inverseChanges = edit.inverseChanges.filter(isCurrent);
  return edits.filter(({ inverseChanges }) => inverseChanges.length > 0);
}

function refreshCells(
  database: Database,
  gradebook: Gradebook,
  cells: readonly CellAddress[],
): Gradebook {
  const records = new Map(gradebook.records);
  for (const cell of cells) {
    const { grades } = getRecord({ ...gradebook, records }, cell.studentId);
    const nextGrades = new Map(grades).set(cell.activityId, getGrade(database, cell));
    records.set(cell.studentId, createRecord(gradebook.structure, nextGrades));
  }
  return { ...gradebook, records };
}

function createGradebookStore(database: Database, groupId: string): GradebookStore {
  const listeners = new Set<() => void>();
  let undoStack: Edit[] = [];
  let cache: { gradebook: Gradebook | null; tableNames: string[]; revision: number } | undefined;
  let isEditing = false;

  function notifyListeners(): void {
    if (!isEditing) for (const listener of [...listeners]) listener();
  }

  function getCache(): NonNullable<typeof cache> {
    if (!cache || (!isEditing && cache.revision !== database.getRevision(cache.tableNames))) {
      const { result, tableNames } = database.trackReads(() => loadGradebook(database, groupId));
      const previous = cache?.gradebook;
      undoStack = previous && result ? dropStaleChanges(undoStack, previous, result) : [];
      cache = { gradebook: result, tableNames, revision: database.getRevision(tableNames) };
    }
    return cache;
  }

  /** `write` returns its inverse changes, whose cells are read again. */
  function runWrite(write: () => GradeChange[]): GradeChange[] {
    const { gradebook, tableNames } = getCache();
    if (!gradebook) throw new Error(`group ${groupId} is deleted or unknown`);
    isEditing = true;
    try {
      const inverseChanges = write();
      const revision = database.getRevision(tableNames);
      cache = {
        gradebook: refreshCells(database, gradebook, inverseChanges),
        tableNames,
        revision,
      };
      return inverseChanges;
    } finally {
      isEditing = false;
    }
  }

  /** Loads any outside change first, since it may invalidate edits. */
  function listEdits(): Edit[] {
    getCache();
    return undoStack;
  }

  function revertEdit(edit: Edit): void {
    if (!listEdits().includes(edit)) return;
    runWrite(() => writeGrades(database, edit.inverseChanges));
    undoStack = undoStack.filter((other) => other !== edit);
    notifyListeners();
  }

  database.subscribe(notifyListeners);

  return {
    getGradebook: () => getCache().gradebook,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    editGrades(changes) {
      const edit = { inverseChanges: runWrite(() => updateGrades(database, changes)) };
      if (edit.inverseChanges.length === 0) return null;
      undoStack = [...undoStack, edit].slice(-MAX_UNDO_COUNT);
      notifyListeners();
      return () => revertEdit(edit);
    },
    canUndo: () => listEdits().length > 0,
    undoEdit() {
      const edit = listEdits().at(-1);
      const firstChange = edit?.inverseChanges.at(-1);
      if (!edit || !firstChange) return null;
      revertEdit(edit);
      return { activityId: firstChange.activityId, studentId: firstChange.studentId };
    },
  };
}

const storesByDatabase = new WeakMap<Database, Map<string, GradebookStore>>();

/** Every screen of a group shares one store, and so one undo history. */
export function getGradebookStore(database: Database, groupId: string): GradebookStore {
  const stores = storesByDatabase.get(database) ?? new Map<string, GradebookStore>();
  const store = stores.get(groupId) ?? createGradebookStore(database, groupId);
  storesByDatabase.set(database, stores.set(groupId, store));
  return store;
}

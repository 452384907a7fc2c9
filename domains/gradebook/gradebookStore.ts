import type { Database } from '@/core/db/database';

import { createRecord, getRecord, loadGradebook, type Gradebook } from './gradebook';
import { getGrade, updateGrades, type CellAddress, type GradeChange } from './grades';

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
  let undoStack: GradeChange[][] = [];
  let cache: { gradebook: Gradebook | null; tableNames: string[]; revision: number } | undefined;
  let isEditing = false;

  function notifyListeners(): void {
    if (!isEditing) for (const listener of [...listeners]) listener();
  }

  function getCache(): NonNullable<typeof cache> {
    if (!cache || (!isEditing && cache.revision !== database.getRevision(cache.tableNames))) {
      const { result, tableNames } = database.trackReads(() => loadGradebook(database, groupId));
      cache = { gradebook: result, tableNames, revision: database.getRevision(tableNames) };
    }
    return cache;
  }

  function writeGrades(changes: readonly GradeChange[]): GradeChange[] {
    const { gradebook, tableNames } = getCache();
    if (!gradebook) throw new Error(`group ${groupId} is deleted or unknown`);
    isEditing = true;
    try {
      const inverseChanges = updateGrades(database, changes);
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

  function revertEdit(inverseChanges: GradeChange[]): void {
    if (!undoStack.includes(inverseChanges)) return;
    writeGrades(inverseChanges);
    undoStack = undoStack.filter((edit) => edit !== inverseChanges);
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
      const inverseChanges = writeGrades(changes);
      if (inverseChanges.length === 0) return null;
      undoStack.push(inverseChanges);
      if (undoStack.length > MAX_UNDO_COUNT) undoStack.shift();
      notifyListeners();
      return () => revertEdit(inverseChanges);
    },
    canUndo: () => undoStack.length > 0,
    undoEdit() {
      const inverseChanges = undoStack.at(-1) ?? [];
      revertEdit(inverseChanges);
      const firstChange = inverseChanges.at(-1);
      return firstChange
        ? { activityId: firstChange.activityId, studentId: firstChange.studentId }
        : null;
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

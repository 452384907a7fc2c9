import type { SyncedTable } from '@/core/db/columns';
import { createActivity } from '@/domains/gradebook/activities';
import { updateGrades } from '@/domains/gradebook/grades';
import { activities, students } from '@/domains/gradebook/schema';
import { addStudents } from '@/domains/gradebook/students';
import { addStrokes, loadSurface, writeChange } from '@/domains/ink/repository';
import {
  createNotebook,
  deleteNotebook,
  restoreNotebook,
  updateNotebook,
} from '@/domains/notebooks/repository';
import { notebooks, pages } from '@/domains/notebooks/schema';
import { tasks } from '@/domains/planner/schema';
import { createTask, deleteTask, setTaskCompleted, updateTask } from '@/domains/planner/tasks';
import { groups } from '@/domains/school/schema';
import { listPurgeConflicts, restorePurgeConflict } from '@/domains/sync/purgeConflicts';
import { purgeRecord } from '@/domains/trash/purge';
import {
  addMaterial,
  createUnit,
  deleteMaterial,
  moveMaterialToUnit,
} from '@/domains/units/repository';
import { materials, units } from '@/domains/units/schema';
import { insertSchool } from '@/test/fixtures/school';

import type { SimulatedDevice } from './device';

type Edit = (device: SimulatedDevice) => void;

function pickRowId({ database, random }: SimulatedDevice, table: SyncedTable): string | undefined {
  const rows = database.orm.select({ id: table.id }).from(table).orderBy(table.id).all();
  return random.pickItem(rows.map(({ id }) => String(id)));
}

/** Returns an edit of a random row, which does nothing while the table is empty. */
function editRow(table: SyncedTable, edit: (device: SimulatedDevice, id: string) => void): Edit {
  return (device) => {
    const id = pickRowId(device, table);
    if (id) edit(device, id);
  };
}

function createTitle({ random }: SimulatedDevice): string {
  return `Título ${random.createUint32()}`;
}

const gradeCell = editRow(students, (device, studentId) => {
  const activityId = pickRowId(device, activities);
  const valueTenths = device.random.createInteger(101);
  if (activityId) updateGrades(device.database, [{ activityId, studentId, valueTenths }]);
});

const drawStroke = editRow(pages, ({ database, random }, pageId) => {
  const createPoint = () => ({
    x: random.createInteger(500),
    y: random.createInteger(800),
    pressure: 0.5,
  });
  const points = [createPoint(), createPoint()];
  addStrokes(database, pageId, [
    { kind: 'pen', color: '#111827', width: 2, points, isPolyline: true },
  ]);
});

const eraseStroke = editRow(pages, ({ database, random }, pageId) => {
  const stroke = random.pickItem(loadSurface(database, pageId).strokes);
  if (stroke)
    database.runTransaction((transaction) =>
      writeChange(transaction, { removed: [stroke], added: [] }),
    );
});

const renameTask = editRow(tasks, (device, id) =>
  updateTask(device.database, id, { title: createTitle(device) }),
);

const moveMaterial = editRow(materials, (device, id) => {
  const unitId = pickRowId(device, units);
  if (unitId) moveMaterialToUnit(device.database, id, unitId);
});

const purges = [tasks, notebooks, pages, units, materials].map((table) =>
  editRow(table, ({ database }, id) => purgeRecord(database, table, id)),
);

const restoreConflict: Edit = ({ database, random }) => {
  const conflict = random.pickItem(listPurgeConflicts(database));
  if (conflict) restorePurgeConflict(database, conflict);
};

/** An edit that is listed several times is chosen more often. */
const edits: Edit[] = [
  ...Array<Edit>(4).fill(gradeCell),
  ...Array<Edit>(4).fill(drawStroke),
  ...Array<Edit>(2).fill(eraseStroke),
  ...Array<Edit>(2).fill(renameTask),
  moveMaterial,
  restoreConflict,
  (device) => createTask(device.database, { title: createTitle(device) }),
  editRow(tasks, ({ database, random }, id) => setTaskCompleted(database, id, random.isBelow(0.5))),
  editRow(tasks, ({ database }, id) => deleteTask(database, id)),
  (device) => createNotebook(device.database, { title: createTitle(device) }),
  editRow(notebooks, (device, id) =>
    updateNotebook(device.database, id, { title: createTitle(device) }),
  ),
  editRow(notebooks, ({ database, random }, id) =>
    (random.isBelow(0.5) ? deleteNotebook : restoreNotebook)(database, id),
  ),
  editRow(groups, (device, groupId) =>
    createUnit(device.database, { groupId, title: createTitle(device) }),
  ),
  editRow(materials, ({ database }, id) => deleteMaterial(database, id)),
  (device) => device.random.pickItem(purges)?.(device),
];

export function applyRandomEdit(device: SimulatedDevice): void {
  device.random.pickItem(edits)?.(device);
}

export function attachFile(device: SimulatedDevice, filePath: string): void {
  const unitId = pickRowId(device, units);
  if (unitId)
    addMaterial(device.database, unitId, { kind: 'video', title: createTitle(device), filePath });
}

/** Few rows, so that the devices often edit the same one. */
export function createInitialData({ database }: SimulatedDevice): void {
  const { groupId, termId } = insertSchool(database);
  addStudents(database, groupId, ['Ana', 'Bruno']);
  createActivity(database, { groupId, termId, title: 'Exam', type: 'exam', date: '2027-01-19' });
  createUnit(database, { groupId, title: 'Fractions' });
  createNotebook(database, { title: 'Notes' });
  createTask(database, { title: 'Mark the exam' });
}

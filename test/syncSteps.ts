// Edits and reads that the sync and backup tests share.
import { getAttachmentUri } from '@/core/files';
import { createActivity } from '@/domains/gradebook/activities';
import { getGrade, updateGrades, type CellAddress } from '@/domains/gradebook/grades';
import { addStudents } from '@/domains/gradebook/students';
import { addStrokes, loadSurface, writeChange } from '@/domains/ink/repository';
import { createNotebook } from '@/domains/notebooks/repository';
import { pages } from '@/domains/notebooks/schema';
import { createTask, listPendingTasks } from '@/domains/planner/tasks';
import { setRegion } from '@/domains/school/region';
import { addMaterial, createUnit } from '@/domains/units/repository';

import type { TestServices } from './createTestServices';
import { insertSchool } from './fixtures/school';

type Device = Pick<TestServices, 'database' | 'files'>;

export function createGradeCell({ database }: Device): CellAddress {
  const { groupId, termId } = insertSchool(database);
  const [studentId = ''] = addStudents(database, groupId, ['Lucía Martín']);
  const activityId = createActivity(database, {
    groupId,
    termId,
    title: 'Fractions exam',
    type: 'exam',
    date: '2027-01-19',
  });
  return { activityId, studentId };
}

export function setGrade({ database }: Device, cell: CellAddress, grade: number): void {
  updateGrades(database, [{ ...cell, valueTenths: grade * 10 }]);
}

export function readGrade({ database }: Device, cell: CellAddress): number | null {
  const { valueTenths } = getGrade(database, cell);
  return valueTenths === null ? null : valueTenths / 10;
}

export function listTaskTitles({ database }: Device): string[] {
  return listPendingTasks(database)
    .map(({ title }) => title)
    .sort();
}

export function createPage({ database }: Device): { notebookId: string; pageId: string } {
  const notebookId = createNotebook(database, { title: 'Equations' });
  const page = database.orm
    .select()
    .from(pages)
    .all()
    .find((row) => row.notebookId === notebookId);
  return { notebookId, pageId: page?.id ?? '' };
}

/** `color` identifies the stroke in assertions. */
export function drawStroke({ database }: Device, pageId: string, color: string): void {
  const points = [10, 40, 90].map((x) => ({ x, y: (x * x) / 50, pressure: 0.5 }));
  addStrokes(database, pageId, [{ kind: 'pen', color, width: 2, points }]);
}

export function eraseStroke({ database }: Device, pageId: string, color: string): void {
  const removed = loadSurface(database, pageId).strokes.filter((stroke) => stroke.color === color);
  database.runTransaction((transaction) => writeChange(transaction, { removed, added: [] }));
}

export function listStrokeColors({ database }: Device, pageId: string): string[] {
  return loadSurface(database, pageId)
    .strokes.map(({ color }) => color)
    .sort();
}

export async function attachVideo({ database, files }: Device, bytes: Uint8Array) {
  const { groupId } = insertSchool(database);
  const unitId = createUnit(database, { groupId, title: 'Forces' });
  const filePath = `attachments/${unitId}.mp4`;
  const uri = getAttachmentUri(files, filePath);
  await files.writeBytes(uri, bytes);
  const materialId = addMaterial(database, unitId, { kind: 'video', title: 'Pendulum', filePath });
  return { groupId, unitId, materialId, uri };
}

/** A little of each kind of data: rows, ink with an erasure, a shared setting and an attachment. */
export async function createMixedData(device: Device): Promise<void> {
  setRegion(device.database, 'es-ga');
  createTask(device.database, { title: 'Corregir los exámenes' });
  setGrade(device, createGradeCell(device), 7.5);
  const { pageId } = createPage(device);
  drawStroke(device, pageId, 'blue');
  drawStroke(device, pageId, 'red');
  eraseStroke(device, pageId, 'red');
  await attachVideo(
    device,
    Uint8Array.from({ length: 300 }, (_, index) => index),
  );
}

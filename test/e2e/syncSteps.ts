import { createHash, randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { runCommand } from './preview';

interface RecordFile {
  tableName: string;
  id: string;
  hlcTimestamp: string;
  values: Record<string, unknown> | null;
}

/** Points the installation at a directory of the preview server, a new one by default. */
export async function selectSyncDirectory(
  page: Page,
  directoryUrl = `/preview/sync/${randomUUID()}/`,
): Promise<string> {
  await runCommand(page, 'setSyncDirectoryUrl', directoryUrl);
  return directoryUrl;
}

export async function listSyncFiles(page: Page, directoryUrl: string): Promise<string[]> {
  return (await page.request.get(directoryUrl)).json();
}

async function readFirstRecord(
  page: Page,
  directoryUrl: string,
  tableName: string,
): Promise<RecordFile> {
  const name = (await listSyncFiles(page, directoryUrl)).find((candidate) =>
    candidate.includes(`.record.${tableName}.`),
  );
  return (await page.request.get(`${directoryUrl}${name}`)).json();
}

async function writeRecord(page: Page, directoryUrl: string, record: RecordFile): Promise<void> {
  const { tableName, id, hlcTimestamp } = record;
  const data = JSON.stringify(record);
  const contentHash = createHash('sha256').update(data).digest('hex').slice(0, 32);
  await page.request.put(
    `${directoryUrl}v1.record.${tableName}.${id}.${hlcTimestamp}.${contentHash}.json`,
    { data },
  );
}

function createLaterTimestamp({ hlcTimestamp }: RecordFile): string {
  return hlcTimestamp.replace(/-.*/, '-zzzz-otherdevice');
}

/** Writes a later version of a row of `tableName`, as a device that had never seen the row would. */
export async function writeConcurrentEdit(
  page: Page,
  directoryUrl: string,
  tableName: string,
  changes: Record<string, unknown>,
): Promise<void> {
  const record = await readFirstRecord(page, directoryUrl, tableName);
  await writeRecord(page, directoryUrl, {
    ...record,
    hlcTimestamp: createLaterTimestamp(record),
    values: { ...record.values, ...changes },
  });
}

/** Purges a row of `tableName`, as a device that had not received its latest version would. */
export async function writeConcurrentPurge(
  page: Page,
  directoryUrl: string,
  tableName: string,
): Promise<void> {
  const record = await readFirstRecord(page, directoryUrl, tableName);
  const hlcTimestamp = createLaterTimestamp(record);
  const values = { rootTableName: tableName, rootId: record.id, seenHlcTimestamps: {} };
  await writeRecord(page, directoryUrl, {
    ...record,
    tableName: 'purges',
    id: hlcTimestamp,
    hlcTimestamp,
    values,
  });
  await writeRecord(page, directoryUrl, { ...record, hlcTimestamp, values: null });
}

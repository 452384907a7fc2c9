import { createHash, randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { runCommand } from './preview';

interface RecordFile {
  tableName: string;
  id: string;
  hlcTimestamp: string;
  values: Record<string, unknown>;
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

/** Writes a later version of a row of `tableName`, as a device that had never seen the row would. */
export async function writeConcurrentEdit(
  page: Page,
  directoryUrl: string,
  tableName: string,
  changes: Record<string, unknown>,
): Promise<void> {
  const name = (await listSyncFiles(page, directoryUrl)).find((candidate) =>
    candidate.includes(`.record.${tableName}.`),
  );
  const record: RecordFile = await (await page.request.get(`${directoryUrl}${name}`)).json();
  const hlcTimestamp = record.hlcTimestamp.replace(/-.*/, '-zzzz-otherdevice');
  const data = JSON.stringify({
    ...record,
    hlcTimestamp,
    values: { ...record.values, ...changes },
  });
  const contentHash = createHash('sha256').update(data).digest('hex').slice(0, 32);
  await page.request.put(
    `${directoryUrl}v1.record.${tableName}.${record.id}.${hlcTimestamp}.${contentHash}.json`,
    { data },
  );
}

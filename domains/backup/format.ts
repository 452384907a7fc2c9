import { z } from 'zod';

import type { Services } from '@/core/services';

import { attachmentManifestSchema, contentHashSchema } from '../sync/content';

export const BACKUP_EXTENSION = 'pautabackup';
export const BACKUP_MIME_TYPE = 'application/zip';
export const BACKUP_FORMAT = 'pauta-backup';
export const MANIFEST_PATH = 'backup.json';

export type BackupServices = Pick<
  Services,
  'archives' | 'clock' | 'database' | 'digestSha256' | 'files' | 'random'
>;

/** The fields that every version keeps, so that an older app can recognize a newer backup. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  dataVersion: z.int().positive(),
});

export const backupManifestSchema = backupHeaderSchema.extend({
  createdAt: z.int().min(0).max(8.64e15),
  /** The content hash of each file of records, in order. */
  partHashes: z.array(contentHashSchema),
  attachments: z.array(attachmentManifestSchema),
});

export type BackupManifest = z.infer<typeof backupManifestSchema>;

export function getPartPath(partIndex: number): string {
  return `records/${partIndex}.jsonl`;
}

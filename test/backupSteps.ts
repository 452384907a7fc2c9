import { createBackup } from '@/domains/backup/createBackup';
import { openBackup, type OpenedBackup } from '@/domains/backup/openBackup';
import { restoreBackup, type RestoreMode } from '@/domains/backup/restoreBackup';

import type { SyncDevice } from './createSyncDevice';

const PICKED_URI = 'file:///picked/Mi%20copia.pautabackup';

export async function createBackupBytes(device: SyncDevice): Promise<Uint8Array> {
  return device.files.readBytes(await createBackup(device));
}

export async function openBytes(device: SyncDevice, bytes: Uint8Array): Promise<OpenedBackup> {
  await device.files.writeBytes(PICKED_URI, bytes);
  return openBackup(device, PICKED_URI);
}

export async function restoreBytes(
  device: SyncDevice,
  bytes: Uint8Array,
  mode: RestoreMode = 'keepNewer',
): Promise<void> {
  await restoreBackup(device, await openBytes(device, bytes), mode);
}

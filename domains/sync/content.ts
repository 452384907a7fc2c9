import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { throwIfAborted } from '@/core/errors';
import type { Services } from '@/core/services';

import { filePathSchema } from './recordCodec';
import type { AttachmentManifest } from './schema';

export const CHUNK_BYTE_COUNT = 2 * 1024 * 1024;

const HASH_BYTE_COUNT = 16;

export const contentHashSchema = z.string().regex(/^[0-9a-f]{32}$/);

export const attachmentManifestSchema = z
  .object({
    filePath: filePathSchema,
    byteCount: z.int().nonnegative(),
    chunkHashes: z.array(contentHashSchema),
  })
  .refine(
    ({ byteCount, chunkHashes }) => Math.ceil(byteCount / CHUNK_BYTE_COUNT) === chunkHashes.length,
  );

/** The first 128 bits of SHA-256, in hexadecimal. */
export async function calculateContentHash(
  { digestSha256 }: Pick<Services, 'digestSha256'>,
  bytes: Uint8Array,
): Promise<string> {
  return bytesToHex((await digestSha256(bytes)).subarray(0, HASH_BYTE_COUNT));
}

interface ManifestOptions {
  signal?: AbortSignal;
  onChunk?: (bytes: Uint8Array, contentHash: string) => Promise<void>;
}

/** Hashes the file at `directoryUri` + `filePath`, one chunk in memory at a time. */
export async function createAttachmentManifest(
  services: Pick<Services, 'digestSha256' | 'files'>,
  directoryUri: string,
  filePath: string,
  { signal, onChunk }: ManifestOptions = {},
): Promise<AttachmentManifest> {
  const uri = `${directoryUri}${filePath}`;
  const byteCount = services.files.getSize(uri);
  if (byteCount === null) throw new Error(`uri ${uri} does not exist`);
  const chunkHashes: string[] = [];
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    throwIfAborted(signal);
    const length = Math.min(CHUNK_BYTE_COUNT, byteCount - offset);
    const bytes = await services.files.readRange(uri, offset, length);
    const contentHash = await calculateContentHash(services, bytes);
    chunkHashes.push(contentHash);
    await onChunk?.(bytes, contentHash);
  }
  return { filePath, byteCount, chunkHashes };
}

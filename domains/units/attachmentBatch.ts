import { getAttachmentUri, storeAttachment } from '@/core/files';
import type { Services } from '@/core/services';

export type StoreFile = (sourceUri: string, extension: string) => Promise<string>;

/** Runs `work`, which stores attachments and then commits their rows. A failure removes them all. */
export async function runAttachmentBatch<Result>(
  services: Pick<Services, 'files' | 'random'>,
  work: (storeFile: StoreFile) => Promise<Result>,
): Promise<Result> {
  const { files } = services;
  const filePaths: string[] = [];
  try {
    return await work(async (sourceUri, extension) => {
      const filePath = await storeAttachment(services, sourceUri, extension);
      filePaths.push(filePath);
      return filePath;
    });
  } catch (error) {
    await Promise.all(filePaths.map((path) => files.remove(getAttachmentUri(files, path))));
    throw error;
  }
}

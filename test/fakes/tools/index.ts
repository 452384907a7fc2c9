import type { ToolsAdapters } from '@/core/ports/tools';

import type { TestServices } from '../../createTestServices';
import { createFakeMicrophone } from './microphone';

export function createFakeToolsAdapters({ files }: TestServices) {
  const playedSounds: Uint8Array[] = [];
  const soundPlayer = {
    playedSounds,
    play: async (uri: string) => void playedSounds.push(await files.readBytes(uri)),
  };
  return { microphone: createFakeMicrophone(), soundPlayer } satisfies ToolsAdapters;
}

import type { MicrophonePermission, ToolsAdapters } from '@/core/ports/tools';
import { BUFFER_DURATION_MS, createFakeMicrophone } from '@/test/fakes/tools/microphone';

import { defineCommand, defineCondition } from '../../previewControls';
import type { PreviewBase } from '../previewBase';

const roomLevelsDb: Record<string, number> = { quiet: 48, talking: 66, loud: 82 };

export function createPreviewToolsAdapters({ files }: PreviewBase): ToolsAdapters {
  const microphone = createFakeMicrophone();
  let roomLevelDb = 48;

  defineCondition({
    name: 'microphone',
    label: 'Microphone permission',
    values: ['undetermined', 'granted', 'denied', 'requestable'],
    apply: (value) => (microphone.permission = value as MicrophonePermission),
  });
  defineCondition({
    name: 'room',
    label: 'Room noise',
    values: [...Object.keys(roomLevelsDb), 'phone call'],
    apply(value) {
      microphone.isInterrupted = value === 'phone call';
      roomLevelDb = roomLevelsDb[value] ?? roomLevelDb;
    },
  });
  defineCommand('emitRoomNoise', (durationMs: number) =>
    microphone.emitLevel(roomLevelDb, durationMs),
  );
  defineCommand('getMicrophoneStreamCount', microphone.getOpenStreamCount);
  setInterval(
    () => microphone.emitLevel(roomLevelDb + 2 * Math.sin(performance.now() / 900)),
    BUFFER_DURATION_MS,
  );

  return { microphone, soundPlayer: { play: (uri) => new Audio(files.getSourceUri(uri)).play() } };
}

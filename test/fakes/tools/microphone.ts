import type { AudioSamples, Microphone, MicrophonePermission } from '@/core/ports/tools';

const SAMPLE_RATE = 16_000;
export const BUFFER_DURATION_MS = 100;

/** One buffer of a 500 Hz sine wave with the given peak amplitude. */
export function createSineBuffer(amplitude: number): AudioSamples {
  const samples = Float32Array.from(
    { length: (SAMPLE_RATE * BUFFER_DURATION_MS) / 1000 },
    (_, index) => amplitude * Math.sin((2 * Math.PI * 500 * index) / SAMPLE_RATE),
  );
  return { samples, sampleRate: SAMPLE_RATE };
}

export interface FakeMicrophone extends Microphone {
  permission: MicrophonePermission;
  /** The user's answer to the system prompt, which appears only while undetermined or requestable. */
  promptResult: 'granted' | 'denied';
  /** While true, as during a phone call, streams receive nothing and none can be opened. */
  isInterrupted: boolean;
  getOpenStreamCount(): number;
  /** Delivers a tone whose RMS is `levelDb` - 100 dBFS to the open streams. */
  emitLevel(levelDb: number, durationMs?: number): void;
}

export function createFakeMicrophone(): FakeMicrophone {
  const listeners = new Set<(buffer: AudioSamples) => void>();
  const microphone: FakeMicrophone = {
    permission: 'undetermined',
    promptResult: 'granted',
    isInterrupted: false,
    getOpenStreamCount: () => listeners.size,
    getPermission: async () => microphone.permission,
    async requestPermission() {
      if (['undetermined', 'requestable'].includes(microphone.permission))
        microphone.permission = microphone.promptResult;
      return microphone.permission;
    },
    async openStream(onSamples) {
      if (microphone.permission !== 'granted')
        throw new Error('microphone permission is not granted');
      if (microphone.isInterrupted) throw new Error('audio session activation failed');
      const listener = (buffer: AudioSamples) => onSamples(buffer);
      listeners.add(listener);
      return { stop: () => void listeners.delete(listener) };
    },
    emitLevel(levelDb, durationMs = BUFFER_DURATION_MS) {
      if (microphone.isInterrupted || listeners.size === 0) return;
      const buffer = createSineBuffer(Math.SQRT2 * 10 ** ((levelDb - 100) / 20));
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += BUFFER_DURATION_MS) {
        for (const listener of listeners) listener(buffer);
      }
    },
  };
  return microphone;
}

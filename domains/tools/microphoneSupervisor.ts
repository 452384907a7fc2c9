import { millisecondsInMinute } from 'date-fns/constants';

import type { AudioSamples, MicrophoneStream } from '@/core/ports/tools';
import type { Services } from '@/core/services';

/** A stream that delivers nothing for this long was interrupted, and is reopened. */
export const BUFFER_TIMEOUT_MS = 2000;
export const MAX_BACKGROUND_MS = 15 * millisecondsInMinute;

interface SupervisorListeners {
  onSamples(buffer: AudioSamples): void;
  onPause(): void;
  /** The permission was revoked, or the app was in the background for over `MAX_BACKGROUND_MS`. */
  onEnd(): void;
}

export interface MicrophoneSupervisor {
  /** Closes the stream for `durationMs`. */
  suspend(durationMs: number): void;
  stop(): void;
}

/** Keeps a microphone stream open while the app is in the foreground, and only then. */
export function superviseMicrophone(
  { clock, lifecycle, microphone }: Pick<Services, 'clock' | 'lifecycle' | 'microphone'>,
  listeners: SupervisorListeners,
): MicrophoneSupervisor {
  let stream: MicrophoneStream | null = null;
  /** Incremented on every close, so that a stream that opens late is discarded. */
  let generation = 0;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let backgroundedAtMs: number | null = null;

  function closeStream(): void {
    generation++;
    clearTimeout(timeoutId);
    stream?.stop();
    stream = null;
  }

  function suspend(durationMs: number): void {
    closeStream();
    listeners.onPause();
    if (backgroundedAtMs === null) timeoutId = setTimeout(openStream, durationMs);
  }

  function restartBufferTimeout(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => suspend(0), BUFFER_TIMEOUT_MS);
  }

  async function openStream(): Promise<void> {
    const streamGeneration = generation;
    restartBufferTimeout();
    try {
      const openedStream = await microphone.openStream((buffer) => {
        if (streamGeneration !== generation) return;
        restartBufferTimeout();
        listeners.onSamples(buffer);
      });
      if (streamGeneration === generation) stream = openedStream;
      else openedStream.stop();
    } catch {
      // With the permission granted, the microphone is busy and the buffer timeout retries.
      const isRevoked = (await microphone.getPermission()) !== 'granted';
      if (isRevoked && streamGeneration === generation) listeners.onEnd();
    }
  }

  const unsubscribe = lifecycle.subscribe((state) => {
    if (state === 'background' && backgroundedAtMs === null) {
      backgroundedAtMs = clock.now();
      suspend(0);
    } else if (state === 'active' && backgroundedAtMs !== null) {
      const backgroundMs = clock.now() - backgroundedAtMs;
      backgroundedAtMs = null;
      if (backgroundMs > MAX_BACKGROUND_MS) listeners.onEnd();
      else void openStream();
    }
  });
  void openStream();

  return {
    suspend,
    stop() {
      unsubscribe();
      closeStream();
    },
  };
}

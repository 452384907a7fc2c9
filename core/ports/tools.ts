/**
 * - `denied`: only the system settings can grant it.
 * - `requestable`: not granted, but Android prompts again, as after one refusal or "Only this time".
 */
export type MicrophonePermission = 'undetermined' | 'granted' | 'denied' | 'requestable';

/** About 100 ms of mono audio, from -1 to 1. */
export interface AudioSamples {
  samples: Float32Array;
  sampleRate: number;
}

export interface MicrophoneStream {
  stop(): void;
}

/** Live samples only: this port has no way to record. */
export interface Microphone {
  getPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<MicrophonePermission>;
  /**
   * Rejects when another app holds the microphone. An interruption, such as a phone call, ends the
   * buffers without any event.
   */
  openStream(onSamples: (buffer: AudioSamples) => void): Promise<MicrophoneStream>;
}

export interface SoundPlayer {
  /** Resolves when playback starts. iOS plays nothing while a microphone stream is open. */
  play(uri: string): Promise<void>;
}

export interface ToolsAdapters {
  microphone: Microphone;
  soundPlayer: SoundPlayer;
}

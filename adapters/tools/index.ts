import {
  AudioModule,
  createAudioPlayer,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioPlayer,
  type PermissionResponse,
} from 'expo-audio';

import { reportError } from '@/core/errorReporting';
import type {
  Microphone,
  MicrophonePermission,
  SoundPlayer,
  ToolsAdapters,
} from '@/core/ports/tools';

const SAMPLE_RATE = 16_000;

function toPermission({ granted, status, canAskAgain }: PermissionResponse): MicrophonePermission {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'requestable' : 'denied';
}

/** On iOS a stream selects the record-only audio category and does not restore the previous one. */
function selectPlaybackMode(): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: false,
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
}

/** A stream that opened before this settles would lose its recording category. */
let playbackModeRestoration: Promise<void> = Promise.resolve();

const microphone: Microphone = {
  getPermission: async () => toPermission(await getRecordingPermissionsAsync()),
  requestPermission: async () => toPermission(await requestRecordingPermissionsAsync()),
  async openStream(onSamples) {
    await playbackModeRestoration;
    const stream = new AudioModule.AudioStream({
      sampleRate: SAMPLE_RATE,
      channels: 1,
      encoding: 'float32',
    });
    const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
      onSamples({ samples: new Float32Array(data), sampleRate }),
    );
    function stop(): void {
      subscription.remove();
      stream.stop();
      stream.release();
      playbackModeRestoration = selectPlaybackMode().catch(reportError);
    }
    try {
      await stream.start();
    } catch (error) {
      stop();
      throw error;
    }
    return { stop };
  },
};

function createSoundPlayer(): SoundPlayer {
  let player: AudioPlayer | undefined;
  return {
    async play(uri) {
      await selectPlaybackMode();
      player?.release();
      // Deactivating the audio session after playback would also end a microphone stream.
      player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
      player.play();
    },
  };
}

export function createToolsAdapters(): ToolsAdapters {
  return { microphone, soundPlayer: createSoundPlayer() };
}

const SAMPLE_RATE = 22_050;
const WAV_HEADER_SIZE = 44;
const PEAK_AMPLITUDE = 0.3 * 0x7fff;
const NOTE_INTERVAL_SECONDS = 0.22;
/** G5, C6, E6 and G6. */
const NOTE_FREQUENCIES_HZ = [783.99, 1046.5, 1318.51, 1567.98];

export const CHIME_DURATION_MS = 2000;

/** The sum of the notes that have started, each a sine wave with a short attack and a decay. */
function calculateSample(timeSeconds: number): number {
  return NOTE_FREQUENCIES_HZ.reduce((sum, frequencyHz, noteIndex) => {
    const noteSeconds = timeSeconds - noteIndex * NOTE_INTERVAL_SECONDS;
    if (noteSeconds < 0) return sum;
    const envelope = Math.min(1, noteSeconds / 0.005) * Math.exp(-3.5 * noteSeconds);
    return sum + envelope * Math.sin(2 * Math.PI * frequencyHz * noteSeconds);
  }, 0);
}

/** Synthesizes the end-of-timer sound as a 16-bit mono PCM WAV file. */
export function createChimeWav(): Uint8Array {
  const sampleCount = (SAMPLE_RATE * CHIME_DURATION_MS) / 1000;
  const bytes = new Uint8Array(WAV_HEADER_SIZE + 2 * sampleCount);
  const view = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, 2 * SAMPLE_RATE, true); // Byte rate
  view.setUint16(32, 2, true); // Block alignment
  view.setUint16(34, 16, true); // Bits per sample
  bytes.set(encoder.encode('data'), 36);
  view.setUint32(40, 2 * sampleCount, true);
  for (let index = 0; index < sampleCount; index++) {
    view.setInt16(
      WAV_HEADER_SIZE + 2 * index,
      PEAK_AMPLITUDE * calculateSample(index / SAMPLE_RATE),
      true,
    );
  }
  return bytes;
}

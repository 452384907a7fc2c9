import { createSineBuffer } from '@/test/fakes/tools/microphone';

import { DEFAULT_THRESHOLDS, selectZone, type NoiseZone } from './noiseLevel';
import { INITIAL_MEASUREMENT, measureBuffer } from './noiseMeasurement';

function measureAmplitudes(amplitudes: number[], sensitivityDb = 0) {
  return amplitudes.reduce(
    (measurement, amplitude) =>
      measureBuffer(measurement, createSineBuffer(amplitude), DEFAULT_THRESHOLDS, sensitivityDb),
    INITIAL_MEASUREMENT,
  );
}

// A sine wave's RMS is 3.01 dB under its peak.
it.each([
  [1, 96.99],
  [0.1, 76.99],
  [0.01, 56.99],
  [0.001, 36.99],
])('reads a sine wave of amplitude %d as %d dB', (amplitude, expectedDb) => {
  expect(measureAmplitudes([amplitude]).levelDb).toBeCloseTo(expectedDb, 2);
});

it.each([0, NaN, Infinity])('reads samples of %d as the minimum level', (amplitude) => {
  expect(measureAmplitudes([amplitude]).levelDb).toBe(30);
});

it('ignores an empty buffer', () => {
  const buffer = { samples: new Float32Array(), sampleRate: 16_000 };
  expect(measureBuffer(INITIAL_MEASUREMENT, buffer, DEFAULT_THRESHOLDS, 0)).toBe(
    INITIAL_MEASUREMENT,
  );
});

it('adds the sensitivity to the level', () => {
  expect(measureAmplitudes([0.01], 6).levelDb).toBeCloseTo(62.99, 2);
});

it('averages the power over one second', () => {
  expect(measureAmplitudes([0.1, ...Array(9).fill(0)]).levelDb).toBeCloseTo(66.99, 2);
  expect(measureAmplitudes([0.1, ...Array(10).fill(0)]).levelDb).toBe(30);
});

it.each([
  [59.9, 'green'],
  [60, 'amber'],
  [74.9, 'amber'],
  [75, 'red'],
])('enters at %d dB the zone %s', (levelDb, expectedZone) => {
  expect(selectZone(levelDb, DEFAULT_THRESHOLDS, 'green')).toBe(expectedZone);
});

it.each([
  [60, 'amber'],
  [75, 'red'],
])('does not flicker around %d dB', (thresholdDb, expectedZone) => {
  let zone: NoiseZone = 'green';
  const zones = [0.5, -1, 1, -1.5, 0.2, -0.4].map(
    (offsetDb) => (zone = selectZone(thresholdDb + offsetDb, DEFAULT_THRESHOLDS, zone)),
  );
  expect(new Set(zones)).toEqual(new Set([expectedZone]));
});

it('limits the level to 100 dB', () => {
  expect(measureAmplitudes([1], 30).levelDb).toBe(100);
});

const TIME_LENGTH = 14;
const COUNTER_LENGTH = 4;
const COUNTER_RADIX = 36;
const COUNTER_LIMIT = COUNTER_RADIX ** COUNTER_LENGTH;

/** The index of the device id in a timestamp. */
export const DEVICE_ID_OFFSET = TIME_LENGTH + 1 + COUNTER_LENGTH + 1;

export interface Hlc {
  timeMs: number;
  counter: number;
  deviceId: string;
}

/** Formats a hybrid logical clock timestamp whose string order is its causal order. */
export function formatHlc({ timeMs, counter, deviceId }: Hlc): string {
  return [
    String(timeMs).padStart(TIME_LENGTH, '0'),
    counter.toString(COUNTER_RADIX).padStart(COUNTER_LENGTH, '0'),
    deviceId,
  ].join('-');
}

export function parseHlc(hlcTimestamp: string): Hlc {
  const [time = '', counter = '', deviceId = ''] = hlcTimestamp.split('-');
  return { timeMs: Number(time), counter: parseInt(counter, COUNTER_RADIX), deviceId };
}

/** Returns a timestamp later than `lastHlcTimestamp`, whatever the wall clock shows. */
export function advanceHlc(
  lastHlcTimestamp: string | null,
  nowMs: number,
  deviceId: string,
): string {
  const last = lastHlcTimestamp === null ? null : parseHlc(lastHlcTimestamp);
  if (!last || nowMs > last.timeMs) return formatHlc({ timeMs: nowMs, counter: 0, deviceId });
  if (last.counter + 1 === COUNTER_LIMIT) {
    return formatHlc({ timeMs: last.timeMs + 1, counter: 0, deviceId });
  }
  return formatHlc({ timeMs: last.timeMs, counter: last.counter + 1, deviceId });
}

/** Keeps the latest of `history` for each device other than the one that issued `hlcTimestamp`. */
export function compactHistory(history: string[], hlcTimestamp: string): string[] {
  const latestByDevice = new Map(
    [...history].sort().map((base) => [parseHlc(base).deviceId, base]),
  );
  latestByDevice.delete(parseHlc(hlcTimestamp).deviceId);
  return [...latestByDevice.values()].sort();
}

/** True when `history` holds `hlcTimestamp`, or a later timestamp of the same device. */
export function isInHistory(hlcTimestamp: string, history: string[]): boolean {
  const { deviceId } = parseHlc(hlcTimestamp);
  return history.some((base) => base >= hlcTimestamp && parseHlc(base).deviceId === deviceId);
}

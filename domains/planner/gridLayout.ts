import type { TimeOfDay } from '@/core/dates';

import {
  areOverlapping,
  containsTime,
  getDurationMinutes,
  toMinuteOfDay,
  type TimeRange,
} from './dateRanges';

/** A stretch of the day with neither a period nor an item is drawn as if it were this short. */
const COLLAPSED_GAP_MINUTES = 12;

/** Maps a time of day to a vertical offset, measured in minutes from the top of the grid. */
interface TimeAxis {
  length: number;
  getOffset(time: TimeOfDay): number;
}

export function createTimeAxis(ranges: TimeRange[]): TimeAxis {
  const boundaries = [
    ...new Set(ranges.flatMap(({ startTime, endTime }) => [startTime, endTime])),
  ].sort();
  const segments = boundaries.slice(1).map((endTime, index) => {
    const segment = { startTime: boundaries[index] ?? endTime, endTime };
    const isUsed = ranges.some((range) => containsTime(range, segment.startTime));
    const duration = getDurationMinutes(segment);
    return {
      startMinute: toMinuteOfDay(segment.startTime),
      duration,
      length: isUsed ? duration : Math.min(duration, COLLAPSED_GAP_MINUTES),
    };
  });
  return {
    length: segments.reduce((sum, { length }) => sum + length, 0),
    getOffset: (time) =>
      segments.reduce((sum, { startMinute, duration, length }) => {
        const elapsedFraction = Math.min(
          1,
          Math.max(0, (toMinuteOfDay(time) - startMinute) / duration),
        );
        return sum + elapsedFraction * length;
      }, 0),
  };
}

interface PositionedItem<Item> {
  item: Item;
  columnIndex: number;
  columnCount: number;
}

/** Puts overlapping items side by side. `items` are ordered by start time. */
export function assignColumns<Item extends TimeRange>(items: Item[]): PositionedItem<Item>[] {
  const clusters: Item[][][] = [];
  for (const item of items) {
    const overlapsItem = (column: Item[]): boolean =>
      column.some((other) => areOverlapping(other, item));
    const columns = clusters.at(-1);
    if (!columns?.some(overlapsItem)) {
      clusters.push([[item]]);
      continue;
    }
    const freeColumn = columns.find((column) => !overlapsItem(column));
    if (freeColumn) freeColumn.push(item);
    else columns.push([item]);
  }
  return clusters.flatMap((columns) =>
    columns.flatMap((column, columnIndex) =>
      column.map((item) => ({ item, columnIndex, columnCount: columns.length })),
    ),
  );
}

/** Conversions between the time grid's pixels and its columns and minutes. */
import type { GridBlock } from './gridBlocks';
import type { GridCard } from './gridLayout';
import type { MinuteRange } from './minuteRange';

export const GUTTER_WIDTH = 48;
export const MIN_COLUMN_WIDTH = 108;
/** Only a header's name grows, not its avatar, so this much width fits the largest text. */
const MAX_COLUMN_SCALE = 1.3;
export const PIXELS_PER_MINUTE = 1.2;
export const SNAP_MINUTES = 15;

export interface GridGeometry extends MinuteRange {
  columnCount: number;
  columnWidth: number;
}

export interface GridPosition {
  columnIndex: number;
  minute: number;
}

export interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Columns share `gridWidth`, and scroll once they would be too narrow for text at `fontScale`. */
export function getColumnWidth(gridWidth: number, columnCount: number, fontScale: number): number {
  const scale = Math.max(1, Math.min(MAX_COLUMN_SCALE, fontScale));
  return Math.max(Math.round(MIN_COLUMN_WIDTH * scale), gridWidth / columnCount);
}

// Functions marked 'worklet' also run on the UI thread, during a drag.

export function getMinuteOffset(geometry: MinuteRange, minute: number): number {
  'worklet';
  return (minute - geometry.startMinute) * PIXELS_PER_MINUTE;
}

export function getRangeHeight(range: MinuteRange): number {
  'worklet';
  return (range.endMinute - range.startMinute) * PIXELS_PER_MINUTE;
}

/** Returns the column under `x`, and the 15-minute step nearest to `y`, both within the grid. */
export function snapToGrid(geometry: GridGeometry, x: number, y: number): GridPosition {
  'worklet';
  const firstStep = Math.ceil(geometry.startMinute / SNAP_MINUTES);
  const lastStep = Math.floor(geometry.endMinute / SNAP_MINUTES) - 1;
  const step = Math.round((geometry.startMinute + y / PIXELS_PER_MINUTE) / SNAP_MINUTES);
  return {
    columnIndex: Math.max(
      0,
      Math.min(geometry.columnCount - 1, Math.floor(x / geometry.columnWidth)),
    ),
    minute: Math.max(firstStep, Math.min(lastStep, step)) * SNAP_MINUTES,
  };
}

export function getCardRectangle(geometry: GridGeometry, card: GridCard): Rectangle {
  const width = geometry.columnWidth / card.laneCount;
  return {
    left: card.columnIndex * geometry.columnWidth + card.laneIndex * width,
    top: getMinuteOffset(geometry, card.startMinute),
    width,
    height: Math.max(getRangeHeight(card), SNAP_MINUTES * PIXELS_PER_MINUTE),
  };
}

export function getBlockRectangle(geometry: GridGeometry, block: GridBlock): Rectangle {
  const { columnIndex } = block;
  return {
    left: (columnIndex ?? 0) * geometry.columnWidth,
    top: getMinuteOffset(geometry, block.startMinute),
    width: (columnIndex === undefined ? geometry.columnCount : 1) * geometry.columnWidth,
    height: getRangeHeight(block),
  };
}

export function containsPoint(
  { left, top, width, height }: Rectangle,
  x: number,
  y: number,
): boolean {
  'worklet';
  return x >= left && x < left + width && y >= top && y < top + height;
}

export function getHourMinutes({ startMinute, endMinute }: MinuteRange): number[] {
  const firstHour = Math.ceil(startMinute / 60);
  return Array.from(
    { length: Math.ceil(endMinute / 60) - firstHour },
    (_, index) => (firstHour + index) * 60,
  );
}

/** Turns a day's schedule into the columns, cards and blocks of the time grid. */
import { type GridBlock, stackBlocks } from './gridBlocks';
import { clipRanges, getMinuteRange, hasOverlap, type MinuteRange } from './minuteRange';
import { listEntries, type ScheduleEntry } from './scheduleEntry';
import type { DayHours, DayScheduleResponse, ResourceResponse } from '../../api/generated';
import { i18n } from '../../i18n';
import { MINUTES_PER_DAY } from '../time';

/** Shown before opening and after closing. */
const MARGIN_MINUTES = 30;
const CLOSED_DAY_RANGE = { startMinute: 9 * 60, endMinute: 18 * 60 };

export type ColumnMode = 'staff' | 'resource';

export interface GridColumn {
  /** Null for the column of appointments without a resource. */
  id: string | null;
  name: string;
}

export interface GridCard extends MinuteRange {
  entry: ScheduleEntry;
  columnIndex: number;
  /** Cards that overlap share their column's width. */
  laneIndex: number;
  laneCount: number;
}

export interface GridLayout extends MinuteRange {
  mode: ColumnMode;
  columns: GridColumn[];
  cards: GridCard[];
  blocks: GridBlock[];
}

interface GridInput {
  schedule: DayScheduleResponse;
  resources: ResourceResponse[];
  mode: ColumnMode;
  date: string;
  timezone: string;
}

export function buildGridLayout(input: GridInput): GridLayout {
  const { schedule, mode } = input;
  const entries = listEntries(schedule);
  const columns =
    mode === 'staff'
      ? buildStaffColumns(schedule, entries)
      : buildResourceColumns(input.resources, entries);
  const cards = columns.flatMap((column, columnIndex) =>
    assignLanes(
      entries
        .filter((entry) => entry[`${mode}_id`] === column.id)
        .map((entry) => ({ entry, columnIndex, ...getMinuteRange(entry, input) })),
    ),
  );
  const periodBlocks = buildPeriodBlocks(input, columns);
  const timedBlocks = periodBlocks.filter(
    ({ kind, startMinute, endMinute }) =>
      kind === 'blocked_time' && endMinute - startMinute < MINUTES_PER_DAY,
  );
  const range = getVisibleRange(schedule.hours, [...cards, ...timedBlocks]);
  const blocks = clipRanges(stackBlocks(periodBlocks, schedule.hours), range);
  return { ...range, mode, columns, cards, blocks };
}

/** Returns the topmost block that `range` would overlap in a column. */
export function findBlock(
  layout: GridLayout,
  columnIndex: number,
  range: MinuteRange,
): GridBlock | undefined {
  return layout.blocks.findLast(
    (block) => (block.columnIndex ?? columnIndex) === columnIndex && hasOverlap(block, range),
  );
}

/** Staff who no longer take bookings keep a column while they have appointments that day. */
function buildStaffColumns({ staff }: DayScheduleResponse, entries: ScheduleEntry[]): GridColumn[] {
  const names = new Map(staff.map(({ id, name }) => [id, name]));
  for (const { staff_id, staff_name } of entries) {
    names.set(staff_id, names.get(staff_id) ?? staff_name);
  }
  return Array.from(names, ([id, name]) => ({ id, name }));
}

function buildResourceColumns(
  resources: ResourceResponse[],
  entries: ScheduleEntry[],
): GridColumn[] {
  const usedIds = new Set(entries.map((entry) => entry.resource_id));
  return [
    ...resources.filter((resource) => !resource.is_archived || usedIds.has(resource.id)),
    { id: null, name: i18n.t('appointments.editor.noResource') },
  ];
}

/** Gives each card, in start order, the first free lane of its cluster of overlapping cards. */
function assignLanes(cards: Omit<GridCard, 'laneIndex' | 'laneCount'>[]): GridCard[] {
  let laneEnds: number[] = [];
  const placements = cards.map((card) => {
    if (laneEnds.every((endMinute) => endMinute <= card.startMinute)) {
      laneEnds = [];
    }
    const freeLaneIndex = laneEnds.findIndex((endMinute) => endMinute <= card.startMinute);
    const laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
    laneEnds[laneIndex] = card.endMinute;
    return { card, laneIndex, clusterLanes: laneEnds };
  });
  return placements.map(({ card, laneIndex, clusterLanes }) => ({
    ...card,
    laneIndex,
    laneCount: clusterLanes.length,
  }));
}

function getVisibleRange(hours: DayHours | null, contentRanges: MinuteRange[]): MinuteRange {
  const dayRange = hours
    ? { startMinute: hours.open_minute, endMinute: hours.close_minute }
    : CLOSED_DAY_RANGE;
  const ranges = [dayRange, ...contentRanges];
  return {
    startMinute: Math.max(
      0,
      Math.min(...ranges.map((range) => range.startMinute)) - MARGIN_MINUTES,
    ),
    endMinute: Math.min(
      MINUTES_PER_DAY,
      Math.max(...ranges.map((range) => range.endMinute)) + MARGIN_MINUTES,
    ),
  };
}

function buildPeriodBlocks(input: GridInput, columns: GridColumn[]): GridBlock[] {
  return input.schedule.unavailable_periods
    .map((period) => ({
      kind: period.kind,
      period,
      columnIndex: period.staff_id
        ? columns.findIndex(({ id }) => id === period.staff_id)
        : undefined,
      ...getMinuteRange(period, input),
    }))
    .filter(({ columnIndex }) => columnIndex !== -1);
}

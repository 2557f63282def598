import { groupByKey } from './lists';
import { formatDate, getLocalTime, type Instant } from './time';

/** Divides time-ordered items into list sections, one for each month in `timezone`. */
export function buildMonthSections<Item>(
  items: Item[],
  getInstant: (item: Item) => Instant,
  timezone: string,
) {
  const months = groupByKey(items, (item) =>
    formatDate(getLocalTime(getInstant(item), timezone).date, 'monthYear'),
  );
  return Array.from(months, ([title, monthItems]) => ({ key: title, title, items: monthItems }));
}

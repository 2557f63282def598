import { useTranslation } from 'react-i18next';

import { useToday } from './useNow';
import { useBranch } from '../contexts/BranchContext';
import { groupByKey } from '../utils/lists';
import { formatDate, getLocalTime, type Instant, shiftDate } from '../utils/time';

/** Returns a `PagedList`'s `buildSections`, which gives each of the branch's days a section. */
export function useDaySections<Item>(getInstant: (item: Item) => Instant) {
  const { t } = useTranslation();
  const { timezone } = useBranch();
  const today = useToday();

  function formatDay(date: string): string {
    if (date === today) {
      return t('common.today');
    }
    return date === shiftDate(today, { days: -1 })
      ? t('common.yesterday')
      : formatDate(date, 'long');
  }

  return (items: Item[]) => {
    const itemsByDate = groupByKey(items, (item) => getLocalTime(getInstant(item), timezone).date);
    return Array.from(itemsByDate, ([date, dayItems]) => ({
      key: date,
      title: formatDay(date),
      items: dayItems,
    }));
  };
}

import { useTranslation } from 'react-i18next';

import { useToday } from './useNow';
import { useBranch } from '../contexts/BranchContext';
import { groupByKey } from '../utils/lists';
import { formatDate, getLocalTime, type Instant } from '../utils/time';

/** Returns a `PagedList`'s `buildSections`, which gives each of the branch's days a section. */
export function useDaySections<Item>(getInstant: (item: Item) => Instant) {
  const { t } = useTranslation();
  const { timezone } = useBranch();
  const today = useToday();

  function formatDay(date: string): string {
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return date === today
      ? t('common.today')
      : formatDate(date, isThisYear ? 'long' : 'dayMonthYear');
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

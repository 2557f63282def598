import type { ListOrdersData, OrderKind, OrderStatus, Tender } from '../../api/generated';
import type { DateRange } from '../dateRange';
import { getMonth, shiftDate } from '../time';

/** Also the params of the `Orders` route. Give both dates or neither; both are included. */
export type OrderFilter = {
  kind?: OrderKind;
  status?: OrderStatus;
  tender?: Tender;
  customerId?: string;
  /** Names `customerId` in the filter's summary. */
  customerName?: string;
  staffId?: string;
  firstDate?: string;
  lastDate?: string;
};

export function buildOrderQuery(filter: OrderFilter): ListOrdersData['query'] {
  return {
    kind: filter.kind,
    status: filter.status,
    tender: filter.tender,
    customer_id: filter.customerId,
    staff_id: filter.staffId,
    ...getFilterDateRange(filter),
  };
}

export function getFilterDateRange({ firstDate, lastDate }: OrderFilter): DateRange | undefined {
  return firstDate && lastDate ? { first_date: firstDate, last_date: lastDate } : undefined;
}

export function isOrderFilterActive(filter: OrderFilter): boolean {
  return Object.values(filter).some(Boolean);
}

export function listDatePresets(today: string) {
  const yesterday = shiftDate(today, { days: -1 });
  return [
    { name: 'today', firstDate: today, lastDate: today },
    { name: 'yesterday', firstDate: yesterday, lastDate: yesterday },
    { name: 'thisMonth', firstDate: `${getMonth(today)}-01`, lastDate: today },
  ] as const;
}

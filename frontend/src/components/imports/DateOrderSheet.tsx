import { useTranslation } from 'react-i18next';

import { describeFailure } from '../../api/errors';
import { DateOrder, type ErrorResponse } from '../../api/generated';
import { formatDate } from '../../utils/time';
import { AppText, ListRow, RowGroup, Sheet } from '../ui';

interface DateOrderSheetProps {
  /** Its `row` and `value`, and the date that it is in each order. */
  ambiguousDate: ErrorResponse['params'];
  onSelect(order: DateOrder): void;
  onClose(): void;
}

export function DateOrderSheet({ ambiguousDate, onSelect, onClose }: DateOrderSheetProps) {
  const { t } = useTranslation();

  function selectOrder(order: DateOrder): void {
    onClose();
    onSelect(order);
  }

  return (
    <Sheet title={t('imports.dateOrder.title')} onClose={onClose}>
      <AppText color="onSurfaceVariant">
        {describeFailure({ code: 'import_date_order_required', params: ambiguousDate })}
      </AppText>
      <RowGroup>
        {Object.values(DateOrder).map((order) => (
          <ListRow
            key={order}
            icon="calendar-clear-outline"
            title={formatDate(String(ambiguousDate[order]), 'dayMonthYear')}
            subtitle={t(`imports.dateOrder.${order}`)}
            onPress={() => selectOrder(order)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

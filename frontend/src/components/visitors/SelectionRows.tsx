import { useTranslation } from 'react-i18next';

import type { VisitorService } from '../../api/generated';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { formatDuration } from '../../utils/time';
import { AppText, ListRow, type ListRowProps } from '../ui';

export function describeService(service: VisitorService, currency: string) {
  return {
    title: service.name,
    subtitle: joinDetails(
      formatDuration(service.duration_minutes),
      formatMoney(service.price, currency),
    ),
  };
}

/** A choice that the visitor can still change. */
export function ChangeableRow({
  actionLabel,
  ...rowProps
}: ListRowProps & { actionLabel?: string }) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...rowProps}
      hasChevron={false}
      trailing={
        <AppText weight="semiBold" color="primary">
          {actionLabel ?? t('visitors.change')}
        </AppText>
      }
    />
  );
}

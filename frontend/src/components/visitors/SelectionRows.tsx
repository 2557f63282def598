import { useTranslation } from 'react-i18next';

import type { VisitorService } from '../../api/generated';
import { i18n } from '../../i18n';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { formatDuration } from '../../utils/time';
import { AppText, ListRow, type ListRowProps } from '../ui';

export function describeService(service: VisitorService, currency: string) {
  return {
    title: service.name,
    subtitle: joinDetails(
      service.is_class && i18n.t('classes.title'),
      formatDuration(service.duration_minutes),
      formatMoney(service.price, currency),
    ),
  };
}

export function getAnyStaffLabel(service: VisitorService | undefined): string {
  return i18n.t(service?.is_class ? 'classes.visitor.anyCoach' : 'visitors.anyStaff');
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

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DiscountSheet } from './DiscountSheet';
import { ExtraLineSheet } from './ExtraLineSheet';
import type { CheckoutDraft, ExtraLineRequest } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import type { Checkout } from '../../../hooks/sales/useCheckoutForm';
import { useToday } from '../../../hooks/useNow';
import { formatAttendeeName } from '../../../utils/appointments/checkIn';
import { formatMoney } from '../../../utils/money';
import { getFirstName } from '../../../utils/names';
import { formatDeduction, formatDiscountLabel, formatLineName } from '../../../utils/sales/orders';
import { formatUseCount } from '../../../utils/sales/prepaid';
import { calculateLineAmount } from '../../../utils/sales/pricing';
import { joinDetails } from '../../../utils/text';
import { formatDate, formatMinute, getLocalTime } from '../../../utils/time';
import { AppText, Avatar, ListRow, Row, RowGroup, TextButton } from '../../ui';

/** Who pays for what: the order's lines and its discount. */
export function CheckoutLines({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const { currency, hasPermission } = useBranch();
  // The index after the last line adds one.
  const [editedIndex, setEditedIndex] = useState<number>();
  const [isEditingDiscount, setIsEditingDiscount] = useState(false);
  const { draft, form, totals } = checkout;
  const { extra_lines: extraLines, discount } = checkout.values;
  const canDiscount = hasPermission('orders_discount');

  function replaceLine(index: number, replacements: ExtraLineRequest[]): void {
    const lines = [...extraLines.slice(0, index), ...replacements, ...extraLines.slice(index + 1)];
    form.setValue('extra_lines', lines, { shouldDirty: true });
  }

  return (
    <>
      <RowGroup>
        <CustomerRow draft={draft} />
        <MainLineRow draft={draft} />
        {extraLines.map((line, index) => (
          <ListRow
            key={index}
            title={formatLineName(line)}
            value={formatMoney(calculateLineAmount(line), currency)}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        {discount && (
          <ListRow
            title={formatDiscountLabel(discount.kind === 'percent' ? discount.value : null)}
            errorMessage={
              totals.isDiscountTooLarge ? t('errors.discount_above_subtotal') : undefined
            }
            trailing={
              <AppText weight="semiBold" color="primary">
                {formatDeduction(totals.discount, currency)}
              </AppText>
            }
            onPress={canDiscount ? () => setIsEditingDiscount(true) : undefined}
          />
        )}
        <Row justify="space-between" style={styles.actions}>
          <TextButton
            label={t('sales.line.add')}
            onPress={() => setEditedIndex(extraLines.length)}
          />
          {canDiscount && !discount && (
            <TextButton
              label={t('sales.discount.add')}
              onPress={() => setIsEditingDiscount(true)}
            />
          )}
        </Row>
      </RowGroup>
      {editedIndex !== undefined && (
        <ExtraLineSheet
          line={extraLines[editedIndex]}
          minorUnitDigits={draft.minor_unit_digits}
          onSave={(line) => replaceLine(editedIndex, [line])}
          onRemove={() => replaceLine(editedIndex, [])}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
      {isEditingDiscount && (
        <DiscountSheet checkout={checkout} onClose={() => setIsEditingDiscount(false)} />
      )}
    </>
  );
}

function CustomerRow({ draft }: { draft: CheckoutDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone } = useBranch();
  const today = useToday();
  const { appointment, customer_name, kind } = draft;
  const avatar = <Avatar name={customer_name} />;

  if (!appointment) {
    return (
      <ListRow leading={avatar} title={customer_name} subtitle={t(`sales.orderKinds.${kind}`)} />
    );
  }
  const { date, minute } = getLocalTime(appointment.start_at, timezone);
  const day = date === today ? t('common.today') : formatDate(date, 'short');
  return (
    <ListRow
      leading={avatar}
      title={formatAttendeeName(appointment)}
      subtitle={joinDetails(`${day} ${formatMinute(minute)}`, getFirstName(appointment.staff_name))}
      onPress={() =>
        navigation.navigate('AppointmentDetail', { appointmentId: appointment.id }, { pop: true })
      }
    />
  );
}

function MainLineRow({ draft }: { draft: CheckoutDraft }) {
  const { t } = useTranslation();
  const { currency } = useBranch();
  const { kind, main_line: line, product_terms: terms } = draft;
  const subtitle =
    terms && kind !== 'appointment'
      ? joinDetails(
          formatUseCount(kind, terms.use_count),
          t('sales.checkout.validity', { count: terms.validity_days }),
        )
      : undefined;
  return (
    <ListRow title={line.name} subtitle={subtitle} value={formatMoney(line.amount, currency)} />
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
});

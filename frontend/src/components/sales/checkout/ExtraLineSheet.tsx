import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ExtraLineRequest } from '../../../api/generated';
import { zExtraLineRequest } from '../../../api/generated/zod.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useAppForm } from '../../../hooks/useAppForm';
import { formatMoney } from '../../../utils/money';
import { roundAmount, trimAmount } from '../../../utils/sales/pricing';
import { FormSheet, MoneyField, SelectField, StepperField, TextField } from '../../form';
import { RowGroup, ValueRow } from '../../ui';

const MAX_QUANTITY = zExtraLineRequest.shape.quantity.maxValue ?? Infinity;

interface ExtraLineSheetProps {
  /** Undefined to add a line. */
  line: ExtraLineRequest | undefined;
  minorUnitDigits: number;
  onSave(line: ExtraLineRequest): void;
  onRemove(): void;
  onClose(): void;
}

export function ExtraLineSheet({
  line,
  minorUnitDigits,
  onSave,
  onRemove,
  onClose,
}: ExtraLineSheetProps) {
  const { t } = useTranslation();
  const { currency } = useBranch();
  const services = useCatalog().data?.activeServices ?? [];
  const { form, control, submission } = useAppForm({
    schema: zExtraLineRequest,
    defaultValues: line
      ? { ...line, unit_price: trimAmount(line.unit_price) }
      : { service_id: null, name: '', unit_price: '', quantity: 1 },
    onSubmit(values) {
      onSave({ ...values, unit_price: roundAmount(values.unit_price, minorUnitDigits) });
      onClose();
    },
  });
  const [serviceId, unitPrice] = useWatch({ control, name: ['service_id', 'unit_price'] });

  function fillFromService(selectedId: string | null): void {
    const service = services.find(({ id }) => id === selectedId);
    form.setValue('name', service?.name ?? '');
    form.setValue('unit_price', service?.price ?? '');
  }

  function removeLine(): void {
    onRemove();
    onClose();
  }

  return (
    <FormSheet
      title={t(line ? 'sales.line.edit' : 'sales.line.add')}
      submitLabel={t(line ? 'common.actions.save' : 'sales.line.submit')}
      submission={submission}
      destructiveAction={line && { label: t('sales.line.remove'), onPress: removeLine }}
      onClose={onClose}
    >
      <SelectField
        control={control}
        name="service_id"
        label={t('sales.line.item')}
        options={[
          { value: null, label: t('sales.line.otherItem') },
          ...services.map(({ id, name, price }) => ({
            value: id,
            label: name,
            description: formatMoney(price, currency),
          })),
        ]}
        onSelect={fillFromService}
      />
      {serviceId === null && (
        <>
          <TextField control={control} name="name" label={t('sales.line.name')} />
          <MoneyField
            control={control}
            name="unit_price"
            label={t('sales.line.price')}
            currency={currency}
          />
        </>
      )}
      <RowGroup>
        {serviceId !== null && (
          <ValueRow label={t('sales.line.price')} value={formatMoney(unitPrice, currency)} />
        )}
        <StepperField
          control={control}
          name="quantity"
          title={t('sales.line.quantity')}
          min={1}
          max={MAX_QUANTITY}
        />
      </RowGroup>
    </FormSheet>
  );
}

import { useTranslation } from 'react-i18next';

import type { VoidRequest } from '../../../api/generated';
import { zVoidRequest } from '../../../api/generated/zod.gen';
import { useAppForm } from '../../../hooks/useAppForm';
import { FormSheet, TextField } from '../../form';
import { Banner } from '../../ui';

interface VoidSheetProps {
  /** Also the label of the button. */
  title: string;
  consequence: string;
  sendRequest(body: VoidRequest): Promise<unknown>;
  onClose(): void;
}

/** Asks why an order or an invoice is voided. */
export function VoidSheet({ title, consequence, sendRequest, onClose }: VoidSheetProps) {
  const { t } = useTranslation();
  const { control, submission } = useAppForm({
    schema: zVoidRequest,
    defaultValues: { reason: '' },
    async onSubmit(body) {
      await sendRequest(body);
      onClose();
    },
  });

  return (
    <FormSheet
      title={title}
      submitLabel={title}
      isDestructive
      submission={submission}
      onClose={onClose}
    >
      <Banner tone="warning" title={t('sales.irreversible')} message={consequence} />
      <TextField control={control} name="reason" label={t('sales.reason')} autoFocus />
    </FormSheet>
  );
}

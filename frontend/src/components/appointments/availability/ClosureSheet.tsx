import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ClosureRequest, ClosureResponse } from '../../../api/generated';
import {
  createClosureMutation,
  removeClosureMutation,
  updateClosureMutation,
} from '../../../api/generated/@tanstack/react-query.gen';
import { zClosureRequest } from '../../../api/generated/zod.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useAvailabilityFeedback } from '../../../hooks/appointments/useAvailabilityFeedback';
import { useAppForm } from '../../../hooks/useAppForm';
import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import { useToday } from '../../../hooks/useNow';
import { useUndoableRemoval } from '../../../hooks/useUndoableRemoval';
import { formatDateRange } from '../../../utils/dateRange';
import { DateRangeField, FormSheet, TextField } from '../../form';
import { AffectedAppointmentsSheet } from '../AffectedAppointmentsSheet';

const closureSchema = zClosureRequest
  .pick({ reason: true })
  .extend({ dates: zClosureRequest.omit({ reason: true }) });

interface ClosureSheetProps {
  /** Undefined to add a closure. */
  closure?: ClosureResponse;
  onClose(): void;
}

export function ClosureSheet({ closure, onClose }: ClosureSheetProps) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const today = useToday();
  const idempotencyKey = useIdempotencyKey();
  const creation = useMutation(createClosureMutation());
  const update = useMutation(updateClosureMutation());
  const removal = useMutation(removeClosureMutation());
  const { affected, reportSaved } = useAvailabilityFeedback(onClose);
  const removeWithUndo = useUndoableRemoval(onClose);

  const createClosure = (body: ClosureRequest) =>
    creation.mutateAsync({ path, body: { ...body, idempotency_key: idempotencyKey } });

  const { first_date = today, last_date = today, reason = '' } = closure ?? {};
  const { control, submission } = useAppForm({
    schema: closureSchema,
    defaultValues: { reason, dates: { first_date, last_date } },
    async onSubmit(values) {
      const body = { ...values.dates, reason: values.reason };
      const result = await (closure
        ? update.mutateAsync({ path: { ...path, closure_id: closure.id }, body })
        : createClosure(body));
      reportSaved(result, t('availability.closures.saved', { when: formatDateRange(body) }));
    },
  });
  const when = formatDateRange(useWatch({ control, name: 'dates' }));

  const removeAction = closure && {
    label: t('availability.closures.remove'),
    onPress: () =>
      removeWithUndo({
        toastTitle: t('availability.closures.removed'),
        sendRemoval: () => removal.mutateAsync({ path: { ...path, closure_id: closure.id } }),
        sendUndo: () => createClosure(closure),
      }),
  };

  if (affected) {
    return <AffectedAppointmentsSheet result={affected} onClose={onClose} />;
  }
  return (
    <FormSheet
      title={t(`availability.closures.${closure ? 'editTitle' : 'newTitle'}`)}
      submission={submission}
      submitLabel={closure ? t('common.actions.save') : t('availability.closures.submit', { when })}
      destructiveAction={removeAction}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="reason"
        label={t('availability.reason')}
        placeholder={t('common.optional')}
      />
      <DateRangeField
        control={control}
        name="dates"
        firstLabel={t('availability.firstDay')}
        lastLabel={t('availability.lastDay')}
        minDate={today}
      />
    </FormSheet>
  );
}

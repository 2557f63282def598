import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { DraftCard } from './DraftCard';
import { SignatureField } from './SignatureField';
import type { ContractDraft, NamedSignature } from '../../api/generated';
import { zNamedSignature } from '../../api/generated/zod.gen';
import { useAppForm } from '../../hooks/useAppForm';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { signatureSchema } from '../../utils/contracts/signatures';
import { FormSheet, TextField } from '../form';

const signingSchema = z.object({
  signer_name: zNamedSignature.shape.signer_name,
  signature: signatureSchema,
});

interface SigningSheetProps {
  draft: ContractDraft;
  defaultName: string;
  onSign(signature: NamedSignature, idempotencyKey: string): Promise<unknown> | void;
  onClose(): void;
}

/** Shows a contract and takes the signer's name and signature. It closes once `onSign` succeeds. */
export function SigningSheet({ draft, defaultName, onSign, onClose }: SigningSheetProps) {
  const { t } = useTranslation();
  const idempotencyKey = useIdempotencyKey();
  const { form, control, submission } = useAppForm({
    schema: signingSchema,
    defaultValues: { signer_name: defaultName, signature: null },
    onSubmit: submitSignature,
  });
  const { field } = useController({ control, name: 'signature' });

  async function submitSignature({
    signer_name,
    signature,
  }: z.output<typeof signingSchema>): Promise<void> {
    if (signature?.digest !== draft.digest) {
      return form.setError('root', { message: t('contracts.signing.missing') });
    }
    await onSign({ ...signature, signer_name }, idempotencyKey);
    onClose();
  }

  return (
    <FormSheet
      title={draft.title}
      submitLabel={t('contracts.signing.submit')}
      submission={submission}
      onClose={onClose}
    >
      <DraftCard draft={draft} />
      <TextField
        control={control}
        name="signer_name"
        kind="name"
        label={t('contracts.signing.name')}
      />
      <SignatureField digest={draft.digest} value={field.value} onChange={field.onChange} />
    </FormSheet>
  );
}

import { useController, useWatch } from 'react-hook-form';

import type { ContractDraft } from '../../api/generated';
import type { VisitorForm } from '../../hooks/visitors/useVisitorForm';
import { DraftCard } from '../contracts/DraftCard';
import { SignatureField } from '../contracts/SignatureField';

export function VisitorContract({
  draft,
  form: { control, clearErrors },
}: {
  draft: ContractDraft;
  form: VisitorForm;
}) {
  const signerName = useWatch({ control, name: 'name' });
  const { field } = useController({ control, name: 'signature' });

  function changeSignature(signature: typeof field.value): void {
    field.onChange(signature);
    clearErrors('root');
  }

  return (
    <>
      <DraftCard draft={draft} signerName={signerName} hasTitle />
      <SignatureField digest={draft.digest} value={field.value} onChange={changeSignature} />
    </>
  );
}

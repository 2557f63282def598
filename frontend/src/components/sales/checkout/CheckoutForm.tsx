import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckoutLines } from './CheckoutLines';
import { PaymentDetails } from './PaymentDetails';
import { TenderTiles } from './TenderTiles';
import { useBranch } from '../../../contexts/BranchContext';
import { type CheckoutFormOptions, useCheckoutForm } from '../../../hooks/sales/useCheckoutForm';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { formatMoney } from '../../../utils/money';
import { SigningSheet } from '../../contracts/SigningSheet';
import { SubmitButton } from '../../form';
import {
  Banner,
  Button,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  StatusPill,
  TextButton,
} from '../../ui';
import { TotalRow } from '../TotalRow';

export function CheckoutForm(options: CheckoutFormOptions) {
  const { t } = useTranslation();
  const { currency } = useBranch();
  const checkout = useCheckoutForm(options);
  const { draft, submission, values, balance, signature } = checkout;
  const [isSigning, setIsSigning] = useState(false);
  const { hasLostConnection, hasUnsavedChanges, isSubmitting } = submission;
  const isOutcomeUnknown = hasLostConnection && !isSubmitting;
  useDiscardGuard(
    hasUnsavedChanges || isOutcomeUnknown,
    isOutcomeUnknown ? t('sales.checkout.unconfirmedExit', { returnObjects: true }) : undefined,
  );

  const total = formatMoney(checkout.totals.total, currency);
  const visitorName = draft.appointment?.visitor_name;
  const payLaterButton = (
    <TextButton
      label={t('sales.checkout.payLater')}
      isDisabled={isSubmitting}
      onPress={checkout.payLater}
    />
  );
  const payButton = (
    <SubmitButton
      // "Try again" repeats the last attempt, which may have been "Pay later".
      submission={hasLostConnection ? submission : { ...submission, submit: checkout.payNow }}
      submitLabel={t(`sales.checkout.submit.${balance?.kind ?? values.money_tender}`, { total })}
      retryHint={t('sales.checkout.retryHint')}
    />
  );
  const signButton = (
    <>
      {submission.errorMessage ? <Banner tone="error" title={submission.errorMessage} /> : null}
      <Button label={t('contracts.signing.open')} onPress={() => setIsSigning(true)} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('sales.checkout.title')} action={payLaterButton} />}
      footer={draft.contract && !signature && !hasLostConnection ? signButton : payButton}
    >
      <CheckoutLines checkout={checkout} />
      <TotalRow variant="display" text={total} />
      {draft.contract && (
        <RowGroup>
          <ListRow
            icon="document-text-outline"
            title={draft.contract.title}
            trailing={
              <StatusPill
                tone={signature ? 'success' : 'warning'}
                label={t(signature ? 'contracts.signing.signed' : 'contracts.signing.unsigned')}
              />
            }
            onPress={() => setIsSigning(true)}
          />
        </RowGroup>
      )}
      <Section title={t('sales.checkout.payWith')}>
        {visitorName && draft.balances.length > 0 ? (
          <Banner
            tone="warning"
            title={t('sales.checkout.otherVisitor', {
              visitor: visitorName,
              customer: draft.customer_name,
            })}
          />
        ) : null}
        <TenderTiles checkout={checkout} />
        <PaymentDetails checkout={checkout} />
      </Section>
      {isSigning && draft.contract && (
        <SigningSheet
          draft={draft.contract}
          defaultName={draft.customer_name}
          onSign={(newSignature) =>
            checkout.form.setValue('signature', newSignature, { shouldDirty: true })
          }
          onClose={() => setIsSigning(false)}
        />
      )}
    </Screen>
  );
}

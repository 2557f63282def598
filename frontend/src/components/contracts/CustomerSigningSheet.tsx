import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SigningSheet } from './SigningSheet';
import type { TemplateSummary } from '../../api/generated';
import {
  getCustomerContractDraftOptions,
  signCustomerContractMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useCustomerTemplates } from '../../hooks/contracts/useCustomerTemplates';
import { EmptyState, ListRow, ListSkeleton, QueryView, RowGroup, Sheet } from '../ui';

interface CustomerSigningSheetProps {
  customerId: string;
  customerName: string;
  onClose(): void;
}

/** Chooses a template, and then lets the customer sign it. */
export function CustomerSigningSheet({ onClose, ...customer }: CustomerSigningSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAddTemplate = useBranch().hasPermission('settings_edit');
  const query = useCustomerTemplates();
  const [templateId, setTemplateId] = useState<string>();

  function renderTemplates(allTemplates: TemplateSummary[]) {
    const templates = allTemplates.filter((template) => !template.is_archived);
    if (templates.length === 0) {
      const addAction = {
        label: t('contracts.templates.customer.add'),
        onPress: () => navigation.navigate('TemplateEditor', { kind: 'customer' }),
      };
      return (
        <EmptyState
          illustration="documents"
          title={t('contracts.customer.noTemplatesTitle')}
          message={t('contracts.customer.noTemplatesMessage')}
          action={canAddTemplate ? addAction : undefined}
        />
      );
    }
    return (
      <RowGroup>
        {templates.map(({ id, title }) => (
          <ListRow
            key={id}
            icon="document-text-outline"
            title={title}
            onPress={() => setTemplateId(id)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Sheet title={t('contracts.customer.sign')} onClose={onClose}>
      {templateId ? (
        <TemplateSigning
          {...customer}
          templateId={templateId}
          onSigned={onClose}
          onClose={() => setTemplateId(undefined)}
        />
      ) : (
        <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
          {renderTemplates}
        </QueryView>
      )}
    </Sheet>
  );
}

interface TemplateSigningProps extends CustomerSigningSheetProps {
  templateId: string;
  onSigned(): void;
}

function TemplateSigning({
  customerId,
  customerName,
  templateId,
  onSigned,
  onClose,
}: TemplateSigningProps) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const path = { ...useBranch().path, customer_id: customerId };
  const query = useQuery({
    ...getCustomerContractDraftOptions({ path, query: { template_id: templateId } }),
    gcTime: 0,
  });
  const signing = useMutation({
    ...signCustomerContractMutation(),
    onSuccess() {
      onSigned();
      showToast({ title: t('contracts.customer.signed') });
    },
  });

  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {(draft) => (
        <SigningSheet
          draft={draft}
          defaultName={customerName}
          onSign={(signature, idempotency_key) =>
            signing.mutateAsync({
              path,
              body: { template_id: templateId, signature, idempotency_key },
            })
          }
          onClose={onClose}
        />
      )}
    </QueryView>
  );
}

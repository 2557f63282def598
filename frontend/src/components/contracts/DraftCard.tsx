import { useTranslation } from 'react-i18next';

import type { ContractDraft } from '../../api/generated';
import { AppText, Card } from '../ui';

interface DraftCardProps {
  draft: ContractDraft;
  /** What a visitor has typed so far. Any other draft already holds the name. */
  signerName?: string;
  hasTitle?: boolean;
}

export function DraftCard({ draft, signerName, hasTitle }: DraftCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      {hasTitle && (
        <AppText role="heading" variant="heading">
          {draft.title}
        </AppText>
      )}
      <AppText>
        {draft.text_parts.join(signerName?.trim() || t('contracts.signing.yourName'))}
      </AppText>
    </Card>
  );
}

import { useTranslation } from 'react-i18next';

import type { AuditEntryResponse } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import { listAuditFacts } from '../../../utils/organization/auditDetails';
import { formatDateTime } from '../../../utils/time';
import { RowGroup, Sheet, ValueRow } from '../../ui';

export function AuditEntrySheet({
  entry,
  onClose,
}: {
  entry: AuditEntryResponse;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const branch = useBranch();
  return (
    <Sheet title={t(`audit.actions.${entry.action}`)} onClose={onClose}>
      <RowGroup>
        <ValueRow label={t('audit.actor')} value={entry.actor_name} />
        <ValueRow
          label={t('audit.when')}
          value={formatDateTime(entry.created_at, branch.timezone, 'dayMonthYear')}
        />
      </RowGroup>
      <RowGroup>
        {listAuditFacts(entry.details, branch).map(({ label, text }) => (
          <ValueRow key={label} label={label} value={text} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

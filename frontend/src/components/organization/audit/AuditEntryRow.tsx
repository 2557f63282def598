import { useTranslation } from 'react-i18next';

import type { AuditEntryResponse } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import {
  type AuditCategory,
  categoriesByAction,
} from '../../../utils/organization/auditCategories';
import { listAuditFacts } from '../../../utils/organization/auditDetails';
import { joinDetails } from '../../../utils/text';
import { formatTime } from '../../../utils/time';
import { type IconName, ListRow } from '../../ui';

const SUMMARY_FACT_COUNT = 2;

const categoryIcons: Record<AuditCategory, IconName> = {
  sales: 'receipt-outline',
  team: 'key-outline',
  attendance: 'time-outline',
  pay: 'wallet-outline',
  customers: 'people-outline',
  settings: 'settings-outline',
};

export function AuditEntryRow({ entry, onPress }: { entry: AuditEntryResponse; onPress(): void }) {
  const { t } = useTranslation();
  const branch = useBranch();
  const singleLineTexts = listAuditFacts(entry.details, branch)
    .map(({ label, text, isChange }) => (isChange ? t('audit.fact', { label, text }) : text))
    .filter((text) => !text.includes('\n'));
  const summary = joinDetails(...singleLineTexts.slice(0, SUMMARY_FACT_COUNT));
  const byline = joinDetails(
    formatTime(entry.created_at, branch.timezone),
    t('audit.byActor', { name: entry.actor_name }),
  );

  return (
    <ListRow
      icon={categoryIcons[categoriesByAction[entry.action]]}
      title={t(`audit.actions.${entry.action}`)}
      subtitle={`${byline}\n${summary}`.trim()}
      onPress={onPress}
    />
  );
}

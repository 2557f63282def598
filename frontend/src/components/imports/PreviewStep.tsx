import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportSamples } from './ImportSamples';
import { ImportStepScreen } from './ImportStepScreen';
import { RowErrors } from './RowErrors';
import type { ImportSummary } from '../../api/generated';
import type { ImportDraft } from '../../hooks/imports/useImportDraft';
import { describeAdditions, hasAdditions } from '../../utils/imports/summary';
import { formatDate } from '../../utils/time';
import { Banner, HeroCard, HeroStats } from '../ui';

const NOTICE_COUNTS = [
  'deleted_customer_count',
  'existing_balance_count',
  'expired_balance_count',
  'undated_balance_count',
  'unknown_coach_count',
] as const;
const STAT_COUNTS = ['new_customer_count', 'session_count', 'existing_customer_count'] as const;

interface PreviewStepProps {
  summary: ImportSummary;
  draft: ImportDraft;
  onRestart(): void;
}

export function PreviewStep({ summary, draft, onRestart }: PreviewStepProps) {
  const { t } = useTranslation();
  const [isSkippingErrors, setIsSkippingErrors] = useState(false);
  const hasErrors = summary.invalid_row_count > 0;
  const canCommit = hasAdditions(summary);
  const defaultExpiry = formatDate(summary.default_expiry, 'dayMonthYear');

  const stats = STAT_COUNTS.filter(
    (key) => key !== 'session_count' || draft.fields.includes('session_count'),
  ).map((key) => ({
    label: t(`imports.preview.stats.${key}`),
    value: t('imports.preview.number', { value: summary[key] }),
  }));
  const commitAction = {
    label: t('imports.preview.commit', { additions: describeAdditions(summary) }),
    isDisabled: hasErrors && !isSkippingErrors,
    isLoading: draft.isCommitting,
    onPress: () => draft.commitImport(isSkippingErrors),
  };

  return (
    <ImportStepScreen
      step="preview"
      description={t('imports.preview.description')}
      action={canCommit ? commitAction : { label: t('imports.restart'), onPress: onRestart }}
      onBack={draft.clearPreview}
    >
      <HeroCard label={t('imports.preview.totals')}>
        <HeroStats stats={stats} />
      </HeroCard>
      {!canCommit && !hasErrors && <Banner tone="success" title={t('imports.nothingNew')} />}
      {NOTICE_COUNTS.filter((key) => summary[key] > 0).map((key) => (
        <Banner
          key={key}
          tone="neutral"
          title={t(`imports.preview.notices.${key}`, { count: summary[key], date: defaultExpiry })}
        />
      ))}
      {hasErrors && (
        <RowErrors
          summary={summary}
          canSkip={canCommit}
          isSkipping={isSkippingErrors}
          onSkippingChange={setIsSkippingErrors}
        />
      )}
      <ImportSamples summary={summary} />
    </ImportStepScreen>
  );
}

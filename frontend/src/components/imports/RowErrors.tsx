import { useTranslation } from 'react-i18next';

import type { ImportSummary } from '../../api/generated';
import { AppText, ListRow, RowGroup, Section, SwitchRow } from '../ui';

interface RowErrorsProps {
  summary: ImportSummary;
  canSkip: boolean;
  isSkipping: boolean;
  onSkippingChange(isSkipping: boolean): void;
}

export function RowErrors({ summary, canSkip, isSkipping, onSkippingChange }: RowErrorsProps) {
  const { t } = useTranslation();
  const { invalid_row_count: count, row_errors: errors } = summary;

  return (
    <Section title={t('imports.rowErrors.title', { count })}>
      {canSkip && (
        <RowGroup>
          <SwitchRow
            title={t('imports.rowErrors.skip', { count })}
            subtitle={t('imports.rowErrors.skipHint')}
            isOn={isSkipping}
            onChange={onSkippingChange}
          />
        </RowGroup>
      )}
      <RowGroup>
        {errors.map(({ row_number: row, code, value }) => (
          <ListRow
            key={row}
            title={t('imports.rowErrors.row', { row, value })}
            errorMessage={t(`imports.rowErrors.codes.${code}`)}
          />
        ))}
      </RowGroup>
      {count > errors.length && (
        <AppText variant="small" color="onSurfaceVariant" align="center">
          {t('imports.rowErrors.truncated', { listedCount: errors.length })}
        </AppText>
      )}
    </Section>
  );
}

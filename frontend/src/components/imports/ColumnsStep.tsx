import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateOrderSheet } from './DateOrderSheet';
import { ImportStepScreen } from './ImportStepScreen';
import { ImportField, type ImportFileLayout } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import type { ImportDraft } from '../../hooks/imports/useImportDraft';
import { Banner, ListRow, RowGroup, SelectSheet, StatusPill } from '../ui';

const NAME_FIELDS: ImportField[] = ['name', 'first_name', 'last_name', 'inverted_name'];
const BALANCE_FIELDS: ImportField[] = ['session_count', 'program', 'expires_on'];

interface ColumnsStepProps {
  fileName: string;
  layout: ImportFileLayout;
  draft: ImportDraft;
  onBack(): void;
}

export function ColumnsStep({ fileName, layout, draft, onBack }: ColumnsStepProps) {
  const { t } = useTranslation();
  const { hasModule } = useBranch();
  const [editedIndex, setEditedIndex] = useState<number>();

  const columns = layout.columns
    .map(({ header, letter, samples }, index) => ({
      index,
      title: header || t('imports.columns.untitled', { letter }),
      sample: samples[0],
      field: draft.fields[index] ?? 'ignored',
    }))
    .filter(({ sample }) => sample !== undefined);
  const editedColumn = columns.find(({ index }) => index === editedIndex);
  const hasNameColumn = columns.some(({ field }) => NAME_FIELDS.includes(field));
  const fieldOptions = Object.values(ImportField)
    .filter((field) => hasModule('programs') || !BALANCE_FIELDS.includes(field))
    .map((field) => ({ value: field, label: t(`imports.fields.${field}`) }));

  return (
    <ImportStepScreen
      step="columns"
      description={t('imports.columns.description', { fileName, count: layout.row_count })}
      action={{
        label: t('imports.columns.confirm'),
        isDisabled: !hasNameColumn,
        isLoading: draft.isPreviewing,
        onPress: () => draft.requestPreview(),
      }}
      onBack={onBack}
    >
      {!hasNameColumn && <Banner tone="warning" title={t('errors.import_name_column_required')} />}
      {layout.sheet_name ? (
        <Banner tone="neutral" title={t('imports.columns.sheet', { name: layout.sheet_name })} />
      ) : null}
      <RowGroup>
        {columns.map(({ index, title, sample, field }) => (
          <ListRow
            key={index}
            title={title}
            subtitle={sample}
            trailing={
              <StatusPill
                label={t(`imports.fields.${field}`)}
                tone={field === 'ignored' ? 'neutral' : 'primary'}
              />
            }
            isDisabled={draft.isPreviewing}
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </RowGroup>
      {editedColumn && (
        <SelectSheet
          title={t('imports.columns.question', { column: editedColumn.title })}
          options={fieldOptions}
          value={editedColumn.field}
          onSelect={(field) => draft.setField(editedColumn.index, field)}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
      {draft.ambiguousDate && (
        <DateOrderSheet
          ambiguousDate={draft.ambiguousDate}
          onSelect={draft.requestPreview}
          onClose={draft.dismissDateQuestion}
        />
      )}
    </ImportStepScreen>
  );
}

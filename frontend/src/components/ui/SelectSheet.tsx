import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from './Card';
import { ChoiceRow } from './ChoiceRow';
import { NoResults } from './EmptyState';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const SEARCHABLE_OPTION_COUNT = 20;
/** Further options are reached by searching. */
const MAX_VISIBLE_OPTION_COUNT = 60;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

export interface SelectSheetProps<Value> {
  title: string;
  options: SelectOption<Value>[];
  value: Value | undefined;
  onSelect(value: Value): void;
  onClose(): void;
  /** Shown when there are no options. */
  emptyState?: ReactNode;
}

export function SelectSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
  emptyState,
}: SelectSheetProps<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(search.trim().toLowerCase()),
  );

  function selectOption(option: SelectOption<Value>): void {
    onClose();
    onSelect(option.value);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      searchField={
        options.length >= SEARCHABLE_OPTION_COUNT && (
          <SearchField
            placeholder={t('common.actions.search')}
            value={search}
            onChange={setSearch}
          />
        )
      }
    >
      <RowGroup>
        {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map((option) => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </RowGroup>
      {matches.length === 0 && (search ? <NoResults search={search} /> : emptyState)}
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';

import type { Language } from '../../api/generated';
import { getLanguage } from '../../i18n';
import { LANGUAGE_OPTIONS } from '../../i18n/languages';
import { SelectSheet, type SelectSheetProps } from '../ui';

export function LanguageSheet(
  sheetProps: Pick<SelectSheetProps<Language>, 'onSelect' | 'onClose'>,
) {
  const { t } = useTranslation();
  return (
    <SelectSheet
      {...sheetProps}
      title={t('account.language')}
      options={LANGUAGE_OPTIONS}
      value={getLanguage()}
    />
  );
}

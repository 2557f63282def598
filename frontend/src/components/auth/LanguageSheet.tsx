import { useTranslation } from 'react-i18next';

import { Language } from '../../api/generated';
import { getLanguage } from '../../i18n';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { SelectSheet, type SelectSheetProps } from '../ui';

export function LanguageSheet(
  sheetProps: Pick<SelectSheetProps<Language>, 'onSelect' | 'onClose'>,
) {
  const { t } = useTranslation();
  return (
    <SelectSheet
      {...sheetProps}
      title={t('account.language')}
      options={Object.values(Language).map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={getLanguage()}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSheet } from './LanguageSheet';
import { updateLanguageMutation } from '../../api/generated/@tanstack/react-query.gen';
import { useFeedback } from '../../contexts/FeedbackContext';
import { getLanguage } from '../../i18n';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { ListRow } from '../ui';

/** Shows and changes the language of the signed-in account. */
export function LanguageRow() {
  const { t } = useTranslation();
  const update = useMutation({ ...updateLanguageMutation(), onError: useFeedback().showError });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('account.language')}
        detail={LANGUAGE_NAMES[getLanguage()]}
        isDisabled={update.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LanguageSheet
          onSelect={(language) => update.mutate({ body: { language } })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

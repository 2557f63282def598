import { useEffect, useState } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { i18n } from '../../i18n';
import { applyLanguage, loadLanguage } from '../../i18n/languages';

/** Starts in this phone's language, then follows the account's. Returns false until it has one. */
export function useLanguageSync(): boolean {
  const accountLanguage = useAccount().account?.language;
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void loadLanguage()
      .then((language) => i18n.changeLanguage(language))
      .finally(() => setIsLoaded(true));
  }, []);

  useEffect(() => {
    if (isLoaded && accountLanguage) {
      applyLanguage(accountLanguage);
    }
  }, [accountLanguage, isLoaded]);

  return isLoaded;
}

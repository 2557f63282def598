import { useEffect, useState } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { i18n } from '../../i18n';
import { applyLanguage, loadLanguage } from '../../i18n/languages';

/** Starts the app in this phone's language. Returns false until it has one. */
export function useStoredLanguage(): boolean {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void loadLanguage()
      .then((language) => i18n.changeLanguage(language))
      .finally(() => setIsLoaded(true));
  }, []);

  return isLoaded;
}

/** Switches to the language of the signed-in account. */
export function useAccountLanguage(): void {
  const language = useAccount().account?.language;

  useEffect(() => {
    if (language) {
      applyLanguage(language);
    }
  }, [language]);
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { i18n } from '.';
import { Language } from '../api/generated';

const LANGUAGE_KEY = 'foyer.language';

/** Each in its own language, so that its speakers can find it. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', 'zh-Hant': '繁體中文' };

export const LANGUAGE_OPTIONS = Object.values(Language).map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

/** Returns the first of the phone's preferred languages that Foyer has. */
function getPhoneLanguage(): Language {
  const languageCodes = getLocales().map(({ languageCode }) => languageCode);
  return languageCodes.find((code) => code === 'en' || code === 'zh') === 'zh' ? 'zh-Hant' : 'en';
}

/** Returns the language last used on this phone, or else the phone's own. */
export async function loadLanguage(): Promise<Language> {
  const storedLanguage = await AsyncStorage.getItem(LANGUAGE_KEY);
  return (
    Object.values(Language).find((language) => language === storedLanguage) ?? getPhoneLanguage()
  );
}

/** Switches the app, and keeps the choice for the signed-out screens. */
export function applyLanguage(language: Language): void {
  void i18n.changeLanguage(language);
  void AsyncStorage.setItem(LANGUAGE_KEY, language);
}

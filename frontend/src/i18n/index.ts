import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { zhTW } from 'date-fns/locale/zh-TW';
import { parseISO } from 'date-fns/parseISO';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { zhHant } from './zh-Hant';
import type { Clock } from '../adapters/types';
import type { Language } from '../api/generated';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const DATE_LOCALES: Record<Language, Locale> = { en: enUS, 'zh-Hant': zhTW };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en }, 'zh-Hant': { translation: zhHant } },
  initAsync: false,
  // React renders strings as text, so HTML escaping would show up as entities.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language as Language;
}

export type DateStyle = keyof typeof en.common.dateFormats;

let dateClock: Clock = { getNow: () => new Date() };

/** Sets the clock from which `formatDate` reads the current year. */
export function setDateClock(clock: Clock): void {
  dateClock = clock;
}

export function isInCurrentYear(date: string): boolean {
  return isSameYear(parseISO(date), dateClock.getNow());
}

/**
 * Formats a calendar date (`YYYY-MM-DD`). No time zone is involved.
 * Outside the current year, the style's `_otherYear` pattern applies if it has one.
 */
export function formatDate(date: string, style: DateStyle): string {
  const context = isInCurrentYear(date) ? undefined : 'otherYear';
  return format(parseISO(date), i18n.t(`common.dateFormats.${style}`, { context }), {
    locale: DATE_LOCALES[getLanguage()],
  });
}

// Lets a translation format a date parameter: "{{expires_on, localDate}}".
i18n.services.formatter?.add('localDate', (date: string) => formatDate(date, 'dayLongMonth'));
i18n.services.formatter?.add('localMonth', (month: string) =>
  formatDate(`${month}-01`, 'monthYear'),
);

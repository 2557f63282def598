import { format, parseISO } from 'date-fns';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders strings as text, so HTML escaping would show up as entities.
  interpolation: { escapeValue: false },
});

export type DateStyle = keyof typeof en.common.dateFormats;

/** Formats a calendar date (`YYYY-MM-DD`). No time zone is involved. */
export function formatDate(date: string, style: DateStyle): string {
  return format(parseISO(date), i18n.t(`common.dateFormats.${style}`));
}

// Lets a translation format a date parameter: "{{expires_on, localDate}}".
i18n.services.formatter?.add('localDate', (date: string) => formatDate(date, 'dayLongMonth'));
i18n.services.formatter?.add('localMonth', (month: string) =>
  formatDate(`${month}-01`, 'monthYear'),
);

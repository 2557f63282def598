import { i18n } from '../i18n';

export function formatList(items: string[]): string {
  return items.join(i18n.t('common.listSeparator'));
}

export function joinPhrases(...phrases: string[]): string {
  return phrases.join(i18n.t('common.phraseSeparator'));
}

export function formatLabelValue(label: string, value: string | number): string {
  return i18n.t('common.labelValue', { label, value });
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Replaces the spaces of `text` with no-break spaces. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

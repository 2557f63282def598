import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { formatDate, i18n } from '.';
import { applyLanguage, loadLanguage } from './languages';
import { formatMoney } from '../utils/money';
import { formatList } from '../utils/text';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function setPhoneLanguages(...languageCodes) {
  jest.mocked(getLocales).mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
}

afterEach(async () => {
  await i18n.changeLanguage('en');
  await AsyncStorage.clear();
});

test.each([
  [['ja', 'zh', 'en'], 'zh-Hant'],
  [['en', 'zh'], 'en'],
  [['fr'], 'en'],
])('a phone that prefers %j starts in %s', async (languageCodes, expectedLanguage) => {
  setPhoneLanguages(...languageCodes);

  expect(await loadLanguage()).toBe(expectedLanguage);
});

test('a chosen language overrides the phone’s', async () => {
  setPhoneLanguages('en');

  applyLanguage('zh-Hant');

  expect(await loadLanguage()).toBe('zh-Hant');
});

test('dates follow the language', () => {
  applyLanguage('zh-Hant');

  expect(formatDate('2027-03-02', 'long')).toBe('3月2日 星期二');
});

test('amounts follow the language', () => {
  applyLanguage('zh-Hant');

  expect(formatMoney('1200', 'TWD')).toBe('$1,200');
});

test('lists follow the language', () => {
  applyLanguage('zh-Hant');

  expect(formatList(['店長', '教練'])).toBe('店長、教練');
});

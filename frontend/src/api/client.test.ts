import './client';
import { requestCode } from './generated';
import { stubServer } from '../../test/server';
import { i18n } from '../i18n';

test('a request carries the language of the app', async () => {
  const requests = stubServer(() => ({}));
  await i18n.changeLanguage('zh-Hant');

  await requestCode({ body: { email: 'alex@example.com' } });

  expect(requests[0].headers.get('Accept-Language')).toBe('zh-Hant');
});

import { expect, test } from '../support/screenshots';

test('messaging', async ({ phone, page, api, demo, captureScreen }) => {
  const owner = await demo.signInAs('Owner');
  await phone.openApp(owner, '/settings/messaging');
  await captureScreen('messaging-settings');
  await phone.tapButton('Message log');
  await captureScreen('message-log');
  await phone.tapButton(/Failed.*refused/);
  await captureScreen('message-failed');

  const [message] = (await owner.api.get('/messages?status=failed')).items;
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 360, height: 780 });
  await phone.tapButton(message.customer_name);
  await phone.getText('Gets messages').scrollIntoViewIfNeeded();
  await captureScreen('customer-messaging-dark');
  await phone.tapButton(/^Message$/);
  await phone.fillField('Message', 'You left your towel here. It’s at the desk.');
  await captureScreen('message-compose-dark');

  await phone.tapButton('Send message');
  const listSentMessages = () => api.get(`/dev/customers/${message.customer_id}/messages`);
  await expect.poll(listSentMessages).not.toHaveLength(0);
  await phone.openWebPage((await listSentMessages())[0].envelope.opt_out_url);
  await captureScreen('web-opt-out-dark');
});

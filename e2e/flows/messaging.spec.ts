import { bookAppointment } from '../support/business';
import { addCustomer } from '../support/customers';
import { expect, test } from '../support/fixtures';
import { openLiveApp } from '../support/network';

function connectChannel({ owner }) {
  return owner.api.put('/message-channel', { credential_ref: 'LINE', disabled_kinds: [] });
}

function listSentMessages(api, customerId) {
  return api.get(`/dev/customers/${customerId}/messages`);
}

test('a failed message is reported with its error text, and sent by a retry', async ({
  phone,
  api,
  business,
}) => {
  const customer = await addCustomer(business.owner, 'Hana Sato');
  const resultPath = `/dev/customers/${customer.id}/send-result`;
  await connectChannel(business);
  await api.put(resultPath, { failure_reason: 'rejected', error_text: 'HTTP 422: Not a follower' });
  await openLiveApp(phone, business.owner, `/customers/${customer.id}`);

  await phone.tapButton(/^Message$/);
  await phone.fillField('Message', 'You left your towel here.');
  await phone.tapButton('Send message');
  await phone.tapButton('Message log');
  await expect(phone.getButton(/Hana Sato.*Failed.*Not a follower/)).toBeVisible();

  await api.put(resultPath, {});
  await openLiveApp(phone, business.owner, '/notifications');
  await phone.tapButton('Message failed');
  await phone.tapButton('Send again');

  await expect(phone.getText('Sent')).toBeVisible();
  expect(await listSentMessages(api, customer.id)).toMatchObject([
    { body: 'You left your towel here.' },
  ]);
});

test('an owner connects a channel, switches confirmations off and sends a test', async ({
  phone,
  business,
}) => {
  await addCustomer(business.owner, 'Ivy Lin');
  await openLiveApp(phone, business.owner, '/settings');

  await phone.tapButton(/^Messaging$/);
  await phone.selectOption('LINE');
  await phone.toggleSwitch('Confirmations');
  await phone.tapButton('Send a test message');
  await phone.tapButton('Ivy Lin');
  await expect(phone.getText('Sent')).toBeVisible();
  await bookAppointment(business, '10:00');

  expect((await business.owner.api.get('/messages')).items).toMatchObject([{ kind: 'test' }]);
});

test('a customer opts out through a link, and staff opt them in again', async ({
  phone,
  page,
  api,
  business,
}) => {
  await connectChannel(business);
  const { customer_id: customerId } = await bookAppointment(business, '10:00');
  await expect.poll(() => listSentMessages(api, customerId)).toHaveLength(1);
  const [{ envelope }] = await listSentMessages(api, customerId);

  await phone.openWebPage(envelope.opt_out_url);
  await phone.tapButton('Stop messages');
  await expect(phone.getText('Messages stopped')).toBeVisible();

  await phone.openApp(business.owner, `/customers/${customerId}`);
  await expect(page.getByRole('switch', { name: 'Gets messages' })).not.toBeChecked();
  await phone.toggleSwitch('Gets messages');
  await expect
    .poll(() => business.owner.api.get(`/customers/${customerId}`))
    .toMatchObject({ is_opted_out: false });
});

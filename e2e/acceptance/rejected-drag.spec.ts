import { bookAppointment } from '../support/business';
import { expect, test } from '../support/fixtures';

test('a card dragged onto the break snaps back and the reason is shown', async ({
  phone,
  business,
}) => {
  await bookAppointment(business, '10:00');
  await phone.openApp(business.owner, '/schedule');
  const card = phone.getButton('Hana Sato, Personal training, 10:00');
  const originalBox = await card.boundingBox();

  await phone.dragCard(card, { down: 2 });
  await phone.releaseCard();

  await expect(phone.getText('Can’t move to 12:00')).toBeVisible();
  await expect(phone.getText('That overlaps the 12:00–13:00 break.')).toBeVisible();
  await expect.poll(() => card.boundingBox()).toEqual(originalBox);
});

import { expect } from '@playwright/test';

import { drawSignature } from '../../support/contracts';
import { getFirstItem } from '../records';
import {
  chainSteps,
  expectText,
  fillField,
  setSmallViewport,
  tapButtons,
  tapFirst,
} from '../steps';
import type { Step, StepSequence } from '../types';

function openBookingPage(branchName: string, urlSuffix = ''): Step {
  return async ({ phone, demo }) => {
    const manager = await demo.signInAs('Manager', branchName);
    await phone.openWebPage((await manager.api.get('/booking-settings')).booking_url + urlSuffix);
  };
}

const openOptOutPage: Step = async ({ phone, api, demo }) => {
  const owner = await demo.signInAs('Owner');
  const { customer_id } = await getFirstItem(owner, '/messages?status=failed');
  await phone.openApp(owner, `/customers/${customer_id}`);
  await phone.tapButton(/^Message$/);
  await phone.fillField('Message', 'You left your towel here.');
  await phone.tapButton('Send message');
  const listSentMessages = () => api.get(`/dev/customers/${customer_id}/messages`);
  await expect.poll(listSentMessages).not.toHaveLength(0);
  await phone.openWebPage((await listSentMessages())[0].envelope.opt_out_url);
};

const selectFirstTime = tapFirst('link', /^\d\d:\d\d$/);

function buildBookingSequence(...setupSteps: Step[]): StepSequence {
  return {
    service: chainSteps(
      ...setupSteps,
      openBookingPage('Garden Street'),
      expectText('Choose a service'),
    ),
    time: chainSteps(
      tapFirst('link', 'Cut and blow-dry'),
      tapFirst('link', 'Next week'),
      expectText('Thu21'),
    ),
    'validation-error': chainSteps(
      selectFirstTime,
      fillField('Name', 'Maximiliane Featherstonehaugh-Cholmondeley'),
      fillField('Phone', '0988'),
      tapButtons('Book'),
      expectText(/phone number/),
    ),
    booked: chainSteps(
      fillField('Phone', '0988 654 321'),
      tapButtons('Book'),
      expectText('You’re booked'),
    ),
    cancellation: tapButtons('Cancel booking'),
    cancelled: chainSteps(tapButtons('Yes, cancel it'), expectText('Book again')),
    error: chainSteps(openBookingPage('Garden Street', 'X'), expectText(/isn’t in use/)),
  };
}

/** The pages that the server renders for visitors without the app. */
export const webPages: Record<string, StepSequence> = {
  WebBooking: buildBookingSequence(),
  WebBookingDarkSmall: buildBookingSequence(setSmallViewport, ({ page }) =>
    page.emulateMedia({ colorScheme: 'dark' }),
  ),
  WebClass: {
    time: chainSteps(
      openBookingPage('Riverside'),
      tapFirst('link', 'Mat Pilates'),
      expectText('3 seats left'),
    ),
  },
  WebContract: {
    signed: chainSteps(
      openBookingPage('Riverside'),
      tapFirst('link', 'Boxing'),
      selectFirstTime,
      ({ phone }) => drawSignature(phone),
      ({ phone }) => phone.getButton('Book').scrollIntoViewIfNeeded(),
    ),
  },
  WebOptOut: { loaded: openOptOutPage },
};

import { corruptCustomerList, restartWithCorruptCache } from '../../support/recovery';
import { chainSteps, expectText, openNewBusiness } from '../steps';
import type { StepSequence } from '../types';

/** The fallbacks of the two error boundaries, which are no routes. */
export const recoverySequence: StepSequence = {
  screen: chainSteps(
    ({ phone }) => corruptCustomerList(phone),
    openNewBusiness('/customers'),
    expectText('This screen stopped working'),
  ),
  app: chainSteps(
    ({ phone }) => restartWithCorruptCache(phone),
    expectText('Foyer stopped working'),
  ),
};

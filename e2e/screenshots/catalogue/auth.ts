import { generateEmail } from '../../support/api';
import {
  chainSteps,
  disconnectNetwork,
  expectText,
  fillField,
  openAs,
  selectOption,
  tapButtons,
} from '../steps';
import type { AreaCatalogue, Step, StepContext } from '../types';

const openSignIn: Step = ({ phone }) => phone.openApp();

/** Opens the app, signed in as `email`, before a branch is chosen. */
async function openWithoutBranch({ phone, api }: StepContext, email: string): Promise<void> {
  await phone.openApp({ email, api: await api.signIn(email), employeeId: '', branchId: '' });
}

const openNewAccount: Step = (context) => openWithoutBranch(context, generateEmail());

export const authScreens = {
  SignIn: {
    open: openSignIn,
    expectedText: 'Email me a code',
    isUnbranded: true,
    needsReopen: true,
    submitInvalid: chainSteps(fillField('Email', 'mia@'), tapButtons('Email me a code')),
    extras: [
      {
        offline: chainSteps(
          fillField('Email', 'mia@example.com'),
          disconnectNetwork,
          tapButtons('Email me a code'),
          expectText(/^No connection/),
        ),
      },
    ],
  },
  VerifyCode: {
    // Names no label, so that it also works in Chinese.
    open: chainSteps(openSignIn, async ({ page }) => {
      await page.getByRole('textbox').fill(generateEmail());
      await page.keyboard.press('Enter');
    }),
    expectedText: 'Check your email',
    isUnbranded: true,
    needsReopen: true,
    submitInvalid: fillField('6-digit code', '000000'),
    extras: [{ typing: fillField('6-digit code', '481') }],
  },
  ChooseBranch: {
    open: async (context) =>
      openWithoutBranch(context, (await context.demo.signInAs('Manager')).email),
    expectedText: 'Riverside',
    isUnbranded: true,
    empty: { open: openNewAccount, expectedText: 'Welcome to Foyer' },
    extras: [{ offline: chainSteps(disconnectNetwork, expectText(/^No connection/)) }],
  },
  SwitchBranch: {
    open: openAs('Manager', '/switch-branch'),
    expectedText: 'Old Town',
    extras: [{ offline: chainSteps(disconnectNetwork, expectText(/^No connection/)) }],
  },
  BusinessSetup: {
    open: chainSteps(openNewAccount, tapButtons('Set up your business')),
    expectedText: 'Brand name',
    requestPath: '/regional-options',
    isForm: true,
    isUnbranded: true,
    submitInvalid: tapButtons('Continue'),
    extras: [{ filled: chainSteps(fillField('Brand name', 'Lumi Beauty'), selectOption('Berry')) }],
  },
  Account: {
    open: openAs('Front desk', '/account'),
    expectedText: /This phone/,
    requestPath: '/account/sessions',
    submitInvalid: chainSteps(
      tapButtons(/^Name/),
      ({ page }) => page.getByRole('textbox').clear(),
      tapButtons(/^Save/),
    ),
    extras: [{ language: tapButtons('Language') }, { deletion: tapButtons('Delete my account') }],
  },
} satisfies AreaCatalogue;

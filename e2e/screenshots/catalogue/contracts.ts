import { addPhoto, drawSignature, signOpenContract } from '../../support/contracts';
import {
  chainSteps,
  expectText,
  fillField,
  openAs,
  openNewBusiness,
  savePdf,
  tapButtons,
} from '../steps';
import type { AreaCatalogue } from '../types';

const openTemplates = openAs('Owner', '/settings/contracts');
const openIdCard = openAs('Manager', ({ employeeId }) => `/id-cards/${employeeId}`);

export const contractScreens = {
  Templates: {
    open: openTemplates,
    expectedText: 'Membership agreement',
    requestPath: '/contract-templates',
    needsPermission: true,
    empty: { open: openNewBusiness('/settings/contracts'), expectedText: /^(Add|New) / },
  },
  TemplateEditor: {
    open: chainSteps(openTemplates, tapButtons('Membership agreement')),
    expectedText: 'Title',
    needsPermission: true,
    submitInvalid: chainSteps(fillField('Title', ''), tapButtons(/^Save/)),
  },
  Contract: {
    open: chainSteps(openIdCard, tapButtons('Employment agreement')),
    expectedText: 'Signed during onboarding',
    requestPath: '/contracts/*',
    extras: [{ shared: savePdf('Share PDF', 'contract') }],
  },
  IdCard: {
    open: openIdCard,
    expectedText: /^Employee no/,
    requestPath: '/employees/*/id-card',
    extras: [
      {
        photo: chainSteps(
          ({ phone }) => addPhoto(phone),
          tapButtons('Dismiss'),
          ({ phone }) => phone.getButton('Change photo').locator('img').waitFor(),
          savePdf('Print card', 'id-card'),
        ),
      },
    ],
  },
  Onboarding: {
    open: openAs('New hire', '/'),
    expectedText: 'Code of conduct',
    requestPath: '/onboarding-documents',
    extras: [
      {
        signing: chainSteps(tapButtons('Read and sign'), ({ phone }) => drawSignature(phone)),
        completed: chainSteps(
          tapButtons('Agree and sign', 'Code of conduct'),
          ({ phone }) => signOpenContract(phone),
          expectText('Get my ID card'),
        ),
      },
    ],
  },
} satisfies AreaCatalogue;

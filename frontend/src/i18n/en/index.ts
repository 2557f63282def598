import appointments from './appointments.json';
import auth from './auth.json';
import catalog from './catalog.json';
import common from './common.json';
import customers from './customers.json';
import home from './home.json';
import organization from './organization.json';

export const en = {
  appointments,
  auth,
  catalog,
  common,
  customers,
  home,
  organization,
  // One entry for each of the server's error codes.
  errors: {
    ...appointments.errors,
    ...auth.errors,
    ...catalog.errors,
    ...common.errors,
    ...customers.errors,
    ...organization.errors,
  },
};

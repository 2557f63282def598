import appointments from './appointments.json';
import auth from './auth.json';
import availability from './availability.json';
import catalog from './catalog.json';
import checkIn from './checkIn.json';
import common from './common.json';
import customers from './customers.json';
import documents from './documents.json';
import home from './home.json';
import notifications from './notifications.json';
import organization from './organization.json';
import sales from './sales.json';
import schedule from './schedule.json';
import visitors from './visitors.json';

export const en = {
  appointments,
  auth,
  availability,
  catalog,
  checkIn,
  common,
  customers,
  documents,
  home,
  notifications,
  organization,
  sales,
  schedule,
  visitors,
  // One entry for each of the server's error codes.
  errors: {
    ...appointments.errors,
    ...auth.errors,
    ...availability.errors,
    ...catalog.errors,
    ...checkIn.errors,
    ...common.errors,
    ...customers.errors,
    ...organization.errors,
    ...sales.errors,
    ...schedule.errors,
    ...visitors.errors,
  },
};

import account from './account.json';
import appointments from './appointments.json';
import attendance from './attendance.json';
import audit from './audit.json';
import auth from './auth.json';
import availability from './availability.json';
import balanceAdjustment from './balanceAdjustment.json';
import business from './business.json';
import cashReconciliation from './cashReconciliation.json';
import catalog from './catalog.json';
import checkIn from './checkIn.json';
import classes from './classes.json';
import common from './common.json';
import contracts from './contracts.json';
import customerMerge from './customerMerge.json';
import customers from './customers.json';
import documents from './documents.json';
import employment from './employment.json';
import exportText from './exports.json';
import home from './home.json';
import identity from './identity.json';
import imports from './imports.json';
import messaging from './messaging.json';
import notifications from './notifications.json';
import organization from './organization.json';
import payroll from './payroll.json';
import prepaid from './prepaid.json';
import reassignment from './reassignment.json';
import reports from './reports.json';
import roles from './roles.json';
import sales from './sales.json';
import schedule from './schedule.json';
import visitors from './visitors.json';

export const zhHant = {
  account,
  appointments,
  attendance,
  audit,
  auth,
  availability,
  balanceAdjustment,
  business,
  cashReconciliation,
  catalog,
  checkIn,
  classes,
  common,
  contracts,
  customerMerge,
  customers,
  documents,
  employment,
  exports: exportText,
  home,
  identity,
  imports,
  messaging,
  notifications,
  organization,
  payroll,
  prepaid,
  reassignment,
  reports,
  roles,
  sales,
  schedule,
  visitors,
  errors: {
    ...appointments.errors,
    ...attendance.errors,
    ...auth.errors,
    ...availability.errors,
    ...balanceAdjustment.errors,
    ...cashReconciliation.errors,
    ...customerMerge.errors,
    ...catalog.errors,
    ...checkIn.errors,
    ...classes.errors,
    ...common.errors,
    ...contracts.errors,
    ...customers.errors,
    ...employment.errors,
    ...exportText.errors,
    ...imports.errors,
    ...messaging.errors,
    ...organization.errors,
    ...payroll.errors,
    ...reports.errors,
    ...roles.errors,
    ...sales.errors,
    ...schedule.errors,
    ...visitors.errors,
  },
};

import type { ScreenEntry, ScreenName } from '../types';
import { appointmentScreens } from './appointments';
import { attendanceScreens } from './attendance';
import { authScreens } from './auth';
import { contractScreens } from './contracts';
import { customerScreens } from './customers';
import { messagingScreens } from './messaging';
import { prepaidScreens } from './prepaid';
import { reportScreens } from './reports';
import { salesScreens } from './sales';
import { settingsScreens } from './settings';
import { teamScreens } from './team';
import { visitorScreens } from './visitors';

/** A registered screen without an entry is a type error, which fails `npm run screenshots`. */
export const screens: Record<ScreenName, ScreenEntry> = {
  ...appointmentScreens,
  ...attendanceScreens,
  ...authScreens,
  ...contractScreens,
  ...customerScreens,
  ...messagingScreens,
  ...prepaidScreens,
  ...reportScreens,
  ...salesScreens,
  ...settingsScreens,
  ...teamScreens,
  ...visitorScreens,
};

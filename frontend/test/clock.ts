import { setDateClock } from '../src/i18n';

/** Stands still at 08:00 on 2027-03-02 in Taipei. */
export const clock = { getNow: () => new Date('2027-03-02T08:00:00+08:00') };

setDateClock(clock);

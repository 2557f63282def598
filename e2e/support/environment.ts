export const APP_PORT = Number(process.env.E2E_PORT ?? 8181);
export const SERVER_PORT = APP_PORT + 1;
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;

/** A small file of the app's origin. A page that shows it has access to the app's storage. */
export const STORAGE_PAGE_PATH = '/metadata.json';

/** A Tuesday. */
export const TODAY = '2027-03-02';

/** Returns the instant of a local time, such as "10:00", at the Taipei branches of the tests. */
export function getInstant(time: string, date = TODAY): string {
  return new Date(`${date}T${time}+08:00`).toISOString();
}

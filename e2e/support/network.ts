import { SERVER_URL } from './environment';
import type { Phone } from './phone';

/** Cuts or restores the app's connection. Unlike Playwright's offline mode, it allows a restart. */
export async function setAirplaneMode({ page }: Phone, isEnabled: boolean): Promise<void> {
  if (isEnabled) {
    await page.route(`${SERVER_URL}/**`, (route) => route.abort('internetdisconnected'));
  } else {
    await page.unroute(`${SERVER_URL}/**`);
  }
  await page.evaluate((isOffline) => {
    localStorage.setItem('dev.airplaneMode', String(isOffline));
    window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
  }, isEnabled);
}

/** Returns the data that would survive a restart. The app writes it at most once a second. */
export function readStoredCache({ page }: Phone): Promise<string> {
  return page.evaluate(() => localStorage.getItem('foyer.cache') ?? '');
}

/** Like `phone.openApp`, and also waits until the app receives live events. */
export async function openLiveApp(
  phone: Phone,
  ...args: Parameters<Phone['openApp']>
): Promise<void> {
  const firstMessage = new Promise((resolve) => {
    phone.page.once('websocket', (socket) => socket.once('framereceived', resolve));
  });
  await phone.openApp(...args);
  await firstMessage;
}

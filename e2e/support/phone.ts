import { expect, type Download, type Locator, type Page } from '@playwright/test';

import { generateClientAddress, type TestClock } from './api';
import type { Actor } from './business';
import { SERVER_URL, STORAGE_PAGE_PATH } from './environment';

/** The app in one browser page. */
export class Phone {
  private readonly clientAddress = generateClientAddress();

  constructor(
    readonly page: Page,
    private readonly clock: TestClock,
  ) {}

  /** Opens the app at `path`, signed in as `actor` at their branch, or signed out without one. */
  async openApp(actor?: Actor, path = '/'): Promise<void> {
    await this.page.goto(STORAGE_PAGE_PATH);
    const entries = actor ? { 'dev.token': actor.api.token, 'foyer.branchId': actor.branchId } : {};
    await this.page.evaluate((newEntries) => {
      localStorage.clear();
      Object.assign(localStorage, newEntries);
    }, entries);
    await this.setTime(this.clock.now);
    await this.page.goto(path);
  }

  /** Opens one of the server's own pages, as a visitor without the app does. */
  async openWebPage(url: string): Promise<void> {
    await this.applyRequestHeaders();
    await this.page.goto(url);
  }

  async setTime(instant: string): Promise<void> {
    this.clock.now = instant;
    await this.applyRequestHeaders();
    await this.page.context().addCookies([{ name: 'dev_time', value: instant, url: SERVER_URL }]);
    await this.page.evaluate((time) => localStorage.setItem('dev.time', time), instant);
  }

  /** The last match is the one in the topmost sheet or dialog. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name }).last();
  }

  /** Screens lower in the stack stay mounted, so only visible text counts. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async tapTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).last().click();
  }

  async selectOption(name: string | RegExp): Promise<void> {
    await this.page.getByRole('radio', { name }).last().click();
  }

  async toggleSwitch(name: string): Promise<void> {
    await this.page.getByRole('switch', { name, exact: true }).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
  }

  async fillSearch(text: string): Promise<void> {
    await this.page.getByRole('searchbox').last().fill(text);
  }

  /** Picks a time, such as "13:30", in the open time picker. */
  async pickTime(time: string): Promise<void> {
    const [hour, minute] = time.split(':');
    await this.selectOption(`Hour ${hour}`);
    await this.selectOption(`Minute ${minute}`);
    await this.tapButton(`Use ${time}`);
  }

  /** Holds a card until it lifts, and moves it by multiples of its own size without releasing it. */
  async dragCard(card: Locator, { right = 0, down = 0 }): Promise<void> {
    await card.hover();
    const { x, y, width, height } = (await card.boundingBox())!;
    await this.page.mouse.down();
    await expect(this.page.getByRole('tooltip')).toBeVisible();
    await this.page.mouse.move(x + width * (right + 0.5), y + height * (down + 0.5), { steps: 8 });
  }

  async releaseCard(): Promise<void> {
    await this.page.mouse.up();
  }

  /** Shows the open scanner a QR code that holds `text`. */
  async scanCode(text: string): Promise<void> {
    await this.fillField('Simulated camera', text);
    await this.page.keyboard.press('Enter');
  }

  /** Call before the scanner opens. A "blocked" camera cannot be asked for again. */
  async refuseCamera(permission: 'denied' | 'blocked'): Promise<void> {
    await this.page.evaluate(
      (value) => localStorage.setItem('dev.cameraPermission', value),
      permission,
    );
  }

  /** Taps a button that prints or shares, and returns the tab that shows the document or text. */
  async openOutput(buttonName: string | RegExp): Promise<Page> {
    const [output] = await Promise.all([
      this.page.waitForEvent('popup'),
      this.tapButton(buttonName),
    ]);
    return output;
  }

  /** Taps a button that shares a file. */
  async downloadFile(buttonName: string | RegExp): Promise<Download> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tapButton(buttonName),
    ]);
    return download;
  }

  private async applyRequestHeaders(): Promise<void> {
    await this.page.setExtraHTTPHeaders({
      'X-Dev-Time': this.clock.now,
      'X-Forwarded-For': this.clientAddress,
    });
  }
}

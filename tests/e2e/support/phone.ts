import path from 'node:path';
import { expect, type Locator, type Page, type Request, type Route } from '@playwright/test';
import type { i18n as I18n } from 'i18next';
import { SETTINGS_STORAGE_KEY, type PhoneSettings } from '../../../dev/preview/phone-settings';
import { createSignatureSvg } from '../../../dev/sample-pictures';
import type { TestLogin } from '../../../dev/seed/test-logins';
import { checkScreenIsStable, listControlViolations, sampleSvgPaths } from './page-scripts';
import { SCREENSHOT_DIRECTORY } from './run-paths';

/** The app in a phone-sized page of the preview. */
export class Phone {
  private readonly pendingTileRequests = new Set<Request>();

  constructor(
    readonly page: Page,
    private readonly i18n: I18n,
  ) {
    page.on('request', request => {
      if (request.url().includes('/tiles/')) this.pendingTileRequests.add(request);
    });
    page.on('requestfinished', request => this.pendingTileRequests.delete(request));
    page.on('requestfailed', request => this.pendingTileRequests.delete(request));
  }

  /** Ignores covered screens and inactive tabs, which stay in the document. */
  getByText(text: string | RegExp): Locator {
    const exposedElements = this.page.locator(':visible:not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(exposedElements);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string | RegExp): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async fillField(label: string | RegExp, text: string): Promise<void> {
    await this.getField(label).fill(text);
  }

  /** `name` may be part of the tab's name, which can include a count. */
  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async submitCredentials({ username, password }: TestLogin): Promise<void> {
    await this.fillField(this.i18n.t('auth.username'), username);
    await this.fillField(this.i18n.t('auth.password'), password);
    await this.pressButton(this.i18n.t('auth.signIn'));
  }

  async signIn(login: TestLogin): Promise<void> {
    await this.submitCredentials(login);
    await expect(this.page.getByRole('tab', { name: this.i18n.t('profile.title') })).toBeVisible();
  }

  /** Changes the settings as the controls beside the phone frame do. */
  async updateSettings(changes: Partial<PhoneSettings>): Promise<void> {
    await this.page.evaluate(
      ({ key, changedSettings }) => {
        const storedSettings = JSON.parse(sessionStorage.getItem(key) ?? '{}');
        sessionStorage.setItem(key, JSON.stringify({ ...storedSettings, ...changedSettings }));
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: SETTINGS_STORAGE_KEY, changedSettings: changes },
    );
  }

  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  async drawSignature(): Promise<void> {
    const canvas = this.page.getByTestId('signature-canvas');
    await canvas.hover();
    for (const stroke of await canvas.evaluate(sampleSvgPaths, createSignatureSvg(0))) {
      for (const [index, { x, y }] of stroke.entries()) {
        await this.page.mouse.move(x, y);
        if (index === 0) await this.page.mouse.down();
      }
      await this.page.mouse.up();
    }
  }

  /** `value` is YYYY-MM-DD or YYYY-MM-DDTHH:mm in Vietnam time, as the open picker requires. */
  async pickDateTime(value: string): Promise<void> {
    await this.page.getByTestId('date-time-input').fill(value);
    await this.page.getByTestId('system-dialog-confirm').click();
  }

  /** Delays the API requests that match `pathGlob` until the returned function is called. */
  async holdResponses(pathGlob: string): Promise<() => Promise<void>> {
    const heldRoutes: Route[] = [];
    let isHolding = true;
    await this.page.route(`**/api${pathGlob}`, async route => {
      if (isHolding) heldRoutes.push(route);
      else await route.fallback();
    });
    return async () => {
      isHolding = false;
      await Promise.all(heldRoutes.map(route => route.fallback()));
    };
  }

  /** Answers the API requests that match `pathGlob` with 500 until the returned function is called. */
  async failResponses(pathGlob: string): Promise<() => Promise<void>> {
    const urlGlob = `**/api${pathGlob}`;
    const json = { code: 'internal_error', message: 'injected by failResponses' };
    await this.page.route(urlGlob, route => route.fulfill({ status: 500, json }));
    return () => this.page.unroute(urlGlob);
  }

  /** Writes build/screenshots/<language>/<name>.png, then checks the controls' names and sizes. */
  async captureScreenshot(name: string): Promise<void> {
    const checkIsReady = async (): Promise<boolean> =>
      (await this.page.evaluate(checkScreenIsStable)) && this.pendingTileRequests.size === 0;
    await expect.poll(checkIsReady, `screen "${name}" is loaded and stable`).toBe(true);

    await this.page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, this.i18n.language, `${name}.png`),
      animations: 'disabled',
    });
    const violations = await this.page.evaluate(listControlViolations);
    expect.soft(violations, `controls of screen "${name}"`).toEqual([]);
  }
}

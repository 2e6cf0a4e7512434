import { createReadStream } from 'node:fs';
import { test as baseTest, expect } from '@playwright/test';
import { createInstance, type i18n as I18n, type TFunction } from 'i18next';
import { buildPreviewServer, PREVIEW_HOST } from '../../../dev/preview/preview-server';
import { resources } from '../../../src/shared/i18n/resources';
import { startApiProcess, type ApiProcess } from '../../support/api-process';
import { findChromiumPath } from './chromium-path';
import { collectConsoleProblems } from './console-problems';
import { Phone } from './phone';
import { BUNDLE_PATH } from './run-paths';

interface Fixtures {
  /** The real API on this test's own copy of the seed. */
  api: ApiProcess;
  i18n: I18n;
  /** Translates into the language of the project. */
  t: TFunction;
  openPhone: () => Promise<Phone>;
  /** A phone that shows the sign-in screen. */
  phone: Phone;
}

export { expect };

export const test = baseTest.extend<Fixtures, { apiProcess: ApiProcess }>({
  launchOptions: { executablePath: findChromiumPath() },

  apiProcess: [
    async ({}, use) => {
      const apiProcess = await startApiProcess({ isSeeded: true });
      await use(apiProcess);
      await apiProcess.stop();
    },
    { scope: 'worker' },
  ],

  api: async ({ apiProcess }, use) => {
    await apiProcess.resetData();
    await use(apiProcess);
  },

  baseURL: async ({ api }, use) => {
    const preview = buildPreviewServer(api.baseUrl, (_request, response) => {
      response.setHeader('Content-Type', 'text/javascript; charset=utf-8');
      createReadStream(BUNDLE_PATH).pipe(response);
    });
    await use(await preview.listen({ host: PREVIEW_HOST, port: 0 }));
    await preview.close();
  },

  context: async ({ context }, use) => {
    const consoleProblems = collectConsoleProblems(context);
    await use(context);
    expect(consoleProblems, 'console errors and warnings').toEqual([]);
  },

  i18n: async ({ locale }, use) => {
    const i18n = createInstance();
    await i18n.init({ resources, lng: locale, interpolation: { escapeValue: false } });
    await use(i18n);
  },

  t: ({ i18n }, use) => use(i18n.t),

  openPhone: ({ context, i18n }, use) =>
    use(async () => {
      const phone = new Phone(await context.newPage(), i18n);
      await phone.page.goto('/');
      return phone;
    }),

  phone: async ({ openPhone }, use) => use(await openPhone()),
});

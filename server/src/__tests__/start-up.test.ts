import { describe, expect, it } from 'vitest';
import { openDatabase } from '../database/open-database';
import { completeStopWithEvidence, createStartedOrder, downloadMedia, TEST_JPEG } from './support';
import {
  createProductionSettings,
  createProductionUsers,
  findClosedPort,
  startProductionServer,
  startProgram,
} from './support/processes';

describe('settings', () => {
  it('refuses to start and names every missing setting', async () => {
    const names = ['DATABASE_URL', 'JWT_SECRET', 'MEDIA_DIRECTORY', 'SMTP_URL', 'MAIL_FROM'];
    const settings = Object.fromEntries(names.map(name => [name, '']));

    const { exitCode, stderr } = await startProgram('main.ts', settings).waitForExit();

    expect(exitCode).toBe(1);
    expect(stderr).toContain(names.map(name => `${name}: is required`).join('\n'));
  });

  it.each([
    ['JWT_SECRET', 's'.repeat(31), 'must have at least 32 characters'],
    ['SMTP_URL', 'mail.example.com', 'must be an smtp:// or smtps:// URL'],
    ['MEDIA_DIRECTORY', 'package.json', 'must be a writable directory'],
  ])('refuses to start with %s=%s', async (name, value, message) => {
    const settings = { ...(await createProductionSettings()), [name]: value };

    const result = await startProgram('main.ts', settings).waitForExit();

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(`${name}: ${message}`),
    });
  });

  it('reports an unreachable database without its password', async () => {
    const address = `127.0.0.1:${await findClosedPort()}`;

    await expect(
      openDatabase(`postgres://kilopost:secret@${address}/kilopost`),
    ).rejects.toMatchObject({
      message: `DATABASE_URL: cannot open the database. Error: connect ECONNREFUSED ${address}`,
    });
  });
});

describe('several instances', () => {
  it('migrate an empty database at the same moment', async () => {
    const { DATABASE_URL } = await createProductionSettings();

    const results = await Promise.allSettled(
      Array.from({ length: 4 }, async () => (await openDatabase(DATABASE_URL)).destroy()),
    );

    expect(results).toMatchObject(Array(4).fill({ status: 'fulfilled' }));
  });

  it('start together and share sessions, orders and media', async () => {
    const settings = await createProductionSettings();
    const [first, second] = await Promise.all([settings, settings].map(startProductionServer));
    const { driver, pickup, delivery } = await createStartedOrder(
      await createProductionUsers(settings, first),
    );
    const driverOnSecond = { ...driver, baseUrl: second.baseUrl };

    await completeStopWithEvidence(driver, pickup);
    const order = await completeStopWithEvidence(driverOnSecond, delivery);

    const [pickupPhoto] = order.legs[0].stops[0].photos;
    expect(order.status).toBe('completed');
    expect(await downloadMedia(driverOnSecond, `/media/${pickupPhoto.id}`)).toEqual(TEST_JPEG);
  });
});

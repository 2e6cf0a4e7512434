import { randomUUID } from 'node:crypto';
import { listMediaIds } from '@kilopost/domain';
import { describe, expect, it } from 'vitest';
import { executeMaintenanceStatement } from '../../../dev/database';
import {
  createCheckIn,
  createStartedOrder,
  downloadMedia,
  fetchOrder,
  listMediaFiles,
  sendRequest,
  TEST_JPEG,
  uploadPhoto,
} from './support';
import { holdLock } from './support/database-locks';
import {
  createProductionSettings,
  createProductionUsers,
  startProductionServer,
  waitUntil,
} from './support/processes';

/** Stops an upload after its file is written and before its transaction commits. */
const BLOCK_PHOTO_INSERT = 'lock table photos in share mode';

async function startServerWithOrder() {
  const settings = await createProductionSettings();
  const server = await startProductionServer(settings);
  const testOrder = await createStartedOrder(await createProductionUsers(settings, server));
  return { settings, server, ...testOrder };
}

function buildPhotoFields(stopId: string) {
  const time = new Date().toISOString();
  return { stopId, id: randomUUID(), actionId: randomUUID(), deviceTime: time, takenAt: time };
}

it('finishes an open request on SIGTERM and exits with code 0', async () => {
  const { settings, server, driver, pickup } = await startServerWithOrder();
  const lock = await holdLock(settings.DATABASE_URL, BLOCK_PHOTO_INSERT);
  const upload = uploadPhoto(driver, TEST_JPEG, { stopId: pickup.id });
  await lock.waitForBlockedRequests(1);

  server.child.kill('SIGTERM');
  await waitUntil(() => server.output.stdout.includes('"signal":"SIGTERM"'));
  await lock.releaseLock();

  expect(listMediaIds((await upload).order)).toHaveLength(1);
  expect(await server.waitForExit()).toMatchObject({ exitCode: 0 });
});

describe('SIGKILL', () => {
  it('loses no acknowledged upload while others are in flight', async () => {
    const { settings, server, driver, pickup } = await startServerWithOrder();
    const uploads = Array.from({ length: 30 }, () =>
      uploadPhoto(driver, TEST_JPEG, { stopId: pickup.id }),
    );
    const resultsPromise = Promise.allSettled(uploads);
    await Promise.all(uploads.slice(0, 3));

    server.child.kill('SIGKILL');

    const acknowledged = (await resultsPromise).filter(result => result.status === 'fulfilled');
    const { baseUrl } = await startProductionServer(settings);
    const files = await Promise.all(
      acknowledged.map(({ value }) => downloadMedia({ ...driver, baseUrl }, value.remoteUrl)),
    );
    expect(files).toEqual(acknowledged.map(() => TEST_JPEG));
  });

  it('between the file write and the commit leaves one photo after the retry', async () => {
    const { settings, server, driver, pickup } = await startServerWithOrder();
    const fields = buildPhotoFields(pickup.id);
    const lock = await holdLock(settings.DATABASE_URL, BLOCK_PHOTO_INSERT);
    const interruptedUpload = uploadPhoto(driver, TEST_JPEG, fields);
    await lock.waitForBlockedRequests(1);
    server.child.kill('SIGKILL');
    await expect(interruptedUpload).rejects.toThrow('fetch failed');
    await lock.releaseLock();

    const { baseUrl } = await startProductionServer(settings);
    const { order } = await uploadPhoto({ ...driver, baseUrl }, TEST_JPEG, fields);

    expect(listMediaIds(order)).toEqual([fields.id]);
    expect(await listMediaFiles(settings.MEDIA_DIRECTORY)).toEqual([
      expect.stringMatching(/^original-/),
      expect.stringMatching(/^thumbnail-/),
    ]);
  });
});

it('answers 503 while the database refuses connections, and then recovers', async () => {
  const { settings, server, driver, order, pickup } = await startServerWithOrder();
  const name = new URL(settings.DATABASE_URL).pathname.slice(1);
  const unavailable = { status: 503, code: 'service_unavailable' };

  await executeMaintenanceStatement(`alter database ${name} allow_connections false`);
  await executeMaintenanceStatement(
    'select pg_terminate_backend(pid, 30000) from pg_stat_activity where datname = $1 and usename = user',
    [name],
  );
  await expect(sendRequest(server, 'GET', '/health')).rejects.toMatchObject(unavailable);
  await expect(createCheckIn(driver, pickup)).rejects.toMatchObject(unavailable);

  await executeMaintenanceStatement(`alter database ${name} allow_connections true`);
  expect(await fetchOrder(driver, order.id)).toEqual(order);
});

import { listPhotos } from '@kilopost/domain';
import { buildAction } from '../../../tests/builders/action.builders';
import { buildOrderInProgress, buildStop, DRIVER_ID } from '../../../tests/builders/order.builders';
import {
  advanceTime,
  delayNextResponse,
  installFakeClock,
  killApp,
  launchApp,
  restartApp,
  startOfflinePhone,
  startPhone,
} from '../../../tests/support/sync-phone';
import { getMediaFilePath } from '../../core/media-files';
import { OUTBOX_FORMAT_VERSION, OUTBOX_MIGRATIONS } from '../../store/outbox-migrations';

installFakeClock();

const OUTBOX_KEY = `persist:${DRIVER_ID}:outbox`;
const stop = buildStop();
const order = buildOrderInProgress([stop]);
const expense = buildAction('createExpense', { orderId: order.id });
const photo = buildAction('addPhoto', { stopId: stop.id });

async function killAppWithQueuedExpense() {
  const phone = await startOfflinePhone([order]);
  await phone.sync.saveActions(order.id, [expense]);
  return { server: phone.server, device: await killApp(phone) };
}

function serializeEmptyOutbox(version: number) {
  return JSON.stringify({ items: '[]', _persist: JSON.stringify({ version, rehydrated: true }) });
}

describe('a killed app', () => {
  it('sends at the next start what it had just reported as saved', async () => {
    const { server, device } = await killAppWithQueuedExpense();

    await launchApp(server, device);

    expect(server.getOrder(order.id).expenses).toHaveLength(1);
  });

  it('applies once the item whose request was in flight', async () => {
    const phone = await startPhone([order]);
    delayNextResponse(phone.server, 5_000);
    await phone.saveActions(order.id, expense);

    const restartedPhone = await restartApp(phone);

    expect(phone.server.getOrder(order.id).expenses).toHaveLength(1);
    expect(restartedPhone.getItems()).toEqual([]);
  });

  it('shows an acknowledged action when it restarts offline', async () => {
    const phone = await startPhone([order]);
    await phone.saveActions(order.id, expense);

    const restartedPhone = await restartApp(phone, { isOffline: true });

    expect(restartedPhone.getOrder(order.id)).toEqual(phone.server.getOrder(order.id));
  });
});

describe('reading at start', () => {
  afterEach(() => Reflect.deleteProperty(OUTBOX_MIGRATIONS, OUTBOX_FORMAT_VERSION));

  it('waits for an outbox read that takes 6 s', async () => {
    const { server, device } = await killAppWithQueuedExpense();
    jest
      .spyOn(device.services.keyValueStorage, 'getItem')
      .mockImplementation(
        key =>
          new Promise(resolve =>
            setTimeout(() => resolve(device.storage.values.get(key) ?? null), 6_000),
          ),
      );

    void launchApp(server, device);
    await advanceTime(12_000);

    expect(server.getOrder(order.id).expenses).toHaveLength(1);
  });

  it('sends the outbox on the attempt after a failed read', async () => {
    const { server, device } = await killAppWithQueuedExpense();
    device.storage.setReadsFailing(true);
    await expect(launchApp(server, device)).rejects.toMatchObject({ code: 'storage_read_failed' });

    device.storage.setReadsFailing(false);
    await launchApp(server, device);

    expect(server.getOrder(order.id).expenses).toHaveLength(1);
  });

  it.each([
    ['corrupt JSON', '{"items":"[{\\"id\\":'],
    [
      'an item of an unknown shape',
      serializeEmptyOutbox(OUTBOX_FORMAT_VERSION).replace('[]', '[{}]'),
    ],
    ['the format of a newer release', serializeEmptyOutbox(OUTBOX_FORMAT_VERSION + 1)],
    ['a format whose migration throws', serializeEmptyOutbox(OUTBOX_FORMAT_VERSION - 1)],
  ])('keeps the stored outbox and the files when it holds %s', async (_content, storedOutbox) => {
    OUTBOX_MIGRATIONS[OUTBOX_FORMAT_VERSION] = () => {
      throw new Error('migration failed');
    };
    const { server, device } = await killAppWithQueuedExpense();
    device.storage.values.set(OUTBOX_KEY, storedOutbox);
    device.storage.files.set(getMediaFilePath(DRIVER_ID, photo.id, 'jpeg'), 'content');

    await expect(launchApp(server, device)).rejects.toMatchObject({ code: 'storage_read_failed' });
    await advanceTime(60_000);

    expect(device.storage.values.get(OUTBOX_KEY)).toBe(storedOutbox);
    expect(device.storage.files.size).toBe(1);
  });

  it.each(['order-index', `order:${order.id}`])(
    'fetches the orders again when a cache key is corrupt (%#)',
    async keySuffix => {
      const { server, device } = await killAppWithQueuedExpense();
      device.storage.values.set(`persist:${DRIVER_ID}:${keySuffix}`, '{');

      const phone = await launchApp(server, device);

      expect(phone.getOrder(order.id)?.expenses).toHaveLength(1);
    },
  );
});

describe('a full disk', () => {
  it('rejects the save, and neither shows nor sends the action', async () => {
    const phone = await startPhone([order]);
    phone.device.storage.setWritesFailing(true);

    await expect(phone.saveActions(order.id, expense)).rejects.toMatchObject({
      code: 'storage_write_failed',
    });
    await phone.sync.syncNow();

    expect(phone.getOrder(order.id)?.expenses).toEqual([]);
    expect(phone.server.getOrder(order.id).expenses).toEqual([]);
  });

  it('keeps an acknowledged item until the order it changed is on disk', async () => {
    const phone = await startPhone([order]);
    delayNextResponse(phone.server, 1_000);
    await phone.saveActions(order.id, expense);
    jest
      .spyOn(phone.device.services.keyValueStorage, 'setItem')
      .mockRejectedValueOnce(new Error('disk is full'));
    await advanceTime(1_000);

    const restartedPhone = await restartApp(phone, { isOffline: true });

    expect(restartedPhone.getOrder(order.id)?.expenses).toHaveLength(1);
  });
});

describe('a queued file', () => {
  it('uploads after the absolute path of the container has changed', async () => {
    const phone = await startOfflinePhone([order]);
    await phone.saveActions(order.id, photo);
    const device = await killApp(phone);
    device.services.fileStorage.getFileUri = filePath => `file:///new-container/${filePath}`;

    await launchApp(phone.server, device);

    expect(listPhotos(phone.server.getOrder(order.id))).toHaveLength(1);
  });

  it('fails once when it is missing, and later items continue', async () => {
    const phone = await startOfflinePhone([order]);
    await phone.saveActions(order.id, photo, expense);

    phone.device.storage.files.clear();
    await phone.reconnectNetwork();

    expect(phone.describeItems()).toEqual(['addPhoto file_missing']);
  });
});

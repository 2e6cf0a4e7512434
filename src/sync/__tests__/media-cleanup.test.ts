import { buildAction } from '../../../tests/builders/action.builders';
import { buildOrderInProgress, buildStop, DRIVER_ID } from '../../../tests/builders/order.builders';
import { buildStopActions } from '../../../tests/builders/trip.builders';
import {
  installFakeClock,
  restartApp,
  startPhone,
  type SyncPhone,
} from '../../../tests/support/sync-phone';
import { getMediaFilePath } from '../../core/media-files';

installFakeClock();

const stop = buildStop();
const order = buildOrderInProgress([stop]);
const photo = buildAction('addPhoto', { stopId: stop.id });
const photoPath = getMediaFilePath(DRIVER_ID, photo.id, 'jpeg');

async function listFilesAfterRestart(phone: SyncPhone) {
  const { device } = await restartApp(phone, { isOffline: true });
  return [...device.storage.files.keys()];
}

describe('the clean-up at app start', () => {
  it('removes the file of a deleted photo', async () => {
    const phone = await startPhone([order]);
    await phone.saveActions(order.id, photo, buildAction('deletePhoto', { photoId: photo.id }));

    expect(await listFilesAfterRestart(phone)).toEqual([]);
  });

  it('removes the file of an abandoned form', async () => {
    const phone = await startPhone([order]);
    phone.device.storage.files.set(photoPath, 'content');

    expect(await listFilesAfterRestart(phone)).toEqual([]);
  });

  it('removes the uploaded files of a finished order', async () => {
    const phone = await startPhone([order]);
    await phone.saveActions(order.id, ...buildStopActions(stop));

    expect(await listFilesAfterRestart(phone)).toEqual([]);
  });

  it('keeps an uploaded file of an open order', async () => {
    const phone = await startPhone([order]);
    await phone.saveActions(order.id, photo);

    expect(await listFilesAfterRestart(phone)).toEqual([photoPath]);
  });

  it.each([
    ['queued', 'service_unavailable'],
    ['failed', 'order_cancelled'],
  ] as const)('keeps the file of a %s item', async (_state, fault) => {
    const phone = await startPhone([order]);
    phone.server.failRequests(fault);
    await phone.saveActions(order.id, photo);

    expect(await listFilesAfterRestart(phone)).toEqual([photoPath]);
  });
});

import { PHOTO_JPEG_BASE64 } from '../../../dev/fakes/fake-images';
import { createFakeSyncDevice } from '../../../dev/fakes/fake-sync-device';
import { createInMemoryServer } from '../../../dev/fakes/in-memory-server';
import {
  buildDeliveryStop,
  buildLeg,
  buildOrder,
  buildUser,
} from '../../../tests/builders/order.builders';
import { installFakeClock, signInUser } from '../../../tests/support/sync-phone';
// What release 1.0 stores, with every kind of action. Never regenerate it: add a migration.
import version1 from './fixtures/outbox-version-1.json';

installFakeClock();

const createId = (suffix: string) => `00000000-0000-4000-8000-0000000000${suffix}`;
const stop = buildDeliveryStop({ id: createId('c1') });
const leg = buildLeg({ id: createId('b1'), stops: [stop] });
const tripOrder = buildOrder({ id: createId('a1'), status: 'assigned', legs: [leg] });
const rejectedOrder = buildOrder({ id: createId('a2'), code: 'TO-2027-0013', status: 'assigned' });

async function launchWithFixture() {
  const server = createInMemoryServer();
  server.putOrder(tripOrder);
  server.putOrder(rejectedOrder);
  const device = createFakeSyncDevice(server);
  Object.entries(version1.values).forEach(([key, value]) => device.storage.values.set(key, value));
  version1.filePaths.forEach(filePath => device.storage.files.set(filePath, PHOTO_JPEG_BASE64));
  return signInUser({ server, device }, buildUser());
}

describe('an outbox stored in format version 1', () => {
  it('is drained to the server', async () => {
    const { server } = await launchWithFixture();

    expect(server.getOrder(rejectedOrder.id).status).toBe('rejected');
    expect(server.getOrder(tripOrder.id)).toMatchObject({
      status: 'completed',
      legs: [{ stops: [{ photos: [{ category: 'cargo' }], signature: { quantity: 22 } }] }],
      expenses: [{ amount: 180_000, note: 'Trạm Long Phước', receipt: { category: 'receipt' } }],
    });
  });

  it('keeps its failed item and the reason', async () => {
    const phone = await launchWithFixture();

    expect(phone.describeItems()).toEqual(['createExpense order_cancelled']);
  });
});

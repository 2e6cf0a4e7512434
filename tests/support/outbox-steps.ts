import type { DriverAction, Order } from '@kilopost/domain';
import { PHOTO_JPEG_BASE64 } from '../../dev/fakes/fake-images';
import { getMediaFilePath } from '../../src/core/media-files';
import { getMediaFormat, isMediaAction, type OutboxItem } from '../../src/store/outbox-item';
import { writeOutbox } from '../../src/store/outbox-storage';
import { DRIVER_ID } from '../builders/order.builders';
import { createDriverPhone, openTab, pressButton } from './render-app';

export function buildOutboxItem(
  order: Order,
  action: DriverAction,
  overrides: Partial<OutboxItem> = {},
): OutboxItem {
  return {
    id: action.actionId,
    orderId: order.id,
    orderCode: order.code,
    action,
    attempts: 0,
    serverErrorCount: 0,
    ...overrides,
  };
}

/** Returns a signed-in driver's phone on which an earlier launch left `items` and their files. */
export async function createPhoneWithOutbox(order: Order, items: OutboxItem[]) {
  const { server, device } = createDriverPhone([order]);
  await writeOutbox(device.services.keyValueStorage, DRIVER_ID, items);
  for (const action of items.map(item => item.action).filter(isMediaAction))
    device.storage.files.set(
      getMediaFilePath(DRIVER_ID, action.id, getMediaFormat(action)),
      PHOTO_JPEG_BASE64,
    );
  return { server, device };
}

export async function openSyncQueue() {
  await openTab('Profile');
  await pressButton(/^(\d+ items? not synced|Nothing waiting to send|Everything is synced)/);
}

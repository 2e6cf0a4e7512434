import { isOrderInTab } from '@kilopost/domain';
import type { UnknownAction } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import type { ApiClient } from '../core/api-client';
import { ApiError, toError } from '../core/api-error';
import type { DeviceServices } from '../core/services/device-services';
import type { Position } from '../core/services/location';
import type { KeyValueStorage } from '../core/services/storage';
import { positionRead } from '../store/activity.slice';
import { cancellationNoticeDismissed } from '../store/orders.slice';
import { createUserStore, type UserStore } from '../store/user-store';
import { createDriverRepository } from './driver.repository';
import { deleteUnreferencedFiles } from './media-cleanup';
import { createOrderLoader, type OrderLoader } from './order-loader';
import { createOutboxCommands, type OutboxCommands } from './outbox-commands';
import { createOutboxWorker } from './outbox-worker';
import { startSyncTriggers } from './sync-triggers';

export type SyncServices = Pick<
  DeviceServices,
  'keyValueStorage' | 'fileStorage' | 'networkStatus' | 'appLifecycle' | 'crashReporter'
>;

/** The store of one signed-in driver, and everything that changes it. */
export interface DriverSync extends OutboxCommands, Omit<OrderLoader, 'abortRefresh'> {
  store: UserStore;
  /** Sends the queue without its backoff delay and refreshes the orders. Never rejects. */
  syncNow: () => Promise<void>;
  dismissCancellationNotice: (orderId: string) => void;
  recordPosition: (position: Position) => void;
  /** If the session has ended, also deletes everything except the outbox and its files. */
  closeSync: () => Promise<void>;
}

const mutexByStorage = new WeakMap<KeyValueStorage, Mutex>();

/** A new session must not read storage until the previous one has finished writing to it. */
function lockStorage(storage: KeyValueStorage): Promise<() => void> {
  const mutex = mutexByStorage.get(storage) ?? new Mutex();
  mutexByStorage.set(storage, mutex);
  return mutex.acquire();
}

/** Loads the driver's stored data and starts syncing. Rejects with `storage_read_failed`. */
export async function openDriverSync(
  services: SyncServices,
  userId: string,
  apiClient: ApiClient,
): Promise<DriverSync> {
  const { keyValueStorage, fileStorage, crashReporter } = services;
  const unlockStorage = await lockStorage(keyValueStorage);
  const store = await createUserStore(userId, keyValueStorage).catch((error: unknown) => {
    unlockStorage();
    throw error;
  });

  function reportError(error: unknown): void {
    if (!(error instanceof ApiError)) crashReporter.reportError(toError(error));
  }

  function dispatchAndFlush(action: UnknownAction): void {
    store.dispatch(action);
    store.flushCache().catch(reportError);
  }

  /** During a session the images of open orders stay, so that they show without signal. */
  async function cleanUpFiles(): Promise<void> {
    const { outbox, orders } = store.getState();
    const openOrders = Object.values(orders.entities).filter(order => !isOrderInTab(order, 'done'));
    const retainedOrders = apiClient.isSessionActive() ? openOrders : [];
    await deleteUnreferencedFiles(fileStorage, userId, outbox.items, retainedOrders);
  }

  await cleanUpFiles().catch(reportError);

  const repository = createDriverRepository(apiClient, fileStorage, userId);
  const context = { store, repository, reportError };
  const worker = createOutboxWorker(context);
  const { refreshOrders, loadOlderOrders, abortRefresh } = createOrderLoader(
    context,
    worker.sendWithoutDelay,
  );

  async function syncNow(): Promise<void> {
    await Promise.all([worker.sendWithoutDelay(), refreshOrders()]);
  }

  const stopTriggers = startSyncTriggers(services, store, { syncNow, refreshOrders });
  void syncNow();

  return {
    ...createOutboxCommands(store, worker),
    store,
    refreshOrders,
    loadOlderOrders,
    syncNow,
    dismissCancellationNotice: orderId => dispatchAndFlush(cancellationNoticeDismissed(orderId)),
    recordPosition: position => dispatchAndFlush(positionRead(position)),
    closeSync: async () => {
      stopTriggers();
      abortRefresh();
      worker.stopWorker();
      const hasSessionEnded = !apiClient.isSessionActive();
      await store.closeStore({ shouldDeleteCache: hasSessionEnded }).catch(reportError);
      if (hasSessionEnded) await cleanUpFiles().catch(reportError);
      unlockStorage();
    },
  };
}

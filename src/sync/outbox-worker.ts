import { MINUTE_MS, type Order } from '@kilopost/domain';
import { HttpStatusCode } from 'axios';
import { ApiError, getErrorCode, type AppErrorCode } from '../core/api-error';
import { ordersReceived } from '../store/orders.slice';
import { isQueued, type OutboxItem } from '../store/outbox-item';
import { selectOutboxItems } from '../store/outbox.selectors';
import { uploadProgressed, workerStatusChanged } from '../store/sync-status.slice';
import { failItem } from './outbox-failures';
import { recordServerContact, type SyncContext } from './sync-context';

const INITIAL_BACKOFF_DELAYS_MS = [5_000, 30_000, 2 * MINUTE_MS];
const MAX_BACKOFF_DELAY_MS = 10 * MINUTE_MS;

/** The send methods resolve when the queue is empty or a backoff begins, and never reject. */
export interface OutboxWorker {
  /** Does not shorten a backoff delay. */
  sendQueuedItems: () => Promise<void>;
  sendWithoutDelay: () => Promise<void>;
  stopWorker: () => void;
}

function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  const isClientError = error.status !== null && error.status < HttpStatusCode.InternalServerError;
  return isClientError || error.code === 'file_missing';
}

async function reloadOrder({ store, repository }: SyncContext, orderId: string): Promise<void> {
  try {
    store.dispatch(ordersReceived([await repository.fetchOrder(orderId)]));
    await store.flushCache();
  } catch (error) {
    if (!isRefusal(error)) throw error;
  }
}

async function recordRefusal(
  context: SyncContext,
  item: OutboxItem,
  { code }: ApiError,
): Promise<void> {
  const { store, reportError } = context;
  const findCachedOrder = (): Order | undefined => store.getState().orders.entities[item.orderId];
  // A refusal usually means that the dispatcher changed the order, so it is reloaded. Without a
  // cached copy, as after a sign-in, the reload is also needed to find the dependent items.
  const reload = reloadOrder(context, item.orderId);
  if (findCachedOrder()) reload.catch(reportError);
  else await reload;
  await store.changeOutbox(items => failItem(items, item, code, findCachedOrder()));
}

/** Resolves once `item` is acknowledged or failed on disk. Rejects when it stays queued. */
async function deliverItem(context: SyncContext, item: OutboxItem): Promise<void> {
  const { store, repository } = context;
  try {
    const order = await repository.sendAction(item.action, (sentBytes, totalBytes) => {
      const percent = Math.floor((100 * sentBytes) / totalBytes);
      store.dispatch(uploadProgressed({ itemId: item.id, percent }));
    });
    // Until the order is on disk, only the item shows this action after an offline restart.
    store.dispatch(ordersReceived([order]));
    await store.flushCache();
    await store.changeOutbox(items => items.filter(({ id }) => id !== item.id));
    recordServerContact(context);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await recordRefusal(context, item, error);
  }
}

function recordAttempt(items: OutboxItem[], itemId: string, lastError: AppErrorCode): OutboxItem[] {
  return items.map(item => {
    if (item.id !== itemId) return item;
    const serverErrorCount = item.serverErrorCount + Number(lastError === 'internal_error');
    return { ...item, attempts: item.attempts + 1, serverErrorCount, lastError };
  });
}

/** Sends the queued items in array order, one request at a time. */
export function createOutboxWorker(context: SyncContext): OutboxWorker {
  const { store, reportError } = context;
  let drainPromise = Promise.resolve();
  let isDraining = false;
  let isStopped = false;
  /** Set by a trigger during a request: that request may have started on the previous network. */
  let shouldSkipNextDelay = false;
  // A timer rather than a stored time, so a change of the phone's clock cannot postpone a retry.
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;
  // In memory, so the delay also grows while storage refuses to record the attempts.
  let backoff = { itemId: '', attemptCount: 0 };

  function findNextItem(): OutboxItem | undefined {
    if (isStopped || backoffTimer !== undefined) return undefined;
    return selectOutboxItems(store.getState()).find(isQueued);
  }

  function scheduleRetry(itemId: string): void {
    backoff = { itemId, attemptCount: backoff.itemId === itemId ? backoff.attemptCount + 1 : 1 };
    if (isStopped || shouldSkipNextDelay) return;
    const delayMs = INITIAL_BACKOFF_DELAYS_MS[backoff.attemptCount - 1] ?? MAX_BACKOFF_DELAY_MS;
    const nextAttemptAt = new Date(Date.now() + delayMs).toISOString();
    backoffTimer = setTimeout(() => void sendWithoutDelay(), delayMs);
    store.dispatch(workerStatusChanged({ phase: 'backoff', itemId, nextAttemptAt }));
  }

  function cancelRetry(): void {
    clearTimeout(backoffTimer);
    backoffTimer = undefined;
  }

  function stopWorker(): void {
    isStopped = true;
    cancelRetry();
  }

  async function attemptItem(item: OutboxItem): Promise<void> {
    shouldSkipNextDelay = false;
    store.dispatch(workerStatusChanged({ phase: 'sending', itemId: item.id, uploadPercent: null }));
    try {
      await deliverItem(context, item);
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'session_ended') return stopWorker();
      reportError(error);
      await store
        .changeOutbox(items => recordAttempt(items, item.id, errorCode))
        .catch(reportError);
      scheduleRetry(item.id);
    }
  }

  async function drainQueue(): Promise<void> {
    isDraining = true;
    for (let item = findNextItem(); item; item = findNextItem()) await attemptItem(item);
    isDraining = false;
    if (backoffTimer === undefined) store.dispatch(workerStatusChanged(null));
  }

  function sendQueuedItems(): Promise<void> {
    if (!isDraining) drainPromise = drainQueue();
    return drainPromise;
  }

  function sendWithoutDelay(): Promise<void> {
    cancelRetry();
    shouldSkipNextDelay = true;
    return sendQueuedItems();
  }

  return { sendQueuedItems, sendWithoutDelay, stopWorker };
}

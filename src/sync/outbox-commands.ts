import { canSkipItem, isFailed } from '../store/outbox-item';
import { listFailedExpenseItems } from '../store/refused-expenses';
import type { UserStore } from '../store/user-store';
import {
  enqueueDriverActions,
  enqueueExpenseCorrection,
  type DriverActionDraft,
  type ExpenseCorrection,
} from './enqueue-actions';
import { failItem, removeItems, requeueFailedItems } from './outbox-failures';
import type { OutboxWorker } from './outbox-worker';

/** Each command resolves once its change is on disk, or rejects and changes nothing. */
export interface OutboxCommands {
  /** A new receipt directly follows its expense in `drafts`. */
  saveActions: (orderId: string, drafts: DriverActionDraft[]) => Promise<void>;
  correctExpense: (correction: ExpenseCorrection) => Promise<void>;
  retryOrder: (orderId: string) => Promise<void>;
  /** Fails an item that keeps getting status 500, so that the items behind it are sent. */
  skipItem: (itemId: string) => Promise<void>;
  /** Only a failed item can be discarded. */
  discardItems: (itemIds: string[]) => Promise<void>;
  discardRefusedExpense: (expenseId: string) => Promise<void>;
}

export function createOutboxCommands(store: UserStore, worker: OutboxWorker): OutboxCommands {
  function discardItems(itemIds: string[]): Promise<void> {
    return store.changeOutbox(items => {
      const failedIds = items.filter(isFailed).map(item => item.id);
      return removeItems(
        items,
        itemIds.filter(id => failedIds.includes(id)),
      );
    });
  }

  return {
    saveActions: async (orderId, drafts) => {
      await enqueueDriverActions(store, orderId, drafts);
      void worker.sendQueuedItems();
    },
    correctExpense: async correction => {
      await enqueueExpenseCorrection(store, correction);
      void worker.sendQueuedItems();
    },
    retryOrder: async orderId => {
      await store.changeOutbox(items => requeueFailedItems(items, orderId));
      void worker.sendWithoutDelay();
    },
    skipItem: async itemId => {
      await store.changeOutbox(items => {
        const item = items.filter(canSkipItem).find(({ id }) => id === itemId);
        if (!item) return items;
        const serverOrder = store.getState().orders.entities[item.orderId];
        return failItem(items, item, 'skipped_by_driver', serverOrder);
      });
      void worker.sendWithoutDelay();
    },
    discardItems,
    discardRefusedExpense: expenseId => {
      const failedItems = listFailedExpenseItems(store.getState().outbox.items, expenseId);
      return discardItems(failedItems.map(item => item.id));
    },
  };
}

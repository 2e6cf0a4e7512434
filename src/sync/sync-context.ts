import { syncCompleted } from '../store/activity.slice';
import { selectPendingCount } from '../store/outbox.selectors';
import type { UserStore } from '../store/user-store';
import type { DriverRepository } from './driver.repository';

/** What the outbox worker and the order loader share. */
export interface SyncContext {
  store: UserStore;
  repository: DriverRepository;
  /** Handles an error that has no caller to go to. Only an unexpected one is a crash report. */
  reportError: (error: unknown) => void;
}

/** Call after a successful response. A failed cache write is repeated by the next flush. */
export function recordServerContact({ store, reportError }: SyncContext): void {
  if (selectPendingCount(store.getState()) === 0)
    store.dispatch(syncCompleted(new Date().toISOString()));
  store.flushCache().catch(reportError);
}

export { selectLastPosition } from '../../store/activity.slice';
export {
  selectCancellationNoticeOrderIds,
  selectHasUnsyncedItems,
  selectOrder,
  selectOrderIdsInTab,
  selectOrderListStatus,
} from '../../store/order.selectors';
export {
  selectFailedCount,
  selectFailedItems,
  selectIsRecordUnsynced,
  selectPendingCount,
  selectRefusedExpenses,
} from '../../store/outbox.selectors';
export type { ExpenseValues, RefusedExpense } from '../../store/refused-expenses';
export { selectIsOffline } from '../../store/sync-status.slice';
export type { DriverActionDraft } from '../../sync/enqueue-actions';
export { OrderFailureNotice } from './components/failure-notice.component';
export { SyncStatusNotice } from './components/sync-status-notice.component';
export { SyncSummaryCard } from './components/sync-summary-card.component';
export { useAppSelector, useDriverSync } from './driver-sync.context';
export { DriverSyncProvider } from './driver-sync.provider';
export { SyncQueueScreen } from './screens/sync-queue/sync-queue.screen';
export { useSaveActions } from './use-save-actions';

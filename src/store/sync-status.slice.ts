import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppErrorCode } from '../core/api-error';

type WorkerStatus =
  | { phase: 'sending'; itemId: string; uploadPercent: number | null }
  | { phase: 'backoff'; itemId: string; nextAttemptAt: string };

interface OrderListState {
  hasLoaded: boolean;
  /** Why the latest list request failed. */
  errorCode: AppErrorCode | null;
  nextCursor: string | null;
  isLoadingOlder: boolean;
}

/** Never stored. */
interface SyncStatusState {
  isOffline: boolean;
  /** Null while the queue is empty. */
  worker: WorkerStatus | null;
  orderList: OrderListState;
}

const initialState: SyncStatusState = {
  isOffline: false,
  worker: null,
  orderList: { hasLoaded: false, errorCode: null, nextCursor: null, isLoadingOlder: false },
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    connectivityChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      state.isOffline = !isConnected;
    },
    workerStatusChanged(state, { payload: status }: PayloadAction<WorkerStatus | null>) {
      state.worker = status;
    },
    uploadProgressed({ worker }, { payload }: PayloadAction<{ itemId: string; percent: number }>) {
      if (worker?.phase === 'sending' && worker.itemId === payload.itemId)
        worker.uploadPercent = payload.percent;
    },
    orderListChanged(state, { payload: changes }: PayloadAction<Partial<OrderListState>>) {
      Object.assign(state.orderList, changes);
    },
  },
  selectors: {
    selectIsOffline: state => state.isOffline,
    selectItemWorkerStatus: ({ worker }, itemId: string) =>
      worker?.itemId === itemId ? worker : null,
  },
});

export const { connectivityChanged, workerStatusChanged, uploadProgressed, orderListChanged } =
  syncStatusSlice.actions;
export const { selectIsOffline, selectItemWorkerStatus } = syncStatusSlice.selectors;

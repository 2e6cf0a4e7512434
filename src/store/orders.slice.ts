import type { Order } from '@kilopost/domain';
import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';

const ordersAdapter = createEntityAdapter<Order>();

export function createOrdersState(orders: Order[], cancellationNoticeIds: string[]): OrdersState {
  return ordersAdapter.getInitialState({ cancellationNoticeIds }, orders);
}

export interface OrdersState {
  ids: string[];
  /** The server's copies, without the queued actions. */
  entities: Record<string, Order>;
  /** The cancelled orders whose notice the driver has not dismissed. */
  cancellationNoticeIds: string[];
}

export const ordersSlice = createSlice({
  name: 'orders',
  initialState: createOrdersState([], []),
  reducers: {
    /** Responses can arrive out of order, so only a higher version replaces a cached order. */
    ordersReceived(state, { payload: orders }: PayloadAction<Order[]>) {
      const newerOrders = orders.filter(
        order => order.version > (state.entities[order.id]?.version ?? 0),
      );
      for (const { id, status } of newerOrders) {
        const previousStatus = state.entities[id]?.status ?? status;
        const isNewlyCancelled = status === 'cancelled' && previousStatus !== 'cancelled';
        if (isNewlyCancelled && !state.cancellationNoticeIds.includes(id))
          state.cancellationNoticeIds.push(id);
      }
      ordersAdapter.setMany(state, newerOrders);
    },
    ordersEvicted(state, { payload: orderIds }: PayloadAction<string[]>) {
      ordersAdapter.removeMany(state, orderIds);
    },
    cancellationNoticeDismissed(state, { payload: orderId }: PayloadAction<string>) {
      state.cancellationNoticeIds = state.cancellationNoticeIds.filter(id => id !== orderId);
    },
  },
});

export const { ordersReceived, ordersEvicted, cancellationNoticeDismissed } = ordersSlice.actions;

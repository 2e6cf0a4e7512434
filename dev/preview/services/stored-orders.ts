import { sessionSchema, type Order } from '@kilopost/domain';
import { selectOrder } from '../../../src/store/order.selectors';
import { createUserStore } from '../../../src/store/user-store';
import { keyValueStorage, tokenStorage } from './storage';

/** Returns the orders as the signed-in driver sees them. `updatedAt` includes queued actions. */
export async function readStoredOrders(): Promise<Order[]> {
  const sessionEntry = await tokenStorage.readEntry();
  if (sessionEntry === null) return [];

  const { user } = sessionSchema.parse(JSON.parse(sessionEntry));
  const state = (await createUserStore(user.id, keyValueStorage)).getState();
  const orders = state.orders.ids.flatMap(orderId => selectOrder(state, orderId) ?? []);
  return orders.map(order => {
    const lastItem = state.outbox.items.findLast(item => item.orderId === order.id);
    return { ...order, updatedAt: lastItem?.action.deviceTime ?? order.updatedAt };
  });
}

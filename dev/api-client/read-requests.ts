import {
  expensePageSchema,
  orderPageSchema,
  orderResponseSchema,
  type ExpensePage,
  type Order,
  type OrderPage,
} from '@kilopost/domain';
import { fetchResource, type ApiCaller } from './requests';

type Query = Record<string, string>;

export async function fetchOrder(caller: ApiCaller, orderId: string): Promise<Order> {
  const { order } = await fetchResource(caller, `/orders/${orderId}`, orderResponseSchema);
  return order;
}

export function fetchOrderPage(caller: ApiCaller, query?: Query): Promise<OrderPage> {
  return fetchResource(caller, `/orders?${new URLSearchParams(query)}`, orderPageSchema);
}

export function fetchExpensePage(dispatcher: ApiCaller, query?: Query): Promise<ExpensePage> {
  return fetchResource(dispatcher, `/expenses?${new URLSearchParams(query)}`, expensePageSchema);
}

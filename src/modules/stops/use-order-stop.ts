import { findStop, type Leg, type Order, type Stop } from '@kilopost/domain';
import type { StackParams } from '../../core/route-params';
import { selectOrder, useAppSelector } from '../outbox';

export interface OrderStop {
  order: Order;
  leg: Leg;
  stop: Stop;
}

/** Returns undefined when the order is no longer on the phone. */
export function useOrderStop({ orderId, stopId }: StackParams['Stop']): OrderStop | undefined {
  const order = useAppSelector(state => selectOrder(state, orderId));
  const stop = order && findStop(order, stopId);
  const leg = order?.legs.find(({ id }) => id === stop?.legId);
  return order && leg && stop && { order, leg, stop };
}

import { isOrderInTab, listStops, type Order, type Stop } from '@kilopost/domain';

interface Candidate {
  order: Order;
  stop: Stop;
}

/** Returns the next stop of the open order that is on screen, or else of the one last acted on. */
export function selectCurrentStop(orders: Order[], screenText: string): Stop | undefined {
  const candidates = orders.flatMap(order => {
    const stop = listStops(order).find(({ status }) => status !== 'completed');
    return stop && !isOrderInTab(order, 'done') ? [{ order, stop }] : [];
  });

  const countScreenMatches = ({ order, stop }: Candidate): number =>
    [order.code, stop.name].filter(text => screenText.includes(text)).length;
  const isInProgress = ({ order }: Candidate): boolean => order.status === 'in_progress';

  candidates.sort(
    (first, second) =>
      countScreenMatches(second) - countScreenMatches(first) ||
      Number(isInProgress(second)) - Number(isInProgress(first)) ||
      second.order.updatedAt.localeCompare(first.order.updatedAt),
  );
  return candidates[0]?.stop;
}

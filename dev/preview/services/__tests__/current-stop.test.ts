import type { Order } from '@kilopost/domain';
import { describe, expect, it } from 'vitest';
import { buildOrderInProgress, buildStop } from '../../../../tests/builders/order.builders';
import { selectCurrentStop } from '../current-stop';

const EARLIER_TIME = '2027-01-08T01:00:00.000Z';
const LATER_TIME = '2027-01-08T02:00:00.000Z';

function buildOrderWithStop(name: string, overrides: Partial<Order>): Order {
  return buildOrderInProgress([buildStop({ name })], overrides);
}

describe('selectCurrentStop', () => {
  const earlierOrder = buildOrderWithStop('Depot', {
    code: 'TO-2027-0001',
    updatedAt: EARLIER_TIME,
  });
  const laterOrder = buildOrderWithStop('Port', { code: 'TO-2027-0002', updatedAt: LATER_TIME });

  it('skips completed stops', () => {
    const stops = [buildStop({ status: 'completed' }), buildStop({ name: 'Factory' })];

    expect(selectCurrentStop([buildOrderInProgress(stops)], '')?.name).toBe('Factory');
  });

  it('prefers the order that was updated last', () => {
    expect(selectCurrentStop([earlierOrder, laterOrder], '')?.name).toBe('Port');
  });

  it.each(['Map TO-2027-0001', 'Check in Depot'])(
    'prefers the order that the screen text "%s" names',
    screenText => {
      expect(selectCurrentStop([laterOrder, earlierOrder], screenText)?.name).toBe('Depot');
    },
  );

  it('prefers an order in progress to one that was assigned later', () => {
    const assignedOrder = buildOrderWithStop('Port', { status: 'assigned', updatedAt: LATER_TIME });

    expect(selectCurrentStop([assignedOrder, earlierOrder], '')?.name).toBe('Depot');
  });

  it('ignores a cancelled order', () => {
    const cancelledOrder = buildOrderWithStop('Depot', { status: 'cancelled' });

    expect(selectCurrentStop([cancelledOrder], 'Depot')).toBeUndefined();
  });
});

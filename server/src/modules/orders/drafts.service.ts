import {
  createDraftOrder,
  findDraftViolation,
  findOrderContentViolation,
  toVietnamWallClock,
  type ActionInput,
  type ActionResponse,
  type CreateOrderInput,
  type User,
} from '@kilopost/domain';
import type { Database } from '../../database/connection';
import { assertNoViolation } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import { findUser } from '../users/users.repository';
import { allocateOrderNumber, deleteOrder, insertDraft, lockOrder } from './drafts.repository';
import { insertActionUnlessRecorded } from './order-actions.repository';
import { assertSameRequest, toActionRequest } from './order-actions.service';
import { findOrder } from './order-queries.repository';
import { getOrder } from './order-queries.service';

const MIN_ORDER_NUMBER_LENGTH = 4;

async function issueOrderCode(transaction: Database, serverTime: string): Promise<string> {
  const year = toVietnamWallClock(serverTime).getUTCFullYear();
  const orderNumber = await allocateOrderNumber(transaction, year);
  return `TO-${year}-${String(orderNumber).padStart(MIN_ORDER_NUMBER_LENGTH, '0')}`;
}

export function createDraft(
  { database, clock }: ServerContext,
  dispatcher: User,
  action: CreateOrderInput & { kind: 'createOrder' },
): Promise<ActionResponse> {
  const { actionId, id: orderId } = action;
  const serverTime = clock.getCurrentTime().toISOString();
  const record = { ...toActionRequest(dispatcher, action), orderId, serverTime };

  return database.transaction().execute(async transaction => {
    const earlierRecord = await insertActionUnlessRecorded(transaction, record);
    if (earlierRecord) {
      assertSameRequest(record, earlierRecord.requestHash);
      const order = await getOrder(transaction, dispatcher, orderId);
      return { actionId, serverTime: earlierRecord.serverTime, order };
    }

    const driver = action.driverId ? await findUser(transaction, action.driverId) : undefined;
    assertNoViolation(findOrderContentViolation(action, driver));
    const code = await issueOrderCode(transaction, serverTime);
    const order = createDraftOrder(action, code, { dispatcher, driver, serverTime });
    await insertDraft(transaction, order);
    return { actionId, serverTime, order };
  });
}

/** Succeeds when the draft is already gone. */
export function deleteDraft(
  { database, clock }: ServerContext,
  dispatcher: User,
  action: ActionInput & { kind: 'deleteOrder'; orderId: string },
): Promise<void> {
  const { orderId } = action;
  const serverTime = clock.getCurrentTime().toISOString();
  const record = { ...toActionRequest(dispatcher, action), orderId, serverTime };

  return database.transaction().execute(async transaction => {
    await lockOrder(transaction, orderId);
    const earlierRecord = await insertActionUnlessRecorded(transaction, record);
    if (earlierRecord) return assertSameRequest(record, earlierRecord.requestHash);

    const order = await findOrder(transaction, orderId);
    if (!order) return;
    assertNoViolation(findDraftViolation(order));
    await deleteOrder(transaction, orderId);
  });
}

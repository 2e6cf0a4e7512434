import {
  applyDriverAction,
  findExpense,
  findRuleViolation,
  findStop,
  listMediaIds,
  type ActionResponse,
  type DriverAction,
  type Expense,
  type Leg,
  type Order,
  type Stop,
  type User,
} from '@kilopost/domain';
import type { Database } from '../../database/connection';
import { assertNoViolation, throwNotFound } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import {
  deleteExpense,
  insertExpense,
  updateExpenseContent,
} from '../expenses/expenses.repository';
import type { Image } from '../media/decode-image';
import { deleteMedia, insertMedia, insertPhoto, insertSignature } from '../media/media.repository';
import { saveCheckIn, updateLegProgress, updateStopProgress } from '../trips/trips.repository';
import { executeOrderAction } from './order-actions.service';

function getLeg(order: Order, legId: string): Leg {
  return order.legs.find(leg => leg.id === legId) ?? throwNotFound('leg', legId);
}

function getStop(order: Order, stopId: string): Stop {
  return findStop(order, stopId) ?? throwNotFound('stop', stopId);
}

function getExpense(order: Order, expenseId: string): Expense {
  return findExpense(order, expenseId) ?? throwNotFound('expense', expenseId);
}

/** Writes the rows that `action` changed. `order` is the state after the action. */
async function saveDriverAction(
  transaction: Database,
  order: Order,
  action: DriverAction,
): Promise<void> {
  switch (action.kind) {
    case 'startLeg':
      return updateLegProgress(transaction, getLeg(order, action.legId));
    case 'createCheckIn': {
      const { checkIn, status } = getStop(order, action.stopId);
      return saveCheckIn(transaction, checkIn ?? throwNotFound('check-in', action.id), status);
    }
    case 'completeStop': {
      const stop = getStop(order, action.stopId);
      await updateStopProgress(transaction, stop);
      return updateLegProgress(transaction, getLeg(order, stop.legId));
    }
    case 'addPhoto':
      return insertPhoto(transaction, action);
    case 'saveSignature':
      return insertSignature(transaction, action);
    case 'createExpense':
      return insertExpense(transaction, getExpense(order, action.id));
    case 'updateExpense':
      return updateExpenseContent(transaction, getExpense(order, action.expenseId));
    case 'deleteExpense':
      return deleteExpense(transaction, action.expenseId);
    case 'acceptOrder':
    case 'rejectOrder':
    case 'deletePhoto':
      // These change only the order's own row, or remove media.
      return;
  }
}

/** Covers a deleted photo, a replaced signature, and the receipt of an edited or deleted expense. */
function listRemovedMediaIds(order: Order, nextOrder: Order): string[] {
  const remainingIds = new Set(listMediaIds(nextOrder));
  return listMediaIds(order).filter(id => !remainingIds.has(id));
}

/**
 * A new file is written before the commit and an obsolete one is deleted after it, so a
 * committed row always has its file. A refused or repeated request writes no file.
 */
export async function executeDriverAction(
  context: ServerContext,
  driver: User,
  action: DriverAction,
  upload?: Image & { id: string },
): Promise<ActionResponse> {
  let obsoleteFileNames: string[] = [];
  const response = await executeOrderAction(context, {
    user: driver,
    action,
    file: upload?.original,
    async changeOrder(transaction, order, { serverTime, requestHash }) {
      assertNoViolation(findRuleViolation(order, action, new Date(serverTime)));
      const nextOrder = applyDriverAction(order, action, serverTime);

      obsoleteFileNames = await deleteMedia(transaction, listRemovedMediaIds(order, nextOrder));
      if (upload) {
        // A retry has the same hash, so it overwrites the file that an interrupted request left.
        const { id, format } = upload;
        const fileName = `${requestHash}.${format}`;
        await insertMedia(transaction, { id, orderId: order.id, fileName, format });
        await context.mediaStore.saveImage(fileName, upload);
      }
      await saveDriverAction(transaction, nextOrder, action);
      return nextOrder;
    },
  });

  for (const fileName of obsoleteFileNames) await context.mediaStore.deleteImage(fileName);
  return response;
}

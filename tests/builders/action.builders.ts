import type { DriverAction, DriverActionOf } from '@kilopost/domain';
import { v4 as createUuid } from 'uuid';
import { CURRENT_TIME, STOP_COORDINATES } from './order.builders';

const timestamp = CURRENT_TIME.toISOString();
const expenseFields = {
  type: 'toll',
  amount: 150_000,
  note: null,
  spentAt: timestamp,
  receiptPhotoId: null,
};

function buildDefaultFields(kind: DriverAction['kind']) {
  const id = createUuid();
  switch (kind) {
    case 'rejectOrder':
      return { reason: 'Truck is in the garage' };
    case 'createCheckIn':
      return { id, ...STOP_COORDINATES, accuracyM: 10, isMocked: false, note: null };
    case 'addPhoto':
      return {
        id,
        stopId: null,
        expenseId: null,
        category: 'cargo',
        caption: null,
        lat: null,
        lng: null,
        takenAt: timestamp,
      };
    case 'saveSignature':
      return { id, recipientName: 'Trần Thị B', quantity: 22, signedAt: timestamp };
    case 'createExpense':
      return { id, ...expenseFields };
    case 'updateExpense':
      return expenseFields;
    default:
      return {};
  }
}

/** `fields` must name the action's target: `orderId`, `legId`, `stopId`, `photoId` or `expenseId`. */
export function buildAction<Kind extends DriverAction['kind']>(
  kind: Kind,
  fields: Partial<DriverActionOf<Kind>>,
) {
  return {
    kind,
    actionId: createUuid(),
    deviceTime: timestamp,
    ...buildDefaultFields(kind),
    ...fields,
  } as DriverActionOf<Kind>;
}

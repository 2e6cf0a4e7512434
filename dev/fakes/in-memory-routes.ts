import { mediaMetadataSchema, toMediaAction, type DriverAction } from '@kilopost/domain';
import { ApiError } from '../../src/core/api-error';
import { driverActionSchema } from '../../src/store/driver-action.schema';

/** A named group becomes a field of the action. */
const ACTION_ROUTES: [RegExp, DriverAction['kind']][] = [
  [/^POST \/orders\/(?<orderId>[^/]+)\/accept$/, 'acceptOrder'],
  [/^POST \/orders\/(?<orderId>[^/]+)\/reject$/, 'rejectOrder'],
  [/^POST \/legs\/(?<legId>[^/]+)\/start$/, 'startLeg'],
  [/^POST \/checkins$/, 'createCheckIn'],
  [/^DELETE \/photos\/(?<photoId>[^/]+)$/, 'deletePhoto'],
  [/^POST \/stops\/(?<stopId>[^/]+)\/complete$/, 'completeStop'],
  [/^POST \/expenses$/, 'createExpense'],
  [/^PUT \/expenses\/(?<expenseId>[^/]+)$/, 'updateExpense'],
  [/^DELETE \/expenses\/(?<expenseId>[^/]+)$/, 'deleteExpense'],
];

/** `route` is the method and the path; `fields` holds the query and the body. */
export function parseDriverAction(route: string, fields: object): DriverAction {
  if (route === 'POST /media') return toMediaAction(mediaMetadataSchema.parse(fields));
  for (const [pattern, kind] of ACTION_ROUTES) {
    const match = pattern.exec(route);
    if (match) return driverActionSchema.parse({ ...fields, ...match.groups, kind });
  }
  throw new ApiError({ code: 'not_found', message: `route ${route} does not exist` });
}

/** Returns the id of the existing record through which the server finds the action's order. */
export function getTargetId(action: DriverAction): string | null {
  if ('orderId' in action) return action.orderId;
  if ('legId' in action) return action.legId;
  if ('photoId' in action) return action.photoId;
  if (action.kind === 'addPhoto') return action.stopId ?? action.expenseId;
  return 'stopId' in action ? action.stopId : action.expenseId;
}

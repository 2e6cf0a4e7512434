import { idSchema, type DriverAction, type MediaAction } from '@kilopost/domain';
import { z } from 'zod';
import type { AppErrorCode } from '../core/api-error';
import type { MediaFormat } from '../core/media-files';
import { driverActionSchema } from './driver-action.schema';

const errorCodeSchema = z.custom<AppErrorCode>(code => typeof code === 'string');

export const outboxItemSchema = z.object({
  /** Equals `action.actionId`. */
  id: idSchema,
  orderId: idSchema,
  orderCode: z.string(),
  /** Never changes, because the server may have executed it already. */
  action: driverActionSchema,
  /** On a receipt: the item of the expense that it was saved with. */
  parentId: idSchema.optional(),
  /** The number of attempts after which the item stayed queued. */
  attempts: z.int(),
  /** The number of those attempts that were answered with status 500. */
  serverErrorCount: z.int(),
  lastError: errorCodeSchema.optional(),
  /** Present on a failed item, which is not sent again unless the driver retries it. */
  failureCode: errorCodeSchema.optional(),
  /** On a failed item: a later action on the same record has replaced it. */
  isSuperseded: z.boolean().optional(),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;
export type FailedItem = OutboxItem & { failureCode: AppErrorCode };

const MIN_SERVER_ERROR_COUNT_TO_SKIP = 5;

/** A dispatcher's decision, which is final. */
const DISPATCHER_DECISION_CODES: readonly AppErrorCode[] = [
  'order_cancelled',
  'expense_already_approved',
  'expense_already_rejected',
];

/** The same request would get the same answer, whatever is sent before it. */
const PERMANENT_FAILURE_CODES: readonly AppErrorCode[] = [
  ...DISPATCHER_DECISION_CODES,
  'file_missing',
  'invalid_media',
  'payload_too_large',
  'validation_failed',
  'id_conflict',
  'check_in_exists',
  'stop_completed',
  'receipt_mismatch',
];

export function isQueued(item: OutboxItem): boolean {
  return item.failureCode === undefined;
}

export function isFailed(item: OutboxItem): item is FailedItem {
  return !isQueued(item);
}

export function isDispatcherDecision(code: AppErrorCode): boolean {
  return DISPATCHER_DECISION_CODES.includes(code);
}

export function canRetryItem(item: OutboxItem): boolean {
  return (
    isFailed(item) && !item.isSuperseded && !PERMANENT_FAILURE_CODES.includes(item.failureCode)
  );
}

export function canSkipItem(item: OutboxItem): boolean {
  return isQueued(item) && item.serverErrorCount >= MIN_SERVER_ERROR_COUNT_TO_SKIP;
}

/** Returns the items that the driver sees: a receipt is part of its expense until that is sent. */
export function listTopLevelItems(items: readonly OutboxItem[]): OutboxItem[] {
  const itemIds = new Set(items.map(item => item.id));
  return items.filter(item => item.parentId === undefined || !itemIds.has(item.parentId));
}

export function isMediaAction(action: DriverAction): action is MediaAction {
  return action.kind === 'addPhoto' || action.kind === 'saveSignature';
}

export function getMediaFormat(action: MediaAction): MediaFormat {
  return action.kind === 'addPhoto' ? 'jpeg' : 'png';
}

/** Returns the id of the record that `action` creates or changes. */
export function getRecordId(action: DriverAction): string {
  switch (action.kind) {
    case 'acceptOrder':
    case 'rejectOrder':
      return action.orderId;
    case 'startLeg':
      return action.legId;
    case 'deletePhoto':
      return action.photoId;
    case 'completeStop':
      return action.stopId;
    case 'updateExpense':
    case 'deleteExpense':
      return action.expenseId;
    default:
      return action.id;
  }
}

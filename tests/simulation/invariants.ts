import { readdir } from 'node:fs/promises';
import {
  applyDriverAction,
  findExpense,
  HOUR_MS,
  listMediaIds,
  listStops,
  type DriverAction,
  type Order,
} from '@kilopost/domain';
import { expect } from 'vitest';
import { fetchOrder, sendRawRequest, type ApiSession } from '../../dev/api-client';
import { computeSha256 } from '../../server/src/hash';
import { IMAGE_SIZES } from '../../server/src/modules/media/media-store';
import type { AppErrorCode } from '../../src/core/api-error';
import { getMediaDirectoryPath, getMediaFilePath } from '../../src/core/media-files';
import { getMediaFormat, isFailed, isMediaAction } from '../../src/store/outbox-item';
import type { TestServer } from '../support/test-server';
import { getExpenseId, type SimulatedDriver } from './simulated-driver';
import type { SimulatedPhone } from './simulated-phone';

/** One driver's trip after the phone has drained its queue and restarted. */
interface TripOutcome {
  driver: SimulatedDriver;
  phone: SimulatedPhone;
  serverOrder: Order;
  /** The actions that the server executed under this driver's account. */
  executedActionIds: string[];
}

function assertEachActionHasOneOutcome({ driver, phone, executedActionIds }: TripOutcome): void {
  const failedIds = phone
    .getOutboxItems()
    .filter(isFailed)
    .map(item => item.id);
  const violations = [...driver.confirmedActions.values()].filter(({ actionId }) => {
    const hasFailed = failedIds.includes(actionId) || driver.withdrawnActionIds.has(actionId);
    return executedActionIds.includes(actionId) ? failedIds.includes(actionId) : !hasFailed;
  });
  expect(violations, 'confirmed actions that are lost, or both executed and failed').toEqual([]);
}

function assertOnlyConfirmedActionsExecuted({ driver, executedActionIds }: TripOutcome): void {
  const unknownIds = executedActionIds.filter(id => !driver.confirmedActions.has(id));
  expect(unknownIds, 'executed actions that this driver never saved').toEqual([]);
}

function isFailureTrue(outcome: TripOutcome, action: DriverAction, code: AppErrorCode): boolean {
  const { driver, serverOrder } = outcome;
  const expenseId = getExpenseId(action);
  switch (code) {
    case 'order_cancelled':
      return serverOrder.status === 'cancelled';
    case 'expense_already_approved':
    case 'expense_already_rejected':
      return code === `expense_already_${findExpense(serverOrder, expenseId)?.status}`;
    case 'spent_at_out_of_range':
      return 'spentAt' in action && Date.parse(action.spentAt) > Date.now() + HOUR_MS;
    case 'earlier_item_failed':
      return [...driver.shownFailures.values()].some(
        cause =>
          cause.failureCode === 'spent_at_out_of_range' && getExpenseId(cause.action) === expenseId,
      );
    case 'not_found':
      return driver.discardedExpenseIds.has(expenseId);
    default:
      return false;
  }
}

function assertFailuresAreTrue(outcome: TripOutcome): void {
  const falseFailures = [...outcome.driver.shownFailures.values()].filter(
    ({ action, failureCode }) => !isFailureTrue(outcome, action, failureCode),
  );
  expect(falseFailures, 'failures that no cancellation, review or wrong clock caused').toEqual([]);
}

function summarizeDriverWork(order: Order) {
  const stops = listStops(order).map(({ completedAt, checkIn, photos, signature }) => ({
    completedAt,
    checkInTime: checkIn?.deviceTime,
    photoIds: photos.map(photo => photo.id),
    signatureId: signature?.id,
  }));
  const expenses = order.expenses.map(({ id, amount, spentAt, receiptPhotoId }) => [
    id,
    { amount, spentAt, receiptPhotoId },
  ]);
  return { stops, expenses: Object.fromEntries(expenses) };
}

function assertServerHoldsDriverWork({
  driver,
  serverOrder,
  executedActionIds,
}: TripOutcome): void {
  const expectedOrder = [...driver.confirmedActions.values()]
    .filter(action => executedActionIds.includes(action.actionId))
    .reduce((order, action) => applyDriverAction(order, action), driver.assignedOrder);
  expect(
    summarizeDriverWork(serverOrder),
    'the actions applied once each, in saving order',
  ).toEqual(summarizeDriverWork(expectedOrder));

  const incompleteExpenses = serverOrder.expenses.filter(
    expense => expense.receiptPhotoId && !expense.receipt,
  );
  expect(incompleteExpenses, 'expenses whose receipt never arrived').toEqual([]);
}

async function assertMediaHashesMatch(
  { driver, serverOrder }: TripOutcome,
  dispatcher: ApiSession,
): Promise<void> {
  for (const mediaId of listMediaIds(serverOrder)) {
    const response = await sendRawRequest(dispatcher, `/media/${mediaId}`);
    const serverHash = computeSha256(Buffer.from(await response.arrayBuffer()));
    expect(serverHash, `hash of media ${mediaId}`).toBe(
      computeSha256(driver.fileContentByMediaId.get(mediaId) ?? ''),
    );
  }
}

/** The order is finished, so only failed items still need their files. */
function assertPhoneHasNoOrphanFile({ driver: { account }, phone }: TripOutcome): void {
  const filePaths = [...phone.storage.files.keys()].filter(filePath =>
    filePath.startsWith(getMediaDirectoryPath(account.id)),
  );
  const expectedPaths = phone
    .getOutboxItems()
    .map(item => item.action)
    .filter(isMediaAction)
    .map(action => getMediaFilePath(account.id, action.id, getMediaFormat(action)));
  expect(filePaths.sort(), "the driver's files on the phone").toEqual(expectedPaths.sort());
}

export async function assertTripInvariants(
  api: TestServer,
  dispatcher: ApiSession,
  driver: SimulatedDriver,
  phone: SimulatedPhone,
): Promise<void> {
  const serverOrder = await fetchOrder(dispatcher, driver.assignedOrder.id);
  const rows = await api.context.database
    .selectFrom('orderActions')
    .select('id')
    .where('userId', '=', driver.account.id)
    .execute();
  const outcome = { driver, phone, serverOrder, executedActionIds: rows.map(row => row.id) };

  assertEachActionHasOneOutcome(outcome);
  assertOnlyConfirmedActionsExecuted(outcome);
  assertFailuresAreTrue(outcome);
  assertServerHoldsDriverWork(outcome);
  await assertMediaHashesMatch(outcome, dispatcher);
  expect(driver.findDisplayedOrder(), "the phone's copy of the order").toEqual(serverOrder);
  assertPhoneHasNoOrphanFile(outcome);
  expect(phone.unexpectedErrors).toEqual([]);
}

export async function assertServerHasNoOrphanFile(api: TestServer): Promise<void> {
  const entries = await readdir(api.mediaDirectory, { recursive: true, withFileTypes: true });
  const mediaRows = await api.context.database.selectFrom('media').select('id').execute();
  const fileCount = entries.filter(entry => entry.isFile()).length;
  expect(fileCount, 'files in the media directory').toBe(mediaRows.length * IMAGE_SIZES.length);
}

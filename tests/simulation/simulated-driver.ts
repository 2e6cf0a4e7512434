import { randomUUID } from 'node:crypto';
import { canLogExpenses, type DriverAction, type MediaAction, type Order } from '@kilopost/domain';
import { expect } from 'vitest';
import type { AppErrorCode } from '../../src/core/api-error';
import { getMediaFilePath } from '../../src/core/media-files';
import { selectOrder } from '../../src/store/order.selectors';
import {
  getMediaFormat,
  isFailed,
  isMediaAction,
  type OutboxItem,
} from '../../src/store/outbox-item';
import { selectAllFailedItems, selectRefusedExpenses } from '../../src/store/outbox.selectors';
import { buildAction } from '../builders/action.builders';
import type { TestAccount } from '../support/api-accounts';
import { TEST_JPEG, TEST_PNG } from '../support/api-images';
import { fillExpenseForm, findEvidenceRevision, findNextTripAction } from './driver-actions';
import { pickElement } from './pick-element';
import type { Step } from './scenario-generator';
import type { SimulatedPhone } from './simulated-phone';

export function getExpenseId(action: DriverAction): string | null {
  if (action.kind === 'createExpense') return action.id;
  return 'expenseId' in action ? action.expenseId : null;
}

/** Acts on what the phone shows, and remembers what the phone promised. */
export class SimulatedDriver {
  /** By actionId, in the order in which the phone reported them as saved. */
  readonly confirmedActions = new Map<string, DriverAction>();
  /** Every failure that the phone has shown. A retried item can fail again with another code. */
  readonly shownFailures = new Map<string, { action: DriverAction; failureCode: AppErrorCode }>();
  /** The failed actions that he chose to discard or correct. */
  readonly withdrawnActionIds = new Set<string>();
  /** The expenses whose creation he discarded, which can leave an edit without a record. */
  readonly discardedExpenseIds = new Set<string | null>();
  readonly fileContentByMediaId = new Map<string, Buffer>();
  private isSaving = false;

  constructor(
    readonly account: TestAccount,
    readonly assignedOrder: Order,
    private readonly phone: SimulatedPhone,
  ) {}

  findDisplayedOrder(): Order | undefined {
    return selectOrder(this.phone.sync.store.getState(), this.assignedOrder.id);
  }

  /** Call after each step while this driver is signed in. */
  observeQueue(): void {
    // A kill interrupted the save. If its write had finished, the queue now shows it as saved.
    if (this.isSaving) this.confirmQueuedActions();
    this.isSaving = false;
    for (const item of this.phone.getOutboxItems().filter(isFailed))
      this.shownFailures.set(`${item.id}:${item.failureCode}`, item);
  }

  /** Does nothing when the screens would not offer `step`. */
  async performStep(step: Step): Promise<void> {
    const order = this.findDisplayedOrder();
    if (!order) return;
    const { sync } = this.phone;
    const editableExpenses = canLogExpenses(order)
      ? order.expenses.filter(expense => expense.status === 'pending')
      : [];

    switch (step.kind) {
      case 'advanceTrip':
        return this.saveActions(findNextTripAction(order, step.choice));
      case 'reviseEvidence':
        return this.saveActions(findEvidenceRevision(order, step.choice));
      case 'createExpense': {
        if (!canLogExpenses(order)) return;
        const id = randomUUID();
        const { values, newReceipt } = fillExpenseForm(step, id, null);
        return this.saveActions(
          buildAction('createExpense', { ...values, id, orderId: order.id }),
          newReceipt,
        );
      }
      case 'updateExpense': {
        const expense = pickElement(editableExpenses, step.choice);
        if (!expense) return;
        const { values, newReceipt } = fillExpenseForm(step, expense.id, expense.receiptPhotoId);
        return this.saveActions(
          buildAction('updateExpense', { ...values, expenseId: expense.id }),
          newReceipt,
        );
      }
      case 'deleteExpense': {
        const expense = pickElement(editableExpenses, step.choice);
        return this.saveActions(expense && buildAction('deleteExpense', { expenseId: expense.id }));
      }
      case 'correctExpense':
        return this.correctExpense(step);
      case 'retryOrder':
        return sync.retryOrder(order.id);
      case 'discardItem': {
        const item = pickElement(selectAllFailedItems(sync.store.getState()), step.choice);
        if (!item) return;
        this.withdrawFailedItems(({ id, parentId }) => item.id === id || item.id === parentId);
        if (item.action.kind === 'createExpense') this.discardedExpenseIds.add(item.action.id);
        return sync.discardItems([item.id]);
      }
    }
  }

  private async saveActions(action?: DriverAction, receipt?: MediaAction): Promise<void> {
    if (!action) return;
    const actions = receipt ? [action, receipt] : [action];
    actions.filter(isMediaAction).forEach(mediaAction => this.captureFile(mediaAction));
    await this.awaitConfirmation(this.phone.sync.saveActions(this.assignedOrder.id, actions));

    const drafts = actions.map(({ actionId, deviceTime, ...draft }) => draft);
    expect([...this.confirmedActions.values()].slice(-drafts.length)).toMatchObject(drafts);
  }

  private async correctExpense(step: Extract<Step, { kind: 'correctExpense' }>): Promise<void> {
    const { sync } = this.phone;
    const orderId = this.assignedOrder.id;
    const refusals = selectRefusedExpenses(sync.store.getState(), orderId);
    const refusal = pickElement(
      refusals.filter(({ canCorrect }) => canCorrect),
      step.choice,
    );
    if (!refusal) return;

    const { expenseId } = refusal;
    const form = fillExpenseForm(step, expenseId, refusal.values.receiptPhotoId);
    if (form.newReceipt) this.captureFile(form.newReceipt);
    this.withdrawFailedItems(item => getExpenseId(item.action) === expenseId);
    await this.awaitConfirmation(sync.correctExpense({ orderId, expenseId, ...form }));
  }

  /** The id after the end of the image makes each file unique. */
  private captureFile(action: MediaAction): void {
    const format = getMediaFormat(action);
    const content = Buffer.concat([
      format === 'png' ? TEST_PNG : TEST_JPEG,
      Buffer.from(action.id),
    ]);
    const filePath = getMediaFilePath(this.account.id, action.id, format);
    this.phone.storage.files.set(filePath, content.toString('base64'));
    this.fileContentByMediaId.set(action.id, content);
  }

  private async awaitConfirmation(save: Promise<void>): Promise<void> {
    this.isSaving = true;
    try {
      await save;
      this.confirmQueuedActions();
    } finally {
      this.isSaving = false;
    }
  }

  private confirmQueuedActions(): void {
    for (const item of this.phone.getOutboxItems()) this.confirmedActions.set(item.id, item.action);
  }

  private withdrawFailedItems(isWithdrawn: (item: OutboxItem) => boolean): void {
    const items = this.phone.getOutboxItems().filter(isFailed).filter(isWithdrawn);
    for (const item of items) this.withdrawnActionIds.add(item.id);
  }
}

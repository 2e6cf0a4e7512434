import { listStops } from '@kilopost/domain';
import { buildAction } from '../../../tests/builders/action.builders';
import {
  buildCheckIn,
  buildDeliveryStop,
  buildExpense,
  buildLeg,
  buildOrder,
  buildOrderInProgress,
  buildPhoto,
  buildSignature,
  buildUser,
} from '../../../tests/builders/order.builders';
import {
  buildExpenseWithReceipt,
  buildReceiptAction,
  buildTripActions,
} from '../../../tests/builders/trip.builders';
import {
  advanceTime,
  installFakeClock,
  listWriteRequests,
  signInUser,
  startOfflinePhone,
  startPhone,
} from '../../../tests/support/sync-phone';

installFakeClock();

const stop = buildDeliveryStop({
  checkIn: buildCheckIn(),
  photos: [buildPhoto()],
  signature: buildSignature(),
});
const expenseId = buildExpense().id;
const order = buildOrderInProgress([stop], { expenses: [buildExpense({ id: expenseId })] });

describe('refused evidence', () => {
  it.each(['addPhoto', 'saveSignature'] as const)(
    'fails the queued completion with a refused %s, although the stop has enough evidence',
    async kind => {
      const phone = await startPhone([order]);
      phone.server.failRequests('invalid_media');

      await phone.saveActions(
        order.id,
        buildAction(kind, { stopId: stop.id }),
        buildAction('completeStop', { stopId: stop.id }),
      );

      expect(phone.describeItems()).toEqual([
        `${kind} invalid_media`,
        'completeStop earlier_item_failed',
      ]);
      expect(phone.server.getOrder(order.id).status).toBe('in_progress');
    },
  );

  describe('with the rest of a two-leg trip queued behind it', () => {
    const tripOrder = buildOrder({ legs: [buildLeg(), buildLeg()] });

    async function startPhoneWithRefusedPhoto() {
      const phone = await startPhone([tripOrder]);
      phone.server.failRequests('invalid_media', { route: 'POST /media' });
      await phone.saveActions(
        tripOrder.id,
        ...buildTripActions(tripOrder),
        buildAction('createExpense', { orderId: tripOrder.id }),
      );
      return phone;
    }

    it('sends only the later items that do not depend on it', async () => {
      const phone = await startPhoneWithRefusedPhoto();

      expect(listWriteRequests(phone.server).slice(2)).toEqual(['POST /media', 'POST /expenses']);
    });

    it('syncs the whole trip after a new photo and one Retry', async () => {
      const phone = await startPhoneWithRefusedPhoto();

      await phone.saveActions(
        tripOrder.id,
        buildAction('addPhoto', { stopId: listStops(tripOrder)[0].id }),
      );
      await phone.sync.retryOrder(tripOrder.id);
      await advanceTime();

      expect(phone.server.getOrder(tripOrder.id).status).toBe('completed');
      expect(phone.describeItems()).toEqual(['addPhoto invalid_media']);
    });
  });
});

it('sends the receipt of a refused edit with a later edit that keeps it', async () => {
  const receipt = buildReceiptAction(expenseId);
  const edit = buildAction('updateExpense', { expenseId, receiptPhotoId: receipt.id });
  const phone = await startPhone([order]);
  phone.server.failRequests('spent_at_out_of_range');

  await phone.saveActions(order.id, edit, receipt, edit);

  expect(phone.server.getOrder(order.id).expenses[0].receipt?.id).toBe(receipt.id);
});

it('finds the dependent items of a refusal that arrives before the order list', async () => {
  const expense = buildAction('createExpense', { orderId: order.id });
  const phone = await startOfflinePhone([order]);
  await phone.saveActions(
    order.id,
    expense,
    buildAction('updateExpense', { expenseId: expense.id }),
  );
  await phone.signOut();
  phone.device.setAirplaneMode(false);
  phone.server.failRequests('timeout', { route: 'GET /orders' });
  phone.server.failRequests('spent_at_out_of_range', { route: 'POST /expenses' });

  const signedInPhone = await signInUser(phone, buildUser());

  expect(signedInPhone.describeItems()).toEqual([
    'createExpense spent_at_out_of_range',
    'updateExpense earlier_item_failed',
  ]);
});

describe('Retry', () => {
  it("moves only that order's failed items to the end, in their original order", async () => {
    const otherOrder = buildOrder({ status: 'assigned' });
    const phone = await startPhone([order, otherOrder]);
    phone.server.failRequests('invalid_order_status', { route: 'POST', count: 2 });
    await phone.saveActions(order.id, ...buildExpenseWithReceipt({ orderId: order.id }));
    await phone.saveActions(otherOrder.id, buildAction('acceptOrder', { orderId: otherOrder.id }));
    phone.device.setAirplaneMode(true);
    await phone.saveActions(order.id, buildAction('deleteExpense', { expenseId }));

    await phone.sync.retryOrder(order.id);

    expect(phone.describeItems()).toEqual([
      'acceptOrder invalid_order_status',
      'deleteExpense queued',
      'createExpense queued',
      'addPhoto queued',
    ]);
  });

  it('leaves a later edit standing', async () => {
    const phone = await startPhone([order]);
    phone.server.failRequests('spent_at_out_of_range');
    await phone.saveActions(order.id, buildAction('updateExpense', { expenseId, amount: 10_000 }));
    await phone.saveActions(order.id, buildAction('updateExpense', { expenseId, amount: 20_000 }));

    await phone.sync.retryOrder(order.id);
    await advanceTime();

    expect(phone.server.getOrder(order.id).expenses[0].amount).toBe(20_000);
  });

  it('leaves standing a signature that was already queued when the earlier one failed', async () => {
    const phone = await startPhone([order]);
    phone.server.failRequests('invalid_order_status');
    await phone.saveActions(
      order.id,
      buildAction('saveSignature', { stopId: stop.id, recipientName: 'First' }),
      buildAction('saveSignature', { stopId: stop.id, recipientName: 'Second' }),
    );

    await phone.sync.retryOrder(order.id);
    await advanceTime();

    expect(listStops(phone.server.getOrder(order.id))[0].signature?.recipientName).toBe('Second');
  });
});

describe('Discard', () => {
  it('removes a failed expense together with its receipt', async () => {
    const phone = await startPhone([order]);
    phone.server.failRequests('spent_at_out_of_range');
    await phone.saveActions(order.id, ...buildExpenseWithReceipt({ orderId: order.id }));

    await phone.sync.discardItems([phone.getItems()[0].id]);

    expect(phone.getItems()).toEqual([]);
  });

  it('does not remove a queued item', async () => {
    const phone = await startOfflinePhone([order]);
    await phone.saveActions(order.id, buildAction('deleteExpense', { expenseId }));

    await phone.sync.discardItems([phone.getItems()[0].id]);

    expect(phone.describeItems()).toEqual(['deleteExpense queued']);
  });
});

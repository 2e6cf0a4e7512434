import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { buildAction } from '../../../../tests/builders/action.builders';
import { buildExpense, buildOrder } from '../../../../tests/builders/order.builders';
import { installFakeClock, startOfflinePhone } from '../../../../tests/support/sync-phone';
import { DriverSyncContext } from '../driver-sync.context';
import { useSaveActions } from '../use-save-actions';

installFakeClock();

const order = buildOrder({ expenses: [buildExpense()] });
const newExpense = buildAction('createExpense', { orderId: order.id });

async function renderSaveActions() {
  const phone = await startOfflinePhone([order]);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <DriverSyncContext value={phone.sync}>{children}</DriverSyncContext>
  );
  return { phone, ...renderHook(useSaveActions, { wrapper }).result.current };
}

it('ignores a second tap during the first save', async () => {
  const edit = buildAction('updateExpense', { expenseId: order.expenses[0].id });
  const { phone, saveActions } = await renderSaveActions();

  const results = await act(() =>
    Promise.all([saveActions(order.id, [edit]), saveActions(order.id, [edit])]),
  );

  expect(results).toEqual([true, false]);
  expect(phone.describeItems()).toEqual(['updateExpense queued']);
});

it('ignores a second tap after the record was saved', async () => {
  const { phone, saveActions } = await renderSaveActions();
  await act(() => saveActions(order.id, [newExpense]));

  const isSaved = await act(() => saveActions(order.id, [newExpense]));

  expect(isSaved).toBe(false);
  expect(phone.describeItems()).toEqual(['createExpense queued']);
});

it('saves on the next tap after a failed write', async () => {
  const { phone, saveActions } = await renderSaveActions();
  phone.device.storage.setWritesFailing(true);
  await act(() =>
    expect(saveActions(order.id, [newExpense])).rejects.toMatchObject({
      code: 'storage_write_failed',
    }),
  );

  phone.device.storage.setWritesFailing(false);
  await act(() => saveActions(order.id, [newExpense]));

  expect(phone.describeItems()).toEqual(['createExpense queued']);
});

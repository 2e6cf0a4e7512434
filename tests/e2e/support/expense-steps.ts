import { isOrderInTab, type ExpenseType, type Order } from '@kilopost/domain';
import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import { fetchOrderPage, signIn, type ApiCaller } from '../../../dev/api-client';
import type { TestLogin } from '../../../dev/seed/test-logins';
import type { Phone } from './phone';

export const LONG_NOTE =
  'Thay hai lốp sau và bố thắng tại gara Thành Công trên quốc lộ 51 vì xe cán đinh, đã gọi báo điều phối trước khi sửa';

/** Returns the API session of a seeded driver, and the one order in his Active tab. */
export async function fetchActiveOrder(api: ApiCaller, login: TestLogin) {
  const driver = await signIn(api, login);
  const { orders } = await fetchOrderPage(driver);
  const [order] = orders.filter(candidate => isOrderInTab(candidate, 'active'));
  return { driver, order };
}

export async function openExpenseList(phone: Phone, t: TFunction, order: Order): Promise<void> {
  await phone.openTab(t('orders.tab.active'));
  await phone.pressButton(new RegExp(order.code));
  await phone.pressButton(new RegExp(`^${t('orders.expenses')}`));
}

export async function fillNewExpense(
  phone: Phone,
  t: TFunction,
  type: ExpenseType,
  amountText: string,
): Promise<void> {
  await phone.pressButton(t('expenses.add'));
  await phone.page.getByRole('radio', { name: t(`common.expenseType.${type}`) }).click();
  await expect(phone.getField(t('expenses.form.amount'))).toBeFocused();
  await phone.page.keyboard.type(amountText);
}

export async function takeReceiptPhoto(phone: Phone, t: TFunction): Promise<void> {
  await phone.pressButton(t('expenses.receipt.take'));
  await phone.pressButton(t('camera.takePhoto'));
  await phone.pressButton(t('camera.save'));
}

/** Opens the first expense of `type` in the driver's list or the dispatcher's queue. */
export async function openExpense(phone: Phone, t: TFunction, type: ExpenseType): Promise<void> {
  await phone
    .getButton(new RegExp(`^${t(`common.expenseType.${type}`)}`))
    .first()
    .click();
}

import type { Order } from '@kilopost/domain';
import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton, pressControl } from './render-app';
import { openOrder } from './trip-steps';

/** Goes from the driver's tabs to the expenses of `order`. */
export async function openExpenseList(order: Order, tabLabel = 'Active') {
  await openTab(tabLabel);
  await openOrder(order);
  await pressButton(/^Expenses/);
}

export async function fillNewExpense(typeLabel: string, amountText: string) {
  await pressButton('Add expense');
  await pressControl('radio', typeLabel);
  await fillField('Amount', amountText);
}

export async function logExpense(typeLabel: string, amountText: string) {
  await fillNewExpense(typeLabel, amountText);
  await pressButton('Save expense');
}

/** A row's accessible name is its text, which starts with the type. */
export function findExpenseRow(typeLabel: string) {
  return screen.findByRole('button', { name: new RegExp(`^${typeLabel}`) });
}

export function openExpense(typeLabel: string) {
  return pressButton(new RegExp(`^${typeLabel}`));
}

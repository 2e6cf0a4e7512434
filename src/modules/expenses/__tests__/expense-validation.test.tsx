import { screen } from '@testing-library/react-native';
import { fillNewExpense, logExpense } from '../../../../tests/support/expense-steps';
import { fillField, pressButton } from '../../../../tests/support/render-app';
import { pickSpentAt, renderExpenseList, setUpFakeClock } from './driver-steps';

setUpFakeClock();

describe('the amount', () => {
  it.each([
    ['1', 1],
    ['150', 150],
    ['100000000', 100_000_000],
    ['150000', 150_000],
    ['150.000', 150_000],
    ['150,000', 150_000],
    ['150 000', 150_000],
    ['150.000đ', 150_000],
    ['150,000 VND', 150_000],
    ['1.500.000 ₫', 1_500_000],
    ['1,500,000', 1_500_000],
  ])('saves "%s" as %d', async (amountText, amount) => {
    const { getServerExpenses } = await renderExpenseList();

    await logExpense('Toll', amountText);

    expect(getServerExpenses()).toMatchObject([{ amount }]);
  });

  it.each([
    ['', 'Enter the amount'],
    ['0', 'The amount must be at least 1 ₫'],
    ['100000001', 'The amount can be at most 100,000,000 ₫'],
    ['150.5', 'Enter a whole amount, without decimals'],
    ['1.50.000', 'Check the dots and commas, or use digits only, like 1500000'],
    ['1.500,000', 'Check the dots and commas, or use digits only, like 1500000'],
    ['150k', 'Write the amount in full: 150000, not 150k'],
    ['1tr5', 'Write the amount in full: 150000, not 150k'],
    ['1e5', 'Use digits only, like 150000'],
    ['-5', 'Enter the amount without a minus sign'],
  ])('refuses "%s" with "%s"', async (amountText, expectedMessage) => {
    const { getServerExpenses } = await renderExpenseList();

    await logExpense('Toll', amountText);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getServerExpenses()).toEqual([]);
  });

  it('is shown formatted below the field', async () => {
    await renderExpenseList();

    await fillNewExpense('Fuel', '1250000');

    expect(screen.getByText('1,250,000 ₫')).toBeOnTheScreen();
  });

  it('gets no message while a group of digits is still being typed', async () => {
    await renderExpenseList();

    await fillNewExpense('Toll', '150.0');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('gets a hint at 999', async () => {
    await renderExpenseList();

    await fillNewExpense('Toll', '999');

    expect(screen.getByText('For 999,000 ₫, tap 000.')).toBeOnTheScreen();
  });

  it('gets no hint at 1,000', async () => {
    await renderExpenseList();

    await fillNewExpense('Toll', '1000');

    expect(screen.queryByText(/tap 000/)).not.toBeOnTheScreen();
  });

  it.each([
    ['150', '150000'],
    ['1.500', '1500000'],
    ['', ''],
  ])('changes from "%s" to "%s" with the 000 key', async (amountText, expectedText) => {
    await renderExpenseList();
    await fillNewExpense('Toll', amountText);

    await pressButton('Add three zeros');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(expectedText);
  });
});

describe('the date and time, at 09:00 on the planned date', () => {
  it('defaults to the current time', async () => {
    await renderExpenseList();

    await pressButton('Add expense');

    expect(screen.getByText('Today, 8 Jan · 09:00')).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-06T00:00', '2027-01-05T17:00:00.000Z'],
    ['2027-01-08T10:00', '2027-01-08T03:00:00.000Z'],
  ])('saves %s', async (vietnamTime, spentAt) => {
    const { getServerExpenses } = await renderExpenseList({ plannedDate: '2027-01-08' });
    await fillNewExpense('Toll', '150000');

    await pickSpentAt(vietnamTime);
    await pressButton('Save expense');

    expect(getServerExpenses()).toMatchObject([{ spentAt }]);
  });

  it.each([
    ['2027-01-05T23:59', 'Expenses for this order can be logged from 6 Jan'],
    ['2027-01-08T10:01', 'The latest time allowed is 10:00, one hour from now'],
  ])('refuses %s with "%s"', async (vietnamTime, expectedMessage) => {
    const { getServerExpenses } = await renderExpenseList({ plannedDate: '2027-01-08' });
    await fillNewExpense('Toll', '150000');

    await pickSpentAt(vietnamTime);
    await pressButton('Save expense');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getServerExpenses()).toEqual([]);
  });
});

describe('an order that is planned too far ahead for any expense', () => {
  it('names the first allowed day as soon as the form opens', async () => {
    await renderExpenseList({ plannedDate: '2027-01-12' });

    await pressButton('Add expense');

    expect(screen.getByText('Expenses for this order can be logged from 10 Jan')).toBeOnTheScreen();
  });

  it('gives the same message for a time on that day', async () => {
    await renderExpenseList({ plannedDate: '2027-01-12' });
    await pressButton('Add expense');

    await pickSpentAt('2027-01-10T08:00');

    expect(screen.getByText('Expenses for this order can be logged from 10 Jan')).toBeOnTheScreen();
  });
});

describe('the other fields', () => {
  it('asks for a type instead of assuming one', async () => {
    await renderExpenseList();
    await pressButton('Add expense');
    await fillField('Amount', '150000');

    await pressButton('Save expense');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a type');
  });

  it.each([
    ['  Trạm Phú Mỹ '.normalize('NFD'), 'Trạm Phú Mỹ'],
    ['   ', null],
  ])('saves the note "%s" as %p', async (noteText, note) => {
    const { getServerExpenses } = await renderExpenseList();
    await fillNewExpense('Toll', '150000');

    await fillField('Note (optional)', noteText);
    await pressButton('Save expense');

    expect(getServerExpenses()).toMatchObject([{ note }]);
  });

  it('states the limit for a note of 2,001 characters', async () => {
    await renderExpenseList();
    await fillNewExpense('Toll', '150000');

    await fillField('Note (optional)', 'a'.repeat(2001));
    await pressButton('Save expense');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 2,000 characters');
  });
});

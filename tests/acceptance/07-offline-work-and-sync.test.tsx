import { addDays, getVietnamDayStart, HOUR_MS, toVietnamDate } from '@kilopost/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createStartedOrder, createTestUsers } from '../support/api-orders';
import { openMonitor } from '../support/dispatch-steps';
import { findExpenseRow, logExpense } from '../support/expense-steps';
import { openPhone, setUpRealApi } from '../support/real-api';
import { openTab, pressButton, pressControl } from '../support/render-app';
import { checkInAtStop, openOrder, openStop, takePhotos } from '../support/trip-steps';

const REAL_TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
] as const;

const api = setUpRealApi();

/** Checks in, takes two photos and logs a toll in airplane mode, then opens Profile. */
async function workOffline() {
  const { dispatcher, driver, order, pickup } = await createStartedOrder(
    await createTestUsers(api),
  );
  const device = await openPhone(driver);
  device.setPosition({ lat: pickup.lat, lng: pickup.lng });
  await openOrder(order);
  await act(async () => device.setAirplaneMode(true));

  await openStop(pickup);
  await checkInAtStop();
  await takePhotos(2);
  await pressButton('Back');
  await pressButton(/^Expenses/);
  await logExpense('Toll', '150000');
  await pressButton('Back');
  await pressButton('Back');
  await openTab('Profile');
  return { dispatcher, order, device };
}

/** Replaces only Date. The server, in its own process, keeps the real time. */
function setPhoneClock(now: Date) {
  jest.useFakeTimers({ now, doNotFake: [...REAL_TIMER_APIS] });
}

afterEach(() => jest.useRealTimers());

describe('Offline work and sync', () => {
  it('counts a check-in, two photos and an expense as 4 pending items', async () => {
    await workOffline();

    expect(await screen.findByText('4 items not synced')).toBeOnTheScreen();
  });

  it('empties the queue on reconnect, and the monitor shows the original device time', async () => {
    const yesterday = addDays(toVietnamDate(new Date()), -1);
    setPhoneClock(new Date(getVietnamDayStart(yesterday).getTime() + 9 * HOUR_MS));
    const { dispatcher, order, device } = await workOffline();
    jest.useRealTimers();

    await act(async () => device.setAirplaneMode(false));

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    await openMonitor(dispatcher, order);
    expect(screen.getByText(/^Checked in .+ 09:00 · received /)).toBeOnTheScreen();
    const photos = screen.getAllByLabelText(/^View picture/);
    expect(photos).toHaveLength(2);
    fireEvent.press(photos[0]);
    expect(await screen.findByText(/^Yesterday, .+ · 09:00$/)).toBeOnTheScreen();
    await pressButton('Close');
    await pressControl('radio', 'Expenses · 1');
    expect(await findExpenseRow('Toll')).toHaveTextContent(/09:00/);
  });
});

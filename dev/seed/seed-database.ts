import { addDays, getVietnamDayStart, HOUR_MS, toVietnamDate } from '@kilopost/domain';
import { buildServer } from '../../server/src/build-server';
import type { Database } from '../../server/src/database/connection';
import { createAccount } from '../../server/src/modules/auth/accounts.service';
import type { ServerContext } from '../../server/src/server-context';
import {
  acceptOrder,
  assignOrder,
  cancelOrder,
  createDraft,
  rejectOrder,
  signIn,
} from '../api-client';
import { createSeedClock, type SeedContext } from './seed-context';
import { seedExpense, seedTrip } from './seed-driver-work';
import { SEED_ORDERS, type SeedOrder } from './seed-orders';
import {
  DISABLED_LOGIN,
  DISPATCHER_LOGIN,
  DRIVER_LOGIN,
  SECOND_DRIVER_LOGIN,
  TEMPORARY_PASSWORD_LOGIN,
} from './test-logins';

const WORKDAY_START_MS = 7 * HOUR_MS;

/** Longer than the work on any of today's orders, so that no record is dated in the future. */
const TODAY_WORK_DURATION_MS = 3.5 * HOUR_MS;

const ACCOUNTS = [
  { ...DRIVER_LOGIN, role: 'driver', vehiclePlate: '51C-284.67' },
  { ...SECOND_DRIVER_LOGIN, role: 'driver', vehiclePlate: '50H-119.32' },
  { ...DISPATCHER_LOGIN, role: 'dispatcher' },
  {
    ...TEMPORARY_PASSWORD_LOGIN,
    role: 'driver',
    vehiclePlate: '61C-507.18',
    isPasswordTemporary: true,
  },
  { ...DISABLED_LOGIN, role: 'driver', vehiclePlate: '51D-730.45', active: false },
] as const;

async function seedAccounts(database: Database): Promise<void> {
  for (const { description, ...account } of ACCOUNTS) {
    const email = `${account.username}@example.com`;
    await createAccount(database, { email, isPasswordTemporary: false, ...account });
  }
}

function getWorkStartTime(plannedDate: string): Date {
  const currentTime = new Date();
  return plannedDate < toVietnamDate(currentTime)
    ? new Date(getVietnamDayStart(plannedDate).getTime() + WORKDAY_START_MS)
    : new Date(currentTime.getTime() - TODAY_WORK_DURATION_MS);
}

async function seedOrder(context: SeedContext, seed: SeedOrder): Promise<void> {
  const { clock, dispatcher, driver } = context;
  const { customerName, cargoNote, legs, status } = seed;
  const plannedDate = addDays(toVietnamDate(new Date()), seed.dayOffset);
  clock.setTime(getWorkStartTime(plannedDate));

  const { order } = await createDraft(dispatcher, { customerName, cargoNote, plannedDate, legs });
  if (status === 'draft') return;
  await assignOrder(dispatcher, order.id, driver.user.id);
  if (status === 'assigned') return;

  clock.advanceMinutes(12);
  if (status === 'cancelled') {
    await cancelOrder(dispatcher, order.id);
  } else if (status === 'rejected') {
    await rejectOrder(driver, order.id, { reason: seed.rejectReason });
  } else {
    await acceptOrder(driver, order.id);
    await seedTrip(context, order, seed);
    for (const expense of seed.expenses ?? []) await seedExpense(context, order, expense);
  }
}

/** Creates the test logins, then the orders through a temporary server whose clock is set back. */
export async function seedDatabase(context: ServerContext): Promise<void> {
  await seedAccounts(context.database);

  const clock = createSeedClock();
  const server = await buildServer({ ...context, clock });
  try {
    const api = { baseUrl: await server.listen({ host: '127.0.0.1', port: 0 }) };
    const dispatcher = await signIn(api, DISPATCHER_LOGIN);
    for (const seed of SEED_ORDERS)
      await seedOrder({ clock, dispatcher, driver: await signIn(api, seed.driver) }, seed);
  } finally {
    await server.close();
  }
}

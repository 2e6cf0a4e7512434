import type { CheckIn, Expense, Leg, Order, Photo, Signature, Stop, User } from '@kilopost/domain';
import type { Generated, GeneratedAlways } from 'kysely';

interface InsertionOrdered {
  insertionIndex: GeneratedAlways<number>;
}

interface UsersTable extends Omit<User, 'id' | 'active'> {
  id: Generated<string>;
  active: Generated<boolean>;
  email: string | null;
  passwordHash: string;
  isPasswordTemporary: boolean;
}

interface OrdersTable extends Omit<Order, 'driver' | 'legs' | 'expenses'>, InsertionOrdered {
  /** The code and the customer name after `foldSearchText`. */
  searchText: string;
  /** When the order entered the driver's Done tab. */
  finishedAt: string | null;
}

interface OrderActionsTable {
  id: string;
  orderId: string;
  userId: string;
  kind: string;
  requestHash: string;
  deviceTime: string;
  serverTime: string;
}

/** Names are camelCase here and snake_case in PostgreSQL. Timestamps are ISO 8601 text in UTC. */
export interface Tables {
  users: UsersTable;
  sessions: { id: Generated<string>; userId: string; refreshTokenHash: string; expiresAt: string };
  resetCodes: { userId: string; codeHash: string; expiresAt: string };
  attemptCounters: { kind: string; username: string; attemptCount: number; expiresAt: string };
  orderCodeCounters: { year: number; lastNumber: number };
  orders: OrdersTable;
  orderActions: OrderActionsTable;
  legs: Omit<Leg, 'stops'>;
  sites: { id: string; searchText: string; lastUsedAt: string };
  stops: Omit<Stop, 'checkIn' | 'photos' | 'signature'> & InsertionOrdered & { siteId: string };
  checkIns: CheckIn;
  media: { id: string; orderId: string; fileName: string; format: 'jpeg' | 'png' };
  photos: Omit<Photo, 'remoteUrl'> & InsertionOrdered;
  signatures: Omit<Signature, 'remoteUrl'>;
  expenses: Omit<Expense, 'receipt' | 'reviewerName'> &
    InsertionOrdered & { reviewedBy: string | null };
  /** Written only by a trigger on `expenses`. */
  expenseTotals: Pick<Expense, 'driverId' | 'status' | 'amount'> & { expenseCount: number };
}

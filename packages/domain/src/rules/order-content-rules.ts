import { createFieldViolation, type FieldError, type RuleViolation } from '../errors';
import { MAX_LEGS_PER_ORDER, MAX_STOPS_PER_ORDER } from '../limits';
import type { OrderContent } from '../schemas/dispatcher-action';
import type { StopType } from '../schemas/order';
import type { User } from '../schemas/user';

/** The part of a leg that these rules read. An order, a request and the editor's form all have it. */
interface LegOutline {
  stops: readonly { type: StopType }[];
}

type DriverAccount = Pick<User, 'role' | 'active'>;

/** The indexes, from 0, name the first leg or stop beyond the limit. */
export type OrderLimitIssue =
  | { reason: 'too_many_legs'; legIndex: number }
  | { reason: 'too_many_stops'; legIndex: number; stopIndex: number };

export type AssignmentIssue =
  | { reason: 'driver_missing' | 'driver_unavailable' | 'pickup_missing' | 'delivery_missing' }
  | { reason: 'empty_leg'; legIndex: number };

/** Returns why an order with `legs` cannot be saved, even as a draft. */
export function listOrderLimitIssues(legs: readonly LegOutline[]): OrderLimitIssue[] {
  const issues: OrderLimitIssue[] = [];
  if (legs.length > MAX_LEGS_PER_ORDER)
    issues.push({ reason: 'too_many_legs', legIndex: MAX_LEGS_PER_ORDER });

  const stopIndexes = legs.flatMap((leg, legIndex) =>
    leg.stops.map((_stop, stopIndex) => ({ legIndex, stopIndex })),
  );
  const firstExcessStop = stopIndexes[MAX_STOPS_PER_ORDER];
  if (firstExcessStop) issues.push({ reason: 'too_many_stops', ...firstExcessStop });
  return issues;
}

/** Returns why an order with `legs` cannot be assigned to `driver`. */
export function listAssignmentIssues(
  legs: readonly LegOutline[],
  driver: DriverAccount | undefined,
): AssignmentIssue[] {
  const issues: AssignmentIssue[] = [];
  if (!driver) issues.push({ reason: 'driver_missing' });
  else if (driver.role !== 'driver' || !driver.active)
    issues.push({ reason: 'driver_unavailable' });

  legs.forEach((leg, legIndex) => {
    if (leg.stops.length === 0) issues.push({ reason: 'empty_leg', legIndex });
  });

  const stopTypes = legs.flatMap(leg => leg.stops.map(stop => stop.type));
  if (!stopTypes.includes('pickup')) issues.push({ reason: 'pickup_missing' });
  if (!stopTypes.includes('delivery')) issues.push({ reason: 'delivery_missing' });
  return issues;
}

function toFieldError(issue: OrderLimitIssue | AssignmentIssue): FieldError {
  switch (issue.reason) {
    case 'too_many_legs':
      return {
        path: `legs.${issue.legIndex}`,
        message: `an order has at most ${MAX_LEGS_PER_ORDER} legs`,
      };
    case 'too_many_stops':
      return {
        path: `legs.${issue.legIndex}.stops.${issue.stopIndex}`,
        message: `an order has at most ${MAX_STOPS_PER_ORDER} stops`,
      };
    case 'driver_missing':
    case 'driver_unavailable':
      return { path: 'driverId', message: 'driverId must name an active driver' };
    case 'empty_leg':
      return { path: `legs.${issue.legIndex}.stops`, message: 'a leg needs at least one stop' };
    case 'pickup_missing':
      return { path: 'legs', message: 'an order needs at least one pickup' };
    case 'delivery_missing':
      return { path: 'legs', message: 'an order needs at least one delivery' };
  }
}

function toViolation(
  code: RuleViolation['code'],
  issues: (OrderLimitIssue | AssignmentIssue)[],
): RuleViolation | undefined {
  if (issues.length === 0) return undefined;
  const fieldErrors = issues.map(toFieldError);
  return { code, message: fieldErrors.map(error => error.message).join('; '), fieldErrors };
}

/** `driver` is the account that `content.driverId` names. A draft may name a disabled driver. */
export function findOrderContentViolation(
  content: OrderContent,
  driver: DriverAccount | undefined,
): RuleViolation | undefined {
  if (content.driverId !== null && driver?.role !== 'driver') {
    return createFieldViolation(
      'validation_failed',
      'driverId',
      `driverId must name a driver, received ${content.driverId}`,
    );
  }
  return toViolation('limit_exceeded', listOrderLimitIssues(content.legs));
}

export function findAssignmentViolation(
  legs: readonly LegOutline[],
  driver: DriverAccount | undefined,
): RuleViolation | undefined {
  return toViolation('validation_failed', listAssignmentIssues(legs, driver));
}

import { DAY_MS, MINUTE_MS } from '@kilopost/domain';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import {
  getAttemptCount,
  incrementAttemptCount,
  type CounterKey,
} from './attempt-counters.repository';

export const RESET_CODE_LIFETIME_MS = 10 * MINUTE_MS;

/** A window starts with the first attempt. Further attempts do not extend it. */
const ATTEMPT_LIMITS: Record<CounterKey['kind'], { maxCount: number; windowMs: number }> = {
  wrong_password: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  reset_code_request: { maxCount: 5, windowMs: DAY_MS },
  reset_code_attempt: { maxCount: 5, windowMs: RESET_CODE_LIFETIME_MS },
};

function createLimitError({ kind }: CounterKey): ApiError {
  const { maxCount, windowMs } = ATTEMPT_LIMITS[kind];
  return new ApiError({
    code: 'rate_limited',
    message: `${kind} is limited to ${maxCount} per username in ${windowMs / MINUTE_MS} minutes`,
  });
}

/** Counts one attempt, and refuses it when it exceeds the limit. */
export async function consumeAttempt(
  { database, clock }: ServerContext,
  key: CounterKey,
): Promise<void> {
  const { maxCount, windowMs } = ATTEMPT_LIMITS[key.kind];
  const currentTime = clock.getCurrentTime();
  const expiresAt = new Date(currentTime.getTime() + windowMs);
  const attemptCount = await incrementAttemptCount(database, key, { currentTime, expiresAt });
  if (attemptCount > maxCount) throw createLimitError(key);
}

export async function assertAttemptsRemain(
  { database, clock }: ServerContext,
  key: CounterKey,
): Promise<void> {
  const attemptCount = await getAttemptCount(database, key, clock.getCurrentTime());
  if (attemptCount >= ATTEMPT_LIMITS[key.kind].maxCount) throw createLimitError(key);
}

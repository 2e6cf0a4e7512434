import { createNotFoundViolation, type RuleViolation } from '@kilopost/domain';

/** A refusal. The error handler sends `violation` as the response body. */
export class ApiError extends Error {
  constructor(readonly violation: RuleViolation) {
    super(violation.message);
  }
}

export function assertNoViolation(violation: RuleViolation | undefined): void {
  if (violation) throw new ApiError(violation);
}

export function throwNotFound(recordType: string, id: string): never {
  throw new ApiError(createNotFoundViolation(recordType, id));
}

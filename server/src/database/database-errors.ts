import { DatabaseError } from 'pg';

const UNIQUE_VIOLATION_SQLSTATE = '23505';

/** Connection exception, transaction rollback, insufficient resources, operator intervention. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;

const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

/** pg reports these failures as plain errors without a code. */
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

export function isUniqueViolation(error: unknown): error is DatabaseError {
  return error instanceof DatabaseError && error.code === UNIQUE_VIOLATION_SQLSTATE;
}

export function isDatabaseUnavailable(error: NodeJS.ErrnoException): boolean {
  const code = error.code ?? '';
  // FATAL means that PostgreSQL refused or ended the connection.
  if (error instanceof DatabaseError)
    return error.severity === 'FATAL' || TRANSIENT_SQLSTATE_PATTERN.test(code);
  return (
    error.syscall === 'connect' ||
    NETWORK_ERROR_CODES.includes(code) ||
    CONNECTION_MESSAGE_PATTERN.test(error.message)
  );
}

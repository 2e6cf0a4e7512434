import {
  HTTP_STATUS_BY_ERROR_CODE,
  MAX_JSON_BODY_BYTES,
  createFieldViolation,
  type RuleViolation,
} from '@kilopost/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable, isUniqueViolation } from '../database/database-errors';
import { ApiError } from './api-error';

const MAX_FIELD_ERROR_COUNT = 50;

function toValidationViolation({
  validation = [],
  validationContext = 'body',
}: FastifyError): RuleViolation {
  const fieldErrors = validation.slice(0, MAX_FIELD_ERROR_COUNT).map(issue => ({
    path: issue.instancePath.slice(1).replaceAll('/', '.') || validationContext,
    message: issue.message ?? 'Invalid input',
  }));
  return {
    code: 'validation_failed',
    message: fieldErrors.map(({ path, message }) => `${path}: ${message}`).join('; '),
    fieldErrors,
  };
}

function toViolation(error: FastifyError): RuleViolation {
  if (error instanceof ApiError) return error.violation;
  if (error.validation) return toValidationViolation(error);
  if (error.statusCode === 413) {
    return {
      code: 'payload_too_large',
      message: `request body must be at most ${MAX_JSON_BODY_BYTES} bytes`,
    };
  }
  // Fastify's own refusals: malformed JSON, an unsupported content type, an invalid URL.
  if (error.statusCode && error.statusCode < 500)
    return createFieldViolation('validation_failed', 'request', error.message);
  // The rules see one order, so only the database detects an id that another order uses.
  if (isUniqueViolation(error))
    return { code: 'id_conflict', message: `an id is already in use in ${error.table}` };
  if (isDatabaseUnavailable(error))
    return { code: 'service_unavailable', message: 'the database is unavailable' };
  if (error.code === 'ENOSPC')
    return { code: 'service_unavailable', message: 'the media directory is full' };
  return { code: 'internal_error', message: 'internal server error' };
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const violation = toViolation(error);
  const status = HTTP_STATUS_BY_ERROR_CODE[violation.code];
  if (status >= 500) request.log.error({ err: error }, violation.message);
  return reply.status(status).send(violation);
}

import { createFieldViolation, MAX_IMAGE_BYTES, MAX_JSON_BODY_BYTES } from '@kilopost/domain';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../http/api-error';

const LIMITS = { parts: 2, fileSize: MAX_IMAGE_BYTES, fieldSize: MAX_JSON_BODY_BYTES };

/**
 * A preValidation hook that sets `request.body` to the parts by name. The plugin's own
 * `attachFieldsToBody` hook would answer a malformed body with a 500.
 */
export async function readMultipartBody(request: FastifyRequest): Promise<void> {
  const body: Record<string, unknown> = {};
  try {
    for await (const part of request.parts({ limits: LIMITS }))
      body[part.fieldname] = part.type === 'file' ? await part.toBuffer() : part.value;
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      const message = `file must be at most ${MAX_IMAGE_BYTES} bytes`;
      throw new ApiError(createFieldViolation('payload_too_large', 'file', message));
    }
    const message = 'body must be multipart/form-data with the parts metadata and file';
    throw new ApiError(createFieldViolation('validation_failed', 'body', message));
  }
  request.body = body;
}

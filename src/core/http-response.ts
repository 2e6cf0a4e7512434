import { errorResponseSchema } from '@kilopost/domain';
import { HttpStatusCode } from 'axios';
import type { ZodType } from 'zod';
import { ApiError } from './api-error';

export interface HttpResponse {
  status: number;
  bodyText: string;
  etag?: string;
}

const HTTP_PAYLOAD_TOO_LARGE = 413;

/** Returns the text itself when it is not JSON, so that it matches no response schema. */
function parseBody({ status, bodyText }: HttpResponse): unknown {
  if (status === HttpStatusCode.NoContent) return undefined;
  try {
    return JSON.parse(bodyText);
  } catch {
    return bodyText;
  }
}

/**
 * Returns the data of a successful response and throws an ApiError for any other.
 * A body that is not this API's JSON, such as a Wi-Fi login page, counts as no network.
 */
export function parseResponse<Data>(response: HttpResponse, schema: ZodType<Data>): Data {
  const { status } = response;
  const body = parseBody(response);

  if (status < HttpStatusCode.MultipleChoices) {
    const result = schema.safeParse(body);
    if (result.success) return result.data;
  } else {
    const result = errorResponseSchema.safeParse(body);
    if (result.success) throw new ApiError({ ...result.data, status });
  }

  // A proxy refuses an oversized body with its own page, and would refuse every retry.
  if (status === HTTP_PAYLOAD_TOO_LARGE)
    throw new ApiError({ code: 'payload_too_large', message: 'request body is too large', status });
  throw new ApiError({
    code: 'network_unreachable',
    message: `response with status ${status} does not match the API's schema`,
  });
}

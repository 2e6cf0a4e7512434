import axios from 'axios';
import { z, type ZodType } from 'zod';
import { ApiError, toError } from './api-error';
import { parseResponse, type HttpResponse } from './http-response';
import type { DeviceServices } from './services/device-services';
import type { UploadRequest } from './services/network';

const JSON_TIMEOUT_MS = 10_000;
const UPLOAD_IDLE_TIMEOUT_MS = 30_000;

/** The schema of a 204 response. */
export const emptyResponseSchema = z.undefined();

export type HttpServices = Pick<DeviceServices, 'apiBaseUrl' | 'httpAdapter' | 'fileUploader'>;
export type HttpHeaders = Record<string, string>;

export interface JsonRequest<Data> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  /** Null and undefined values are omitted. */
  query?: object;
  body?: object;
  /** The schema of a successful response. */
  schema: ZodType<Data>;
  signal?: AbortSignal;
}

export interface FileRequest<Data> extends Pick<
  UploadRequest,
  'metadataJson' | 'filePath' | 'contentType' | 'onProgress'
> {
  path: string;
  schema: ZodType<Data>;
}

export interface HttpClient {
  /** Rejects with an ApiError. */
  sendRequest: <Data>(request: JsonRequest<Data>) => Promise<Data>;
}

// The transport's own error holds the request and its token, so only its message is kept.
function createUnreachableError(cause: unknown): ApiError {
  return new ApiError({ code: 'network_unreachable', message: toError(cause).message });
}

/** Resolves for every HTTP status. */
export async function transmitJson(
  { apiBaseUrl, httpAdapter }: HttpServices,
  request: JsonRequest<unknown>,
  headers: HttpHeaders,
): Promise<HttpResponse> {
  // On iOS the `timeout` option of axios is an idle timeout, not a deadline.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, JSON_TIMEOUT_MS);
  request.signal?.addEventListener('abort', abortRequest);

  try {
    const response = await axios.request<string>({
      adapter: httpAdapter,
      baseURL: apiBaseUrl,
      method: request.method,
      url: request.path,
      params: request.query,
      data: request.body,
      headers,
      responseType: 'text',
      validateStatus: null,
      signal: controller.signal,
    });
    return { status: response.status, bodyText: response.data, etag: response.headers.etag };
  } catch (error) {
    throw createUnreachableError(error);
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener('abort', abortRequest);
  }
}

/** Resolves for every HTTP status. A slow upload may take any time; a stalled one is aborted. */
export async function transmitFile(
  { apiBaseUrl, fileUploader }: HttpServices,
  { path, metadataJson, filePath, contentType, onProgress }: FileRequest<unknown>,
  headers: HttpHeaders,
): Promise<HttpResponse> {
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  let timer = setTimeout(abortUpload, UPLOAD_IDLE_TIMEOUT_MS);

  try {
    return await fileUploader.uploadFile({
      url: `${apiBaseUrl}${path}`,
      headers,
      metadataJson,
      filePath,
      contentType,
      signal: controller.signal,
      onProgress: (sentBytes, totalBytes) => {
        clearTimeout(timer);
        timer = setTimeout(abortUpload, UPLOAD_IDLE_TIMEOUT_MS);
        onProgress(sentBytes, totalBytes);
      },
    });
  } catch (error) {
    throw createUnreachableError(error);
  } finally {
    clearTimeout(timer);
  }
}

/** Creates the client for the endpoints that need no session. */
export function createHttpClient(services: HttpServices): HttpClient {
  return {
    sendRequest: async request =>
      parseResponse(await transmitJson(services, request, {}), request.schema),
  };
}

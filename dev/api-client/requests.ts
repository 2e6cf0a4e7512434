import { randomUUID } from 'node:crypto';
import {
  actionResponseSchema,
  errorResponseSchema,
  mediaResponseSchema,
  sessionSchema,
  type ActionInput,
  type ActionResponse,
  type LoginInput,
  type Session,
} from '@kilopost/domain';
import type { ZodType } from 'zod';

export interface ApiCaller {
  baseUrl: string;
  accessToken?: string;
}

export type ApiSession = ApiCaller & Session;

/** Sends a request as given, with the caller's token, and resolves whatever the status. */
export function sendRawRequest(
  { baseUrl, accessToken }: ApiCaller,
  path: string,
  options: RequestInit = {},
): Promise<Response> {
  const headers = new Headers(options.headers);
  if (accessToken) headers.set('authorization', `Bearer ${accessToken}`);
  return fetch(baseUrl + path, { ...options, headers });
}

/** Returns the JSON body. A refusal rejects with an error that has `status`, `code` and `fieldErrors`. */
async function readResponse(response: Response): Promise<unknown> {
  if (response.status === 204) return undefined;
  const body: unknown = await response.json();
  if (response.ok) return body;
  const violation = errorResponseSchema.parse(body);
  throw Object.assign(new Error(violation.message), violation, { status: response.status });
}

export async function sendRequest(
  caller: ApiCaller,
  method: string,
  path: string,
  body?: object,
): Promise<unknown> {
  const content = body && {
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  return readResponse(await sendRawRequest(caller, path, { method, ...content }));
}

export async function fetchResource<Resource>(
  caller: ApiCaller,
  path: string,
  schema: ZodType<Resource>,
): Promise<Resource> {
  return schema.parse(await sendRequest(caller, 'GET', path));
}

function createActionInput(): ActionInput {
  return { actionId: randomUUID(), deviceTime: new Date().toISOString() };
}

/** Sends a write. `actionId` defaults to a new id and `deviceTime` to the current time. */
export async function sendWrite(
  caller: ApiCaller,
  method: string,
  path: string,
  fields: object = {},
): Promise<ActionResponse> {
  const body = { ...createActionInput(), ...fields };
  return actionResponseSchema.parse(await sendRequest(caller, method, path, body));
}

export function sendDelete(
  caller: ApiCaller,
  path: string,
  fields: Partial<ActionInput> = {},
): Promise<unknown> {
  const query = new URLSearchParams({ ...createActionInput(), ...fields });
  return sendRequest(caller, 'DELETE', `${path}?${query}`);
}

export async function sendMedia(
  caller: ApiCaller,
  metadata: object,
  file: Uint8Array,
): Promise<ActionResponse & { remoteUrl: string }> {
  const body = new FormData();
  body.append(
    'metadata',
    JSON.stringify({ ...createActionInput(), id: randomUUID(), ...metadata }),
  );
  body.append('file', new Blob([new Uint8Array(file)]));
  const response = await sendRawRequest(caller, '/media', { method: 'POST', body });
  return mediaResponseSchema.parse(await readResponse(response));
}

export async function signIn(
  { baseUrl }: ApiCaller,
  { username, password }: LoginInput,
): Promise<ApiSession> {
  const session = await sendRequest({ baseUrl }, 'POST', '/auth/login', { username, password });
  return { ...sessionSchema.parse(session), baseUrl };
}

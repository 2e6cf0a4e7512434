import { sessionSchema, type Session } from '@kilopost/domain';
import { HttpStatusCode } from 'axios';
import { ApiError, getErrorCode, type AppErrorCode } from './api-error';
import {
  createHttpClient,
  transmitFile,
  transmitJson,
  type FileRequest,
  type HttpClient,
  type HttpHeaders,
  type HttpServices,
  type JsonRequest,
} from './http-client';
import { parseResponse } from './http-response';

export type SessionRefusal = 'expired' | 'account_disabled';

const SESSION_REFUSAL_BY_ERROR_CODE: Partial<Record<AppErrorCode, SessionRefusal>> = {
  invalid_token: 'expired',
  password_change_required: 'expired',
  account_disabled: 'account_disabled',
};

/** A refresh also returns the user, so after a change of role the app opens the right screens. */
const REFRESH_ERROR_CODES: readonly AppErrorCode[] = ['invalid_token', 'role_forbidden'];

/** The client of one session. Once that has ended, every call rejects with `session_ended`. */
export interface ApiClient extends HttpClient {
  /** Resolves null when the resource still matches `etag`. */
  sendConditionalRequest: <Data>(
    request: JsonRequest<Data>,
    etag: string | undefined,
  ) => Promise<{ data: Data; etag: string | undefined } | null>;
  uploadFile: <Data>(request: FileRequest<Data>) => Promise<Data>;
  getAccessToken: () => string;
  /** Resolves the replacement of `rejectedToken`. Concurrent callers share one request. */
  refreshAccessToken: (rejectedToken: string) => Promise<string>;
  isSessionActive: () => boolean;
}

interface SessionCallbacks {
  isSessionActive: () => boolean;
  onSessionRefreshed: (session: Session) => void;
  onSessionRefused: (refusal: SessionRefusal) => void;
}

export function createApiClient(
  services: HttpServices,
  initialSession: Session,
  { isSessionActive, onSessionRefreshed, onSessionRefused }: SessionCallbacks,
): ApiClient {
  let accessToken = initialSession.accessToken;
  let pendingRefresh: Promise<string> | null = null;

  function assertSessionActive(): void {
    if (!isSessionActive())
      throw new ApiError({ code: 'session_ended', message: 'the session has ended' });
  }

  /** Ends the session on a refusal, and discards any outcome that arrives after its end. */
  async function runInSession<Result>(operation: () => Promise<Result>): Promise<Result> {
    assertSessionActive();
    try {
      const result = await operation();
      assertSessionActive();
      return result;
    } catch (error) {
      const refusal = SESSION_REFUSAL_BY_ERROR_CODE[getErrorCode(error)];
      if (refusal && isSessionActive()) onSessionRefused(refusal);
      assertSessionActive();
      throw error;
    }
  }

  async function requestSession(): Promise<Session> {
    try {
      return await createHttpClient(services).sendRequest({
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken: initialSession.refreshToken },
        schema: sessionSchema,
      });
    } catch (error) {
      const code = getErrorCode(error);
      if (SESSION_REFUSAL_BY_ERROR_CODE[code]) throw error;
      // The caller must not mistake the status of the refresh for the answer to its own request.
      throw new ApiError({ code: 'network_unreachable', message: `token refresh failed: ${code}` });
    }
  }

  async function renewSession(): Promise<string> {
    try {
      const session = await runInSession(requestSession);
      accessToken = session.accessToken;
      if (isSessionActive()) onSessionRefreshed(session);
      return accessToken;
    } finally {
      pendingRefresh = null;
    }
  }

  async function refreshAccessToken(rejectedToken: string): Promise<string> {
    if (rejectedToken !== accessToken) return accessToken;
    pendingRefresh ??= renewSession();
    return pendingRefresh;
  }

  function sendAuthorized<Result>(
    sendOnce: (headers: HttpHeaders) => Promise<Result>,
  ): Promise<Result> {
    return runInSession(async () => {
      const firstToken = accessToken;
      try {
        return await sendOnce({ Authorization: `Bearer ${firstToken}` });
      } catch (error) {
        if (!REFRESH_ERROR_CODES.includes(getErrorCode(error))) throw error;
        const secondToken = await refreshAccessToken(firstToken);
        assertSessionActive();
        return sendOnce({ Authorization: `Bearer ${secondToken}` });
      }
    });
  }

  return {
    sendRequest: request =>
      sendAuthorized(async headers =>
        parseResponse(await transmitJson(services, request, headers), request.schema),
      ),
    sendConditionalRequest: (request, etag) =>
      sendAuthorized(async headers => {
        const allHeaders = etag === undefined ? headers : { ...headers, 'If-None-Match': etag };
        const response = await transmitJson(services, request, allHeaders);
        if (response.status === HttpStatusCode.NotModified) return null;
        return { data: parseResponse(response, request.schema), etag: response.etag };
      }),
    uploadFile: request =>
      sendAuthorized(async headers =>
        parseResponse(await transmitFile(services, request, headers), request.schema),
      ),
    getAccessToken: () => accessToken,
    refreshAccessToken,
    isSessionActive,
  };
}

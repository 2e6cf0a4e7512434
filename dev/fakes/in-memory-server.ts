import {
  errorResponseSchema,
  getMediaUrl,
  HTTP_STATUS_BY_ERROR_CODE,
  type ErrorCode,
} from '@kilopost/domain';
import { ApiError } from '../../src/core/api-error';
import type { HttpResponse } from '../../src/core/http-response';
import { isMediaAction } from '../../src/store/outbox-item';
import type { ApiServer, ServerRequest } from './fake-network';
import { createInMemoryAccounts, type AccountControls } from './in-memory-accounts';
import { createInMemoryOrders, type OrderControls } from './in-memory-orders';
import { parseDriverAction } from './in-memory-routes';

/**
 * An error code is sent with its status. `timeout` never answers, `lost_response` executes the
 * request and drops the answer, and `login_page` answers as a captive Wi-Fi portal does.
 */
type Fault = ErrorCode | 'timeout' | 'lost_response' | 'login_page';

export interface InMemoryServer extends ApiServer, AccountControls, OrderControls {
  /** The method and path of every request received, such as `POST /checkins`. */
  requestLog: string[];
  /** Applies `fault` to the next `count` requests whose method and path start with `route`. */
  failRequests: (fault: Fault, options?: { route?: string; count?: number }) => void;
  clearFaults: () => void;
}

export const LOGIN_PAGE_RESPONSE: HttpResponse = {
  status: 200,
  bodyText: '<html><body>Sign in to the depot Wi-Fi</body></html>',
};

export function createErrorResponse(code: ErrorCode, fields: object = {}): HttpResponse {
  const bodyText = JSON.stringify({ code, message: `injected ${code}`, ...fields });
  return { status: HTTP_STATUS_BY_ERROR_CODE[code], bodyText };
}

function createJsonResponse(body: object | undefined): HttpResponse {
  return body ? { status: 200, bodyText: JSON.stringify(body) } : { status: 204, bodyText: '' };
}

/** The session and driver endpoints of the API, on the domain's rules, with faults on demand. */
export function createInMemoryServer(): InMemoryServer {
  const accounts = createInMemoryAccounts();
  const orders = createInMemoryOrders();
  const requestLog: string[] = [];
  let faults: { fault: Fault; route: string; count: number }[] = [];

  function takeFault(route: string): Fault | undefined {
    const entry = faults.find(fault => fault.count > 0 && route.startsWith(fault.route));
    if (entry) entry.count -= 1;
    return entry?.fault;
  }

  function listOrders(driverId: string, { url, headers }: ServerRequest): HttpResponse {
    const page = orders.getOrderPage(driverId, url.searchParams.get('cursor'));
    const etag = `"${page.orders.map(({ id, version }) => `${id}.${version}`).join('-')}"`;
    if (headers['If-None-Match'] === etag) return { status: 304, bodyText: '', etag };
    return { ...createJsonResponse(page), etag };
  }

  function routeRequest(route: string, request: ServerRequest): HttpResponse {
    const { url, headers, bodyText = '{}' } = request;
    const fields = { ...Object.fromEntries(url.searchParams), ...JSON.parse(bodyText) };
    if (route.startsWith('POST /auth/'))
      return createJsonResponse(accounts.handleAuthRequest(url.pathname, fields));

    const user = accounts.authenticateRequest(headers.Authorization);
    if (route === 'GET /orders') return listOrders(user.id, request);
    if (route.startsWith('GET /orders/')) {
      const orderId = route.replace('GET /orders/', '');
      return createJsonResponse({ order: orders.getOrderOfDriver(user.id, orderId) });
    }

    const action = parseDriverAction(route, fields);
    const remoteUrl = isMediaAction(action) ? getMediaUrl(action.id) : undefined;
    return createJsonResponse({ ...orders.executeAction(user.id, action), remoteUrl });
  }

  function executeRequest(route: string, request: ServerRequest): HttpResponse {
    try {
      return routeRequest(route, request);
    } catch (error) {
      if (!(error instanceof ApiError))
        return createErrorResponse('validation_failed', { message: String(error) });
      const { code, ...fields } = errorResponseSchema.parse(error);
      return createErrorResponse(code, fields);
    }
  }

  return {
    ...accounts.controls,
    ...orders.controls,
    apiBaseUrl: 'https://api.kilopost.test',
    requestLog,
    failRequests: (fault, { route = '', count = 1 } = {}) => {
      faults.push({ fault, route, count });
    },
    clearFaults: () => {
      faults = [];
    },
    handleRequest: async request => {
      const route = `${request.method} ${request.url.pathname}`;
      requestLog.push(route);
      const fault = takeFault(route);
      switch (fault) {
        case undefined:
          return executeRequest(route, request);
        case 'timeout':
          return new Promise(() => undefined);
        case 'lost_response':
          executeRequest(route, request);
          throw new Error(`the response to ${route} was lost`);
        case 'login_page':
          return LOGIN_PAGE_RESPONSE;
        default:
          return createErrorResponse(fault);
      }
    },
  };
}

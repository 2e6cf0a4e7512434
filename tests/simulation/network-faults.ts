import type { ApiServer, ServerRequest } from '../../dev/fakes/fake-network';
import { createErrorResponse, LOGIN_PAGE_RESPONSE } from '../../dev/fakes/in-memory-server';
import { createLoopbackServer } from '../../dev/fakes/loopback-server';
import type { HttpResponse } from '../../src/core/http-response';
import { pickElement } from './pick-element';

export const NETWORK_FAULTS = [
  'lost_request',
  'lost_response',
  'error_before_commit',
  'error_after_commit',
  'login_page',
] as const;

type NetworkFault = (typeof NETWORK_FAULTS)[number];

interface HeldRequest {
  request: ServerRequest;
  /** Null means that no response arrives. */
  settleRequest: (response: HttpResponse | null) => void;
}

/**
 * Holds each request until a step delivers it, so the seed decides every interleaving.
 * A request of a killed app or an ended session can still reach the server later.
 */
export class FaultyNetwork implements ApiServer {
  private heldRequests: HeldRequest[] = [];
  private areAccessTokensExpired = false;

  constructor(readonly apiBaseUrl: string) {}

  handleRequest(request: ServerRequest): Promise<HttpResponse> {
    return new Promise((resolve, reject) => {
      this.heldRequests.push({
        request,
        settleRequest: response =>
          response ? resolve(response) : reject(new Error('no response')),
      });
    });
  }

  hasHeldRequests(): boolean {
    return this.heldRequests.length > 0;
  }

  /** Makes the API refuse every access token until it receives a refresh. */
  expireAccessTokens(): void {
    this.areAccessTokensExpired = true;
  }

  /** Forwards one held request. Returns the function that hands its outcome to the phone. */
  async forwardRequest(choice: number, fault: NetworkFault | null): Promise<() => void> {
    const heldRequest = pickElement(this.heldRequests, choice);
    if (!heldRequest) return () => undefined;
    this.heldRequests = this.heldRequests.filter(other => other !== heldRequest);
    const response = await this.applyFault(heldRequest.request, fault);
    return () => heldRequest.settleRequest(response);
  }

  private async applyFault(request: ServerRequest, fault: NetworkFault | null) {
    switch (fault) {
      case null:
        return this.sendToApi(request);
      case 'lost_request':
        return null;
      case 'lost_response':
        await this.sendToApi(request);
        return null;
      case 'error_before_commit':
        return createErrorResponse('service_unavailable');
      case 'error_after_commit':
        await this.sendToApi(request);
        return createErrorResponse('internal_error');
      case 'login_page':
        return LOGIN_PAGE_RESPONSE;
    }
  }

  private sendToApi(request: ServerRequest): Promise<HttpResponse> {
    if (request.url.pathname === '/auth/refresh') this.areAccessTokensExpired = false;
    const headers = this.areAccessTokensExpired
      ? { ...request.headers, Authorization: 'Bearer expired' }
      : request.headers;
    return createLoopbackServer(this.apiBaseUrl).handleRequest({ ...request, headers });
  }
}

import axios, { type GenericAbortSignal } from 'axios';
import type { HttpResponse } from '../../src/core/http-response';
import type { DeviceServices } from '../../src/core/services/device-services';

export interface ServerRequest {
  method: string;
  url: URL;
  headers: Record<string, string>;
  /** The JSON body, or the `metadata` part of an upload. */
  bodyText?: string;
  file?: { base64Data: string; contentType: string };
}

/** The server at the other end of a fake device's network. */
export interface ApiServer {
  apiBaseUrl: string;
  /** Rejects when no response arrives. */
  handleRequest: (request: ServerRequest) => Promise<HttpResponse>;
}

export interface FakeNetwork {
  services: Pick<DeviceServices, 'apiBaseUrl' | 'httpAdapter' | 'fileUploader' | 'networkStatus'>;
  setAirplaneMode: (isOn: boolean) => void;
  /** Changes only what the phone reports, not whether requests work. */
  reportConnectivity: (isConnected: boolean) => void;
}

export function createFakeNetwork(server: ApiServer, files: Map<string, string>): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isAirplaneModeOn = false;
  let isReportedConnected = true;

  function reportConnectivity(isConnected: boolean): void {
    isReportedConnected = isConnected;
    listeners.forEach(listener => listener(isConnected));
  }

  function sendRequest(request: ServerRequest, signal?: GenericAbortSignal): Promise<HttpResponse> {
    return new Promise((resolve, reject) => {
      if (isAirplaneModeOn) throw new Error('Network Error');
      signal?.addEventListener?.('abort', () => reject(new Error('request was aborted')));
      server.handleRequest(request).then(resolve, reject);
    });
  }

  return {
    reportConnectivity,
    setAirplaneMode: isOn => {
      isAirplaneModeOn = isOn;
      reportConnectivity(!isOn);
    },
    services: {
      apiBaseUrl: server.apiBaseUrl,
      httpAdapter: async config => {
        const headers = Object.entries(config.headers.toJSON(true));
        const { status, bodyText, etag } = await sendRequest(
          {
            method: String(config.method).toUpperCase(),
            url: new URL(axios.getUri(config)),
            headers: Object.fromEntries(headers.map(([name, value]) => [name, String(value)])),
            bodyText: config.data,
          },
          config.signal,
        );
        return { status, statusText: '', data: bodyText, headers: { etag }, config };
      },
      fileUploader: {
        uploadFile: ({ url, headers, metadataJson, filePath, contentType, signal }) => {
          const file = { base64Data: files.get(filePath) ?? '', contentType };
          const request = {
            method: 'POST',
            url: new URL(url),
            headers,
            bodyText: metadataJson,
            file,
          };
          return sendRequest(request, signal);
        },
      },
      networkStatus: {
        addListener: listener => {
          listeners.add(listener);
          listener(isReportedConnected);
          return () => listeners.delete(listener);
        },
      },
    },
  };
}

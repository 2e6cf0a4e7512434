import type { ApiServer, ServerRequest } from './fake-network';

function createBody({ bodyText, file }: ServerRequest): FormData | string | undefined {
  if (!file) return bodyText;
  const content = new Blob([Buffer.from(file.base64Data, 'base64')], { type: file.contentType });
  const form = new FormData();
  form.append('metadata', bodyText ?? '');
  form.append('file', content, 'upload');
  return form;
}

/** Connects a fake device to a real API through Node's `fetch`. */
export function createLoopbackServer(apiBaseUrl: string): ApiServer {
  return {
    apiBaseUrl,
    handleRequest: async request => {
      const { method, url, headers } = request;
      const response = await fetch(url.href, { method, headers, body: createBody(request) });
      return {
        status: response.status,
        bodyText: await response.text(),
        etag: response.headers.get('etag') ?? undefined,
      };
    },
  };
}

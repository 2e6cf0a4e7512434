const sendRealRequest = globalThis.fetch;

afterEach(() => {
  globalThis.fetch = sendRealRequest;
});

/**
 * Breaks the next request to the real API whose "METHOD /path" matches `routePattern`.
 * With `lost_response` the server still executes it.
 */
export function failNextRequest(routePattern: RegExp, fault: 'lost_request' | 'lost_response') {
  globalThis.fetch = async (url, options) => {
    const route = `${options?.method} ${new URL(String(url)).pathname}`;
    if (!routePattern.test(route)) return sendRealRequest(url, options);

    globalThis.fetch = sendRealRequest;
    if (fault === 'lost_response') await sendRealRequest(url, options);
    throw new Error(`${fault} injected for ${route}`);
  };
}

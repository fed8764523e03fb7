type Headers = Record<string, string>;

/** An HTTP client that resolves for every status. A FormData body is sent as multipart. */
export function createApiClient(serverUrl: string, accessToken?: string) {
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers: Headers = {},
  ) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(serverUrl + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJsonBody = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: hasJsonBody ? JSON.parse(bytes.toString()) : undefined,
    };
  }

  return {
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown, headers?: Headers) =>
      sendRequest('POST', path, body, headers),
    patch: (path: string, body: unknown, headers?: Headers) =>
      sendRequest('PATCH', path, body, headers),
    delete: (path: string, headers?: Headers) =>
      sendRequest('DELETE', path, undefined, headers),
  };
}

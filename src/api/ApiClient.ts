import type { Problem } from '@spruceline/contract';
import axios, { AxiosError, type AxiosResponse } from 'axios';
import type { Connectivity, RemoteFile } from '../device/Device';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 20_000;
const FILE_TIMEOUT_MS = 120_000;

export type QueryParams = Record<
  string,
  string | number | boolean | null | undefined
>;

interface RequestOptions {
  /** Null and undefined values are omitted. */
  params?: QueryParams;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

interface ApiRequest extends RequestOptions {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** A JSON value or FormData. */
  body?: object;
}

interface ApiClientOptions {
  serverUrl: string;
  connectivity: Connectivity;
  accessToken?: string;
  /** Called before a request rejects with `problem`. */
  onProblem?: (problem: Problem) => void;
}

function hasContentType(response: AxiosResponse, type: string): boolean {
  return String(response.headers['content-type']).startsWith(type);
}

/** HTTP access to one server as one user. Rejects with ApiError only. */
export class ApiClient {
  private readonly abortController = new AbortController();

  constructor(private readonly options: ApiClientOptions) {}

  get<Reply>(path: string, params?: QueryParams): Promise<Reply> {
    return this.request({ method: 'GET', path, params });
  }

  post<Reply = void>(
    path: string,
    body: object = {},
    options?: RequestOptions,
  ): Promise<Reply> {
    return this.request({ method: 'POST', path, body, ...options });
  }

  patch<Reply>(path: string, body: object): Promise<Reply> {
    return this.request({ method: 'PATCH', path, body });
  }

  delete<Reply = void>(path: string): Promise<Reply> {
    return this.request({ method: 'DELETE', path });
  }

  async request<Reply>(request: ApiRequest): Promise<Reply> {
    const response = await this.send(request, 'json');
    const { status, data } = response;
    const hasJsonBody = typeof data === 'object' && data !== null;
    if (hasJsonBody && hasContentType(response, 'application/problem+json')) {
      throw this.createProblemError(data);
    }
    const isEmptySuccess = (status === 202 || status === 204) && !data;
    if (isEmptySuccess || (status < 300 && hasJsonBody)) {
      return data;
    }
    // A captive portal or a proxy answered in place of the API.
    throw new ApiError('offline');
  }

  async download(
    path: string,
    mimeType: string,
    params?: QueryParams,
  ): Promise<Blob> {
    const response = await this.send({ method: 'GET', path, params }, 'blob');
    if (hasContentType(response, 'application/problem+json')) {
      // React Native's Blob has no text().
      throw this.createProblemError(await new Response(response.data).json());
    }
    if (response.status !== 200 || !hasContentType(response, mimeType)) {
      throw new ApiError('offline');
    }
    return response.data;
  }

  getRemoteFile(path: string): RemoteFile {
    return {
      url: this.options.serverUrl + path,
      headers: this.getAuthHeaders(),
    };
  }

  /** Makes current and future requests reject as offline. */
  close(): void {
    this.abortController.abort();
  }

  private getAuthHeaders(): Record<string, string> {
    const { accessToken } = this.options;
    return accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  }

  private createProblemError(problem: Problem): ApiError {
    this.options.onProblem?.(problem);
    return new ApiError(problem);
  }

  private async send(
    request: ApiRequest,
    responseType: 'json' | 'blob',
  ): Promise<AxiosResponse> {
    if (!this.options.connectivity.isOnline()) {
      throw new ApiError('offline');
    }
    const { method, body } = request;
    const transfersFile = responseType === 'blob' || body instanceof FormData;
    try {
      return await axios.request({
        adapter: ['xhr', 'fetch'],
        url: this.options.serverUrl + request.path,
        method,
        params: request.params,
        // Without a body, axios labels a POST as a form, which the API refuses.
        data: method === 'GET' || method === 'DELETE' ? body : (body ?? {}),
        headers: { ...this.getAuthHeaders(), ...request.headers },
        responseType,
        timeout:
          request.timeoutMs ??
          (transfersFile ? FILE_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
        transitional: { clarifyTimeoutError: true },
        signal: this.abortController.signal,
        validateStatus: null,
      });
    } catch (error) {
      const isTimeout =
        axios.isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
      throw new ApiError(isTimeout ? 'timeout' : 'offline');
    }
  }
}

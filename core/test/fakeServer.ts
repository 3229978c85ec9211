import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

export interface FakeRequest {
  /** Method and path, such as `POST /route`. */
  endpoint: string;
  params: Record<string, unknown>;
  body: unknown;
  authorization: unknown;
}

export interface FakeReply {
  status?: number;
  data?: unknown;
}

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- each handler knows its own body
type Handler = (request: FakeRequest & { body: any }) => FakeReply | Promise<FakeReply>;

/** An axios adapter with a handler per endpoint. Any other endpoint fails like a lost connection. */
export function createFakeServer(handlers: Record<string, Handler> = {}) {
  const requests: FakeRequest[] = [];

  const adapter: AxiosAdapter = async (config: InternalAxiosRequestConfig) => {
    const endpoint = `${config.method?.toUpperCase()} ${config.url}`;
    const request = {
      endpoint,
      params: config.params,
      authorization: config.headers.Authorization,
      body: config.data && JSON.parse(config.data),
    };
    requests.push(request);
    const handler = handlers[endpoint];
    if (!handler) {
      throw new AxiosError(`No handler for ${endpoint}`, AxiosError.ERR_NETWORK, config);
    }
    const { status = 200, data } = await handler(request);
    const response = { status, data, statusText: '', headers: {}, config };
    if (status >= 400) {
      throw new AxiosError(`status=${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  const getRequests = (endpoint: string) => requests.filter(item => item.endpoint === endpoint);

  return { adapter, handlers, getRequests };
}

export type FakeServer = ReturnType<typeof createFakeServer>;

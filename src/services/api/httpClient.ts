import { type AxiosAdapter, type AxiosInstance, create, isAxiosError } from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;

export interface HttpOptions {
  baseURL: string;
  adapter?: AxiosAdapter;
}

interface SessionOptions {
  token: string;
  /** Cancels the running requests and rejects later ones. */
  signal: AbortSignal;
  onUnauthorized: () => void;
}

export function createHttpClient(options: HttpOptions): AxiosInstance {
  return create({ ...options, timeout: REQUEST_TIMEOUT_MS });
}

/** The client is bound to one token, so a late request of one user is never sent as the next user. */
export function createSessionHttpClient(
  options: HttpOptions,
  { token, signal, onUnauthorized }: SessionOptions,
): AxiosInstance {
  const client = create({
    ...options,
    timeout: REQUEST_TIMEOUT_MS,
    signal,
    headers: { Authorization: `Bearer ${token}` },
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401) onUnauthorized();
    throw error;
  });
  return client;
}

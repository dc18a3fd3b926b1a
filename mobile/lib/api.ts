import { SECOND_MS } from '@freguesia/core/durations';
import { onlineManager } from '@tanstack/react-query';
import axios, {
  type AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { checkConnection } from './connectivity';
import { getApiError, isNetworkError } from './errors';
import { recordServerTime } from './server-time';
import { endSession, sessionStore, USER_QUERY_KEY } from './session';

export const api = axios.create({
  timeout: 15 * SECOND_MS,
  transitional: { clarifyTimeoutError: true },
  // The API uses no cookies, and reading one delays each request until the current render ends.
  withXSRFToken: false,
});

export function getAuthorizationHeader(): string | undefined {
  const { session } = sessionStore.get();
  return session ? `Bearer ${session.token}` : undefined;
}

function authorizeRequest(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  config.headers.Authorization ??= getAuthorizationHeader();
  return config;
}

function handleResponse(response: AxiosResponse): AxiosResponse {
  const serverTime = Number(response.headers['x-server-time']);
  if (serverTime) recordServerTime(serverTime);
  if (!onlineManager.isOnline()) checkConnection();
  return response;
}

async function handleError(error: AxiosError): Promise<never> {
  if (isNetworkError(error) && onlineManager.isOnline()) checkConnection();
  // A late reply to an earlier session's request must not end the current one.
  const isCurrentSession = error.config?.headers.Authorization === getAuthorizationHeader();
  const code = getApiError(error)?.code;
  if (code === 'unauthenticated' && isCurrentSession) await endSession('expired');
  // The app offers only what the user may do, so a refusal means that their roles changed.
  if (code === 'forbidden')
    void sessionStore
      .get()
      .queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY }, { cancelRefetch: false });
  throw error;
}

// Synchronous, so that a request is in flight while the screen that needs it renders.
api.interceptors.request.use(authorizeRequest, null, { synchronous: true });
api.interceptors.response.use(handleResponse, handleError);

/** Sends a GET request and returns the response body. */
export async function fetchJson<Body>(path: string, config?: AxiosRequestConfig): Promise<Body> {
  return (await api.get<Body>(path, config)).data;
}

/** Resolves a URL that the API gave relative to its own address, such as a photo's. */
export function resolveServerUrl(url: string): string {
  return url.startsWith('/') ? `${api.defaults.baseURL}${url}` : url;
}

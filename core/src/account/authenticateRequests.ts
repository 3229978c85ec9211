import { type InternalAxiosRequestConfig, isAxiosError } from 'axios';

import type { AppThunk } from '../store/createStore';
import { selectCachedUser } from './accountSlice';
import { getAccessToken, UNAUTHORIZED_STATUS } from './session';

const AUTH_PATH_PREFIX = '/auth/';

interface AuthenticatedRequest extends InternalAxiosRequestConfig {
  sender?: { accessToken: string; userId: string | undefined };
  isRetry?: boolean;
}

/**
 * Makes the HTTP client send the bearer token, and repeat a request once after a 401: with a
 * refreshed token, or without one if the session has ended, so that public content still loads.
 */
export function authenticateRequests(): AppThunk {
  return (dispatch, getState, { httpClient, tokenStore }) => {
    const getUserId = () => selectCachedUser(getState())?.id;

    httpClient.interceptors.request.use(async (request: AuthenticatedRequest) => {
      if (request.url?.startsWith(AUTH_PATH_PREFIX)) {
        request.withCredentials = tokenStore.useCookie;
        return request;
      }
      const accessToken = await dispatch(getAccessToken());
      request.headers.delete('Authorization');
      if (accessToken) {
        request.headers.set('Authorization', `Bearer ${accessToken}`);
        request.sender = { accessToken, userId: getUserId() };
      }
      return request;
    });

    httpClient.interceptors.response.use(undefined, async (error: unknown) => {
      const isUnauthorized = isAxiosError(error) && error.response?.status === UNAUTHORIZED_STATUS;
      const request: AuthenticatedRequest | undefined = isUnauthorized ? error.config : undefined;
      if (!request?.sender || request.isRetry) {
        throw error;
      }
      await dispatch(getAccessToken(request.sender.accessToken));
      if (request.sender.userId !== getUserId()) {
        throw error;
      }
      request.isRetry = true;
      return httpClient.request(request);
    });
  };
}

import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import type { CoreServices } from '../store/coreServices';
import { type ApiError, toApiError } from './apiError';

interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, ...request },
  { extra, signal },
) => {
  const { httpClient } = extra as CoreServices;
  try {
    const response = await httpClient.request({ ...request, data: body, signal });
    return { data: response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** `generated.ts` injects the endpoints; import `api` from there. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

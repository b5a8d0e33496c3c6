import axios, { isAxiosError } from 'axios';
import { z } from 'zod';
import { ApiError, STATUS_OF_CODE, type ApiErrorCode } from './ApiError';
import {
  ENDPOINTS,
  type Api,
  type EndpointName,
  type ReplyOf,
  type RequestOf,
} from './endpoints';

const TIMEOUT_MS = 15_000;

const refusalSchema = z.object({
  code: z.enum(Object.keys(STATUS_OF_CODE) as ApiErrorCode[]),
  message: z.string(),
});

interface Caller {
  idToken(): Promise<string>;
  /** The server no longer accepts this sign-in. */
  onRejected(): Promise<void>;
}

/** Without a caller, only the sign-in code functions will answer. */
export function connectApi(functionsUrl: string, caller?: Caller): Api {
  const http = axios.create({ baseURL: functionsUrl, timeout: TIMEOUT_MS });

  return async <Name extends EndpointName>(
    name: Name,
    request: RequestOf<Name>,
  ) => {
    const headers = caller && {
      Authorization: `Bearer ${await caller.idToken()}`,
    };
    try {
      const { data } = await http.post(name, request, { headers });
      return ENDPOINTS[name].reply.parse(data) as ReplyOf<Name>;
    } catch (error) {
      const refusal = asApiError(error);
      if (refusal.code === 'unauthenticated') {
        await caller?.onRejected();
      }
      throw refusal;
    }
  };
}

function asApiError(error: unknown): ApiError {
  if (isAxiosError(error) && !error.response) {
    return new ApiError('unreachable', error.message);
  }
  const { data } = refusalSchema.safeParse(
    isAxiosError(error) && error.response?.data,
  );
  return data
    ? new ApiError(data.code, data.message)
    : new ApiError('serverFault', String(error));
}

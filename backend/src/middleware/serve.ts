import type { HttpsFunction, Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import {
  ApiError,
  ENDPOINTS,
  STATUS_OF_CODE,
  type Endpoint,
  type EndpointName,
} from '@shiftworth/api';
import type { Instant } from '@shiftworth/records';
import type { Call, Route } from '../routes/route';
import { checkAccess } from './checkAccess';
import { checkEnvelope, parseBody } from './checkBody';

type Response = Parameters<HttpsFunction>[1];

/** Runs a route behind its endpoint's checks, the cheapest first. */
export function serve<Name extends EndpointName>(
  name: Name,
  route: Route<Name>,
  clock: () => Instant,
) {
  const endpoint: Endpoint = ENDPOINTS[name];

  return async (request: Request, response: Response) => {
    try {
      const now = clock();
      checkEnvelope(request, endpoint.maxBytes);
      const user = await checkAccess(request, endpoint.access, now);
      const body = parseBody(request, endpoint.request);
      const call = { body, user, now, ipAddress: ipAddressOf(request) };
      response.json((await route(call as Call<Name>)) ?? {});
    } catch (error) {
      const { code, message } = refusalOf(name, error);
      response.status(STATUS_OF_CODE[code]).json({ code, message });
    }
  };
}

/** Google appends the address that it saw. Earlier entries are whatever the caller sent. */
function ipAddressOf(request: Request): string {
  return request.get('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? 'unknown';
}

function refusalOf(name: EndpointName, error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Firestore's errors can quote a path, and a path can hold a community id.
  const trace = String(error instanceof Error ? error.stack : error);
  logger.error(name, trace.replace(/[\da-f]{8}-[\da-f-]{27}/gi, '<id>'));
  return new ApiError('serverFault', 'The server failed. Try again.');
}

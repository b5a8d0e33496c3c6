import type { Request } from 'firebase-functions/https';
import { ApiError, type Endpoint } from '@shiftworth/api';

const LONGEST_MESSAGE = 300;

export function checkEnvelope(request: Request, maxBytes: number): void {
  if (request.method !== 'POST' || !request.is('json') || !request.rawBody) {
    throw new ApiError('badRequest', 'Send a POST with a JSON body.');
  }
  if (request.rawBody.length > maxBytes) {
    throw new ApiError('tooLarge', `The body is over ${maxBytes} bytes.`);
  }
}

export function parseBody(
  request: Request,
  schema: Endpoint['request'],
): unknown {
  const { data, error } = schema.safeParse(request.body);
  if (error) {
    const causes = error.issues.map(
      ({ path, message }) => `${path.join('.') || 'body'}: ${message}`,
    );
    throw new ApiError(
      'badRequest',
      causes.join('; ').slice(0, LONGEST_MESSAGE),
    );
  }
  return data;
}

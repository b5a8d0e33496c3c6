export const STATUS_OF_CODE = {
  badRequest: 400,
  wrongCode: 400,
  badReceipt: 400,
  incompleteBackup: 400,
  unauthenticated: 401,
  premiumRequired: 403,
  recentSignInRequired: 403,
  notFound: 404,
  backupConflict: 409,
  receiptInUse: 409,
  tooLarge: 413,
  quotaExceeded: 413,
  rateLimited: 429,
  serverFault: 500,
  /** No answer came: offline, or too slow. */
  unreachable: 503,
} as const;

export type ApiErrorCode = keyof typeof STATUS_OF_CODE;

/** Thrown by the server, sent as `{ code, message }`, and thrown again by the client. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string = code) {
    super(message);
    this.code = code;
  }
}

export function isApiError(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

import type { ParseKeys } from 'i18next';

/** An error that the user can act on. It carries the key of the text that explains it. */
export class Failure extends Error {
  readonly textKey: ParseKeys;
  readonly cause: unknown;

  constructor(textKey: ParseKeys, cause?: unknown) {
    super(textKey);
    this.textKey = textKey;
    this.cause = cause;
  }
}

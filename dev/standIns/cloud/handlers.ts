import type { EndpointName, ReplyOf, RequestOf } from '@shiftworth/api';

/** Some of the functions, for one account. */
export type Handlers<Names extends EndpointName = EndpointName> = {
  [Name in Names]: (request: RequestOf<Name>) => ReplyOf<Name>;
};

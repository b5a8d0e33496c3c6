import type { z } from 'zod';
import { accountEndpoints } from './account.api';
import { backupEndpoints } from './backup.api';
import { communityEndpoints } from './community.api';

export const ENDPOINTS = {
  ...accountEndpoints,
  ...backupEndpoints,
  ...communityEndpoints,
};

export type EndpointName = keyof typeof ENDPOINTS;
export type RequestOf<Name extends EndpointName> = z.infer<
  (typeof ENDPOINTS)[Name]['request']
>;
export type ReplyOf<Name extends EndpointName> = z.infer<
  (typeof ENDPOINTS)[Name]['reply']
>;

/** Calls a function. Rejects with an `ApiError`. */
export type Api = <Name extends EndpointName>(
  name: Name,
  request: RequestOf<Name>,
) => Promise<ReplyOf<Name>>;

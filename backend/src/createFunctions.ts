import {
  onRequest,
  type HttpsFunction,
  type HttpsOptions,
} from 'firebase-functions/https';
import { ENDPOINTS, type EndpointName } from '@shiftworth/api';
import { serve } from './middleware/serve';
import { accountRoutes } from './routes/accountRoutes';
import { backupRoutes } from './routes/backupRoutes';
import { communityRoutes } from './routes/communityRoutes';
import type { Parts, Routes } from './routes/route';

interface Setup extends Parts {
  /** The secrets that each function may read. */
  secrets?: Partial<Record<EndpointName, HttpsOptions['secrets']>>;
}

/** One Cloud Function for each endpoint of the API. */
export function createFunctions({
  secrets,
  ...parts
}: Setup): Record<string, HttpsFunction> {
  const routes: Routes = {
    ...accountRoutes(parts),
    ...backupRoutes,
    ...communityRoutes,
  };
  const functionOf = <Name extends EndpointName>(name: Name) =>
    onRequest(
      {
        invoker: 'public',
        memory: '512MiB',
        concurrency: 20,
        secrets: secrets?.[name] ?? [],
      },
      serve(name, routes[name], parts.now),
    );

  const names = Object.keys(ENDPOINTS) as EndpointName[];
  return Object.fromEntries(names.map(name => [name, functionOf(name)]));
}

import { createContext } from 'react';
import type { Services } from '../services';
import { useProvided } from './useProvided';

const ServicesContext = createContext<Services | null>(null);

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): Services {
  return useProvided(ServicesContext);
}

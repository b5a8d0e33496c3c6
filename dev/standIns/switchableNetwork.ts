import { createStore } from 'zustand/vanilla';
import type { Network } from '../../mobile/src/services/network';

export interface SwitchableNetwork extends Network {
  setOnline(online: boolean): void;
}

/** An airplane mode, on top of the real network where there is one. */
export function createSwitchableNetwork(real?: Network): SwitchableNetwork {
  const switchedOn = createStore(() => true);
  return {
    isOnline: () => switchedOn.getState() && (real?.isOnline() ?? true),
    setOnline: online => switchedOn.setState(online),
    subscribe(onChange) {
      const stops = [switchedOn.subscribe(onChange), real?.subscribe(onChange)];
      return () => stops.forEach(stop => stop?.());
    },
  };
}

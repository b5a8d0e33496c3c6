import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Makes the preset's AppState mock active, and returns a way to change its state. */
export function controlAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();

  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((event, listener) => {
      if (event === 'change') {
        listeners.add(listener);
      }
      return { remove: () => listeners.delete(listener) };
    });

  return async function setAppState(state: AppStateStatus) {
    AppState.currentState = state;
    await act(async () => [...listeners].forEach(listener => listener(state)));
  };
}

import NetInfo from '@react-native-community/netinfo';

export interface Network {
  isOnline(): boolean;
  /** Returns a function that unsubscribes. */
  subscribe(onChange: () => void): () => void;
}

export function createDeviceNetwork(): Network {
  // Left on, NetInfo would ping a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let online = true;
  NetInfo.addEventListener(({ isConnected }) => {
    // Null means not known yet, which must not disable anything.
    online = isConnected !== false;
  });
  return {
    isOnline: () => online,
    subscribe: onChange => NetInfo.addEventListener(onChange),
  };
}

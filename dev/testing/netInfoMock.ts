import { useSyncExternalStore } from 'react';

// Replaces @react-native-community/netinfo under Jest. The package's own mock cannot change its state.

type Listener = (state: { isConnected: boolean }) => void;

const listeners = new Set<Listener>();
let state = { isConnected: true };

function addEventListener(listener: Listener): () => void {
  listeners.add(listener);
  listener(state);
  return () => listeners.delete(listener);
}

function useNetInfo(): typeof state {
  return useSyncExternalStore(addEventListener, () => state);
}

export const netInfoMock = { addEventListener, useNetInfo, configure: (): void => undefined };

/** Changes what the phone reports. The fake server's `isOffline` switch makes the requests fail. */
export function setIsConnected(isConnected: boolean): void {
  state = { isConnected };
  listeners.forEach((listener) => listener(state));
}

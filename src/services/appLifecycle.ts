import { addEventListener, configure, useNetInfo } from '@react-native-community/netinfo';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// The default reachability check sends requests to a third party. A failed request of ours tells the same.
configure({ reachabilityShouldRun: () => false });

/** True while the connection state is still unknown. */
export function useIsOnline(): boolean {
  return useNetInfo().isConnected !== false;
}

/** Calls `listener` when the phone regains a connection. Returns a function that removes the listener. */
export function addReconnectListener(listener: () => void): () => void {
  let wasOffline = false;
  return addEventListener(({ isConnected }) => {
    if (wasOffline && isConnected) listener();
    wasOffline = isConnected === false;
  });
}

function addAppStateListener(listener: (state: string) => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Calls `listener` when the app returns to the foreground. Returns a function that removes the listener. */
export function addForegroundListener(listener: () => void): () => void {
  return addAppStateListener((state) => {
    if (state === 'active') listener();
  });
}

/** Calls `listener` after each `getDelayMs()`, and on return to the foreground. Returns a function that removes it. */
export function addClockListener(listener: () => void, getDelayMs: () => number): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function notifyAndReschedule(): void {
    listener();
    clearTimeout(timeout);
    timeout = setTimeout(notifyAndReschedule, getDelayMs());
  }

  notifyAndReschedule();
  // Timers pause in the background.
  const removeForegroundListener = addForegroundListener(notifyAndReschedule);
  return () => {
    clearTimeout(timeout);
    removeForegroundListener();
  };
}

/** Calls `listener` on foreground and on reconnect. Returns a function that removes the listener. */
export function addResumeListener(listener: () => void): () => void {
  const listenerRemovers = [addForegroundListener(listener), addReconnectListener(listener)];
  return () => listenerRemovers.forEach((removeListener) => removeListener());
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(addAppStateListener, () => AppState.currentState !== 'background');
}

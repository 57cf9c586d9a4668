import NetInfo from '@react-native-community/netinfo';

// By default the library tests the connection by calling one of Google's addresses.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back whenever the device gains, loses or changes its network. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

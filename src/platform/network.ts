import NetInfo from '@react-native-community/netinfo';

export interface NetworkService {
  /** Reports whether the device has a connection. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

// NetInfo would probe a Google URL. The API client probes the server's /health instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkService = {
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};

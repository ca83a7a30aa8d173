import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { getAdapter } from "axios";
import { fetch } from "expo/fetch";

import type { NetworkService } from "../network";

/** An unknown value, which NetInfo reports as null, counts as connected. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false && state.isInternetReachable !== false;
}

export function createNetworkService(apiBaseUrl: string): NetworkService {
  // By default iOS polls a Google host. `configure` drops existing listeners, so it runs first.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });

  return {
    // The fetch adapter would use Expo's `fetch`, which rejects `{uri, name, type}` file parts.
    httpAdapter: getAdapter("xhr"),
    fetchStream: (url, options) => fetch(url, options),

    subscribeToConnectivity(listener) {
      let wasConnected: boolean | undefined;
      return NetInfo.addEventListener((state) => {
        const connected = isConnected(state);
        if (connected === wasConnected) return;
        wasConnected = connected;
        listener(connected);
      });
    },
  };
}

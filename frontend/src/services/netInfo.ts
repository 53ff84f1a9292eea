import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import type { ConnectivityService } from "./connectivity";

export function netInfoConnectivity(serverUrl: string): ConnectivityService {
  // Left alone, NetInfo would test the connection against a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async ({ status }) => status === 200,
  });

  return {
    watch(listener) {
      let online = true;
      let network: string | undefined;
      const stopWatching = NetInfo.addEventListener((state) => {
        const nowOnline =
          state.isConnected !== false && state.isInternetReachable !== false;
        // A move from a dead hotspot to the mobile network is a change too.
        const changed =
          nowOnline !== online || state.type !== (network ?? state.type);
        online = nowOnline;
        network = state.type;
        if (changed) listener(online);
      });
      const returns = AppState.addEventListener("change", (state) => {
        if (state === "active") listener(online);
      });
      return () => {
        stopWatching();
        returns.remove();
      };
    },
  };
}

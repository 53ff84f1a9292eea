import AsyncStorage from "@react-native-async-storage/async-storage";
import { crashlytics } from "./crashlytics";
import { deviceVault } from "./deviceVault";
import { httpServer } from "./httpServer";
import { netInfoConnectivity } from "./netInfo";
import { serverSignIn } from "./serverSignIn";
import { serverUrl } from "./serverUrl";
import type { Services } from "./services";
import { socketRealtime } from "./socket";

export function realServices(): Services {
  const url = serverUrl();
  const server = httpServer(url);
  const connectivity = netInfoConnectivity(url);
  return {
    server,
    connectivity,
    signIn: serverSignIn({
      server,
      connectivity,
      vault: deviceVault,
      storage: AsyncStorage,
    }),
    realtime: socketRealtime(url),
    now: () => Date.now(),
    crashReports: crashlytics(),
    loadDevice: async () => (await import("./realDevice")).realDevice,
  };
}

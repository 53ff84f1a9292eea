import { ServerError } from "@/services/server";
import type { Services } from "@/services/services";
import { onCondition, useConditions } from "./conditions";

const isCut = (): boolean => useConditions.getState().noSignal;

async function overTheAir<Result>(
  call: () => Promise<Result>,
): Promise<Result> {
  if (!isCut()) return call();
  throw new ServerError(0, {
    code: "offline",
    message: "Can’t reach the server. Check your connection.",
  });
}

/** The same services, behind a signal that can be cut. */
export function withCuttableSignal(services: Services): Services {
  const { server, signIn, realtime, connectivity } = services;
  return {
    ...services,
    server: { call: (...request) => overTheAir(() => server.call(...request)) },
    signIn: {
      ...signIn,
      signIn: (...login) => overTheAir(() => signIn.signIn(...login)),
      refresh: () => overTheAir(() => signIn.refresh()),
    },
    realtime: {
      connect(accessToken, listener) {
        if (!isCut()) return realtime.connect(accessToken, listener);
        setTimeout(() => listener.onClose(false));
        return { send() {}, close() {} };
      },
    },
    connectivity: {
      watch(listener) {
        const stops = [
          connectivity.watch((online) => listener(online && !isCut())),
          onCondition("noSignal", (cut) => listener(!cut)),
        ];
        return () => stops.forEach((stop) => stop());
      },
    },
  };
}

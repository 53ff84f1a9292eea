import { loadHaulerRuntime } from "@/lazy/loaders";
import { crashCode } from "@/services/crashCode";
import type { Services } from "@/services/services";
import { haulerSlot } from "./haulerSlot";
import { createLiveEvents } from "./liveEvents";
import type { Runtime } from "./runtime";
import { createSession } from "./session";

export function createRuntime(services: Services): Runtime {
  const session = createSession(services.signIn);
  const live = createLiveEvents(services, session);
  const hauler = haulerSlot(session, async (user) => {
    const { openHauler } = await loadHaulerRuntime();
    return openHauler(runtime, user);
  });

  const runtime: Runtime = {
    services,
    session,
    live,
    hauler: hauler.get,
    callAs: (userId) => (endpoint, input) =>
      session.withToken(userId, (token) =>
        services.server.call(endpoint, input, token),
      ),
    report: (place, error) =>
      services.crashReports?.record(crashCode(place, error)),
    async stop() {
      live.stop();
      await hauler.stop();
    },
  };
  return runtime;
}

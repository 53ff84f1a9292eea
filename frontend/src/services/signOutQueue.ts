import { loadAuthEndpoints } from "@/lazy/loaders";
import type { ConnectivityService } from "./connectivity";
import { savedValue, type TextStorage } from "./savedValue";
import type { ServerService } from "./server";

interface SignOutQueue {
  add(sessionId: string): Promise<void>;
  /** Tells the server now, or when the connection returns. It never rejects. */
  send(): Promise<void>;
}

/** The sessions that this device has left and the server has yet to end. */
export function signOutQueue(
  server: ServerService,
  storage: TextStorage,
  connectivity: ConnectivityService,
): SignOutQueue {
  const saved = savedValue<string[]>(storage, "milkshed.signOuts");
  const waiting = async (): Promise<string[]> => (await saved.read()) ?? [];
  let unwatch: (() => void) | undefined;

  async function send(): Promise<void> {
    try {
      for (const sessionId of await waiting()) {
        const { logOut } = await loadAuthEndpoints();
        await server.call(logOut, { body: { sessionId } });
        await saved.write((await waiting()).filter((id) => id !== sessionId));
      }
      unwatch?.();
      unwatch = undefined;
    } catch {
      unwatch ??= connectivity.watch((online) => online && void send());
    }
  }

  return {
    add: async (sessionId) => saved.write([...(await waiting()), sessionId]),
    send,
  };
}

import type { ServerEvents } from "@milkshed/domain/events";
import { createStore } from "zustand/vanilla";
import type { RealtimeLink } from "@/services/realtime";
import { type LinkServices, openLiveLink } from "./liveLink";
import type { LiveEvents, Session } from "./runtime";

type Listeners = {
  [Type in keyof ServerEvents]: Set<(data: ServerEvents[Type]) => void>;
};

/** Keeps a socket open for whoever is signed in, and hands its frames to listeners. */
export function createLiveEvents(
  services: LinkServices,
  session: Pick<Session, "store" | "withToken">,
): LiveEvents {
  const store = createStore(() => ({ connected: false }));
  const listeners: Listeners = {
    "message.new": new Set(),
    "message.read": new Set(),
    "ticket.rejected": new Set(),
    "location.update": new Set(),
    "stop.skipped": new Set(),
    changed: new Set(),
    heartbeat: new Set(),
  };
  let userId: string | undefined;
  let link: RealtimeLink | undefined;

  function onFrame<Type extends keyof ServerEvents>(frame: {
    type: Type;
    data: ServerEvents[Type];
  }): void {
    if (!store.getState().connected) store.setState({ connected: true });
    // A newer server may send types that this build has never heard of.
    listeners[frame.type]?.forEach((listener) => listener(frame.data));
  }

  function follow(nextUserId: string | undefined): void {
    if (nextUserId === userId) return;
    userId = nextUserId;
    link?.close();
    const onDrop = (): void => store.setState({ connected: false });
    link = userId
      ? openLiveLink(services, session, userId, { onFrame, onDrop })
      : undefined;
  }

  const unsubscribe = session.store.subscribe(({ user }) => follow(user?.id));
  follow(session.store.getState().user?.id);

  return {
    store,
    on(type, listener) {
      listeners[type].add(listener);
      return () => void listeners[type].delete(listener);
    },
    onConnect: (listener) =>
      store.subscribe(({ connected }) => connected && listener()),
    send: (frame) => link?.send(frame),
    stop() {
      unsubscribe();
      follow(undefined);
    },
  };
}

import type { User } from "@milkshed/domain/records/user";
import type { HaulerRuntime } from "./haulerRuntime";
import type { Session } from "./runtime";

interface HaulerSlot {
  get(): Promise<HaulerRuntime | null>;
  stop(): Promise<void>;
}

/** Holds the signed-in hauler's runtime. One has stopped before the next opens, since they share a database. */
export function haulerSlot(
  session: Session,
  open: (user: User) => Promise<HaulerRuntime>,
): HaulerSlot {
  let opened: Promise<HaulerRuntime> | undefined;
  let closed: Promise<unknown> = Promise.resolve();

  function close(): void {
    if (opened)
      closed = opened.then((hauler) => hauler.stop()).catch(() => undefined);
    opened = undefined;
  }

  const unsubscribe = session.store.subscribe((state, before) => {
    if (state.user?.id !== before.user?.id) close();
  });

  return {
    async get() {
      await session.restore();
      const { user } = session.store.getState();
      if (user?.role !== "hauler") return null;
      const opening = (opened ??= closed.then(() => open(user)));
      try {
        const hauler = await opening;
        return opened === opening ? hauler : null;
      } catch (error) {
        if (opened === opening) opened = undefined;
        throw error;
      }
    },
    async stop() {
      unsubscribe();
      close();
      await closed;
    },
  };
}

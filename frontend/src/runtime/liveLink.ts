import type { ClientFrame, ServerFrame } from "@milkshed/domain/events";
import { Refusal } from "@milkshed/domain/refusals";
import { HEARTBEAT_INTERVAL } from "@milkshed/domain/socket";
import type { RealtimeLink } from "@/services/realtime";
import { ServerError } from "@/services/server";
import type { Services } from "@/services/services";
import type { Session } from "./runtime";

const FIRST_WAIT = 1000;
const LONGEST_WAIT = 30_000;
const OPENING_LIMIT = 10_000;
export const SILENCE_LIMIT = 2.5 * HEARTBEAT_INTERVAL;

export type LinkServices = Pick<Services, "realtime" | "connectivity" | "now">;

interface Listener {
  onFrame(frame: ServerFrame): void;
  onDrop(): void;
}

/** Random, so that a fleet cut off together does not come back together. */
function backoff(failures: number): number {
  const longest = Math.min(LONGEST_WAIT, FIRST_WAIT * 2 ** failures);
  return (longest * (1 + Math.random())) / 2;
}

/** A link for one user that connects again after each drop or silence, until it is closed. */
export function openLiveLink(
  { realtime, connectivity, now }: LinkServices,
  session: Pick<Session, "withToken">,
  userId: string,
  listener: Listener,
): RealtimeLink {
  let current: RealtimeLink | null = null;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let heardAt = 0;
  let closed = false;

  /** Settles when the connection ends. A refused token is a 401, which makes the session refresh it. */
  function hold(accessToken: string): Promise<void> {
    return new Promise((resolve, reject) => {
      if (closed) return resolve();
      let ended = false;
      let opened = false;
      let watchdog: ReturnType<typeof setTimeout> | undefined;

      function expectFrame(within: number): void {
        heardAt = now();
        clearTimeout(watchdog);
        watchdog = setTimeout(() => end(false), within);
      }

      function end(tokenRefused: boolean): void {
        if (ended) return;
        ended = true;
        current = null;
        clearTimeout(watchdog);
        link.close();
        if (opened) listener.onDrop();
        if (!tokenRefused) return resolve();
        reject(new ServerError(401, new Refusal("signed_out").toBody()));
      }

      const link = realtime.connect(accessToken, {
        onFrame(frame) {
          if (ended) return;
          opened = true;
          failures = 0;
          expectFrame(SILENCE_LIMIT);
          listener.onFrame(frame);
        },
        onClose: end,
      });
      current = { send: (frame) => link.send(frame), close: () => end(false) };
      if (!opened) expectFrame(OPENING_LIMIT);
    });
  }

  async function connect(): Promise<void> {
    clearTimeout(retry);
    retry = undefined;
    // Whatever went wrong, the answer is to try again. A session that is over closes this link.
    await session.withToken(userId, hold).catch(() => undefined);
    if (!closed) retry = setTimeout(connect, backoff(failures++));
  }

  const stopWatching = connectivity.watch((online) => {
    // The watchdog does not run while a phone sleeps.
    if (!online || now() - heardAt > SILENCE_LIMIT) current?.close();
    if (online && retry !== undefined) void connect();
  });
  void connect();

  return {
    send: (frame: ClientFrame) => current?.send(frame),
    close() {
      closed = true;
      clearTimeout(retry);
      stopWatching();
      current?.close();
    },
  };
}

import type { ClientFrame, ServerFrame } from "@milkshed/domain/events";
import { HEARTBEAT_INTERVAL } from "@milkshed/domain/socket";
import type { LinkListener, RealtimeService } from "@/services/realtime";

/** Stands in for the socket, with the same event names and no network. */
export interface LocalEmitter extends RealtimeService {
  /** Sends a frame to every open link, as the server would. */
  emit(frame: ServerFrame): void;
  /** Closes every link from the server's side. */
  drop(tokenRefused?: boolean): void;
  /** While true, links stay open and carry nothing, like one through a dead cell. */
  silent: boolean;
  /** The frames that clients have sent, and the token of each connection so far. */
  received: ClientFrame[];
  tokens: string[];
}

const heartbeat: ServerFrame = { type: "heartbeat", data: {} };

export function localEmitter(): LocalEmitter {
  const links = new Map<LinkListener, ReturnType<typeof setInterval>>();

  function deliver(listener: LinkListener, frame: ServerFrame): void {
    if (links.has(listener) && !emitter.silent) listener.onFrame(frame);
  }

  function close(listener: LinkListener, tokenRefused: boolean): void {
    clearInterval(links.get(listener));
    if (links.delete(listener)) listener.onClose(tokenRefused);
  }

  const emitter: LocalEmitter = {
    silent: false,
    received: [],
    tokens: [],
    emit: (frame) => links.forEach((_, listener) => deliver(listener, frame)),
    drop: (tokenRefused = false) =>
      links.forEach((_, listener) => close(listener, tokenRefused)),
    connect(accessToken, listener) {
      const beat = (): void => deliver(listener, heartbeat);
      emitter.tokens.push(accessToken);
      links.set(listener, setInterval(beat, HEARTBEAT_INTERVAL));
      void Promise.resolve().then(beat);
      return {
        send: (frame) => void emitter.received.push(frame),
        close: () => close(listener, false),
      };
    },
  };
  return emitter;
}

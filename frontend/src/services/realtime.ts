import type { ClientFrame, ServerFrame } from "@milkshed/domain/events";

export interface RealtimeLink {
  send(frame: ClientFrame): void;
  close(): void;
}

export interface LinkListener {
  onFrame(frame: ServerFrame): void;
  /** Called once, when the link fails to open or drops. */
  onClose(tokenRefused: boolean): void;
}

/** Opens one connection for live events. Reconnecting is the caller's job. */
export interface RealtimeService {
  connect(accessToken: string, listener: LinkListener): RealtimeLink;
}

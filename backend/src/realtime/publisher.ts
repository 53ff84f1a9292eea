import type { ClientEvents, ServerFrame } from "@milkshed/domain/events";
import type { Actor } from "../http/context";

/** Who may see a frame. */
export interface Audience {
  office?: boolean;
  /** Every hauler. */
  haulers?: boolean;
  userIds?: readonly string[];
}

/** Sends a frame to sockets on every API process. Call it after the commit; it never waits or throws. */
export type Publish = (audience: Audience, frame: ServerFrame) => void;

/** One of a user's sessions, or all of them. */
export interface SignOut {
  userId: string;
  sessionId?: string;
}

/** Handles one type of client frame. Its data is unchecked. */
export type FrameHandler = (data: unknown, actor: Actor) => Promise<unknown>;

export interface Realtime {
  publish: Publish;
  /** Closes those sockets on every API process. Call it after the commit. */
  closeSockets: (signOut: SignOut) => void;
  onFrame: (type: keyof ClientEvents, handler: FrameHandler) => void;
}

import type { ServerFrame } from "@milkshed/domain/events";

/** Who may see a frame. */
export interface Audience {
  office?: boolean;
  /** Every hauler. */
  haulers?: boolean;
  userIds?: readonly string[];
}

/** Sends a frame to sockets on every API process. Call it after the commit; it never waits or throws. */
export type Publish = (audience: Audience, frame: ServerFrame) => void;

import { SECOND } from "./time";

/** How often the server sends a heartbeat and expects a pong. */
export const HEARTBEAT_INTERVAL = 20 * SECOND;

export const MAX_FRAME_BYTES = 32 * 1024;
export const MAX_FRAMES_PER_HEARTBEAT = 200;

/** Why the server closed a socket. A browser cannot read the status of a refused upgrade, but it can read these. */
export const closeCodes = {
  tokenRefused: 4401,
  tooManyFrames: 4429,
  tryAgainLater: 1013,
} as const;

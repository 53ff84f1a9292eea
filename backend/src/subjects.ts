import { serveExports } from "./exports/routes";
import { serveReview } from "./review/routes";
import { serveBoard } from "./board/routes";
import { serveRoutes } from "./routes/routes";
import { serveMessageFrames } from "./messages/frames";
import { serveFleet } from "./fleet/routes";
import { serveHeld } from "./held/routes";
import { serveRecovery } from "./recovery/routes";
import { serveSync } from "./sync/routes";
import { serveUsers } from "./users/routes";
import { serveAuth } from "./auth/routes";
import { serveHealth } from "./http/health";
import { serveMasters } from "./masters/routes";
import { serveMessages } from "./messages/routes";
import type { Context } from "./http/context";

/** Each subject of the API, as the function that serves its endpoints. */
export const subjects: ((context: Context) => void)[] = [
  serveMessages,
  serveMasters,
  serveHealth,
  serveAuth,
  serveUsers,
  serveSync,
  serveHeld,
  serveRecovery,
  serveFleet,
  serveMessageFrames,
  serveRoutes,
  serveBoard,
  serveReview,
  serveExports,
];

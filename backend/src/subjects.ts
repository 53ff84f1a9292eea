import { serveMasters } from "./masters/routes";
import { serveMessages } from "./messages/routes";
import type { Context } from "./http/context";

/** Each subject of the API, as the function that serves its endpoints. */
export const subjects: ((context: Context) => void)[] = [
  serveMessages,
  serveMasters,
];

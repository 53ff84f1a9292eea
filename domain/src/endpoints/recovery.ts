import * as z from "zod";
import * as value from "../values";
import { endpoint } from "./endpoint";

/** How many acknowledged operations a phone keeps, to resend after a database restore. */
export const SENT_LOG_SIZE = 1000;

export const reconcileOperations = endpoint({
  method: "POST",
  path: "/sync/reconcile",
  access: "hauler",
  summary:
    "Which of these operations the server does not have, such as after a restore from backup",
  body: z.object({ ids: z.array(value.id).max(SENT_LOG_SIZE) }),
  reply: z.object({ missingIds: z.array(z.string()) }),
});

import * as z from "zod";
import { endpoint } from "./endpoint";

export const checkHealth = endpoint({
  method: "GET",
  path: "/health",
  access: "public",
  summary: "200 when the database answers",
  reply: z.object({ status: z.literal("ok") }),
});

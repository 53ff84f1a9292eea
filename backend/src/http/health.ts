import { checkHealth } from "@milkshed/domain/endpoints/health";
import type { Context } from "./context";

export function serveHealth({ serve, db }: Context): void {
  serve(checkHealth, async () => {
    await db.$client.query("select 1");
    return { status: "ok" as const };
  });
}

import {
  dismissHeld,
  listHeld,
  releaseHeld,
} from "@milkshed/domain/endpoints/held";
import { handOver } from "@milkshed/domain/endpoints/sync";
import type { Context } from "../http/context";
import { dismissItem } from "./dismiss";
import { takeOver } from "./hand-over";
import { readHeld } from "./list";
import { releaseItem } from "./release";

export function serveHeld(context: Context): void {
  const { serve, db } = context;

  serve(handOver, async ({ actor, body }) => {
    await takeOver(context, actor, body);
    return { id: body.id };
  });

  serve(listHeld, async () => ({ items: await readHeld(db) }));

  serve(releaseHeld, async ({ actor, params, body }) => {
    await releaseItem(context, actor, params.id, body);
    return {};
  });

  serve(dismissHeld, async ({ actor, params, body }) => {
    await dismissItem(context, actor, params.id, body.reason);
    return {};
  });
}

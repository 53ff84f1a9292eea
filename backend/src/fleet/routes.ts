import {
  getFleet,
  getJourney,
  getMapSettings,
} from "@milkshed/domain/endpoints/fleet";
import { sendPings } from "@milkshed/domain/endpoints/sync";
import type { Context } from "../http/context";
import { readFigures, readHaulers } from "./fleet";
import { readJourney } from "./journey";
import { storePings } from "./pings";

export function serveFleet(context: Context): void {
  const { serve, db, now } = context;

  serve(sendPings, ({ actor, body }) => storePings(context, actor.id, body));

  serve(getFleet, async () => {
    const haulers = await readHaulers(db, now());
    const figures = await readFigures(db, now(), haulers);
    return { haulers, figures, now: now() };
  });

  serve(getJourney, ({ params }) => readJourney(db, now(), params.id));

  serve(getMapSettings, async () => ({
    tileUrl: context.mapTileUrl ?? null,
    attribution: context.mapAttribution ?? null,
  }));
}

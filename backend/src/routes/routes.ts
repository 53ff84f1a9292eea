import * as endpoints from "@milkshed/domain/endpoints/routes";
import { dayOf } from "@milkshed/domain/time";
import type { Context } from "../http/context";
import { readDairy } from "../masters/dairy";
import { createCommitter, found } from "../masters/writing";
import { describeRoutes, readExpectedLbs } from "./describe";
import { readRouteNames, readRoutePage } from "./list";
import { addRepeats, addRoute, changeRoute, moveStopBetween } from "./planning";

export function serveRoutes(context: Context): void {
  const { db, now, serve } = context;
  const commit = createCommitter(context, [
    "routes",
    "masters",
    "loads",
    "fleet",
  ]);
  const describe = async (id: string): Promise<endpoints.RouteProgress> =>
    found(await describeRoutes(db, [id]));

  serve(endpoints.listRoutes, async ({ query }) =>
    readRoutePage(
      db,
      query.date ?? dayOf(now(), (await readDairy(db)).timeZone),
      query,
    ),
  );
  serve(endpoints.listRouteNames, async ({ query }) => ({
    routes: (await readRouteNames(db, query.date)).filter(
      ({ active }) => active,
    ),
  }));
  serve(endpoints.getExpectedPounds, async ({ body }) => ({
    expectedLbs: await readExpectedLbs(db, body.producerIds),
  }));
  serve(endpoints.getRoute, ({ params }) => describe(params.id));

  serve(endpoints.createRoute, async ({ body }) =>
    describe(await commit((write) => addRoute(write, body))),
  );
  serve(endpoints.updateRoute, async ({ params, body }) => {
    await commit((write) => changeRoute(write, params.id, body));
    return describe(params.id);
  });
  serve(endpoints.repeatRoute, async ({ params, body }) => ({
    added: await commit((write) => addRepeats(write, params.id, body)),
  }));
  serve(endpoints.moveStop, async ({ params, body }) => {
    await commit((write) =>
      moveStopBetween(write, params.id, body.toRouteId, body.producerId),
    );
    return {};
  });
}

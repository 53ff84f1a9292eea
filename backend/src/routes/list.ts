import type { ReplyOf } from "@milkshed/domain/endpoints/endpoint";
import type {
  listRouteNames,
  listRoutes,
  RouteQuery,
} from "@milkshed/domain/endpoints/routes";
import { searchKey } from "@milkshed/domain/search";
import { eq } from "drizzle-orm";
import type { Queryable } from "../db/database";
import { nextPage, offsetOf } from "../db/paging";
import { users } from "../db/schema/accounts";
import { routes } from "../db/schema/masters";
import { describeRoutes } from "./describe";

const PAGE_SIZE = 40;

type RouteName = ReplyOf<typeof listRouteNames>["routes"][number];

export function readRouteNames(
  db: Queryable,
  date: string,
): Promise<(RouteName & { active: boolean })[]> {
  return db
    .select({
      id: routes.id,
      name: routes.name,
      active: routes.active,
      haulerId: routes.haulerId,
      haulerName: users.name,
    })
    .from(routes)
    .innerJoin(users, eq(users.id, routes.haulerId))
    .where(eq(routes.date, date))
    .orderBy(routes.name, routes.id);
}

export async function readRoutePage(
  db: Queryable,
  date: string,
  { q = "", after }: RouteQuery,
): Promise<ReplyOf<typeof listRoutes>> {
  const sought = searchKey(q);
  const matches = (await readRouteNames(db, date)).filter(
    ({ name, haulerName }) =>
      !sought || searchKey(`${name} ${haulerName}`).includes(sought),
  );
  const page = matches.slice(offsetOf(after), offsetOf(after) + PAGE_SIZE);
  return {
    routes: await describeRoutes(
      db,
      page.map(({ id }) => id),
    ),
    total: matches.length,
    next: nextPage(after, PAGE_SIZE, matches.length),
  };
}

import {
  abandonShift,
  getLoad,
  listLoads,
  listOpenShifts,
} from "@milkshed/domain/endpoints/loads";
import { and, desc, eq, isNull } from "drizzle-orm";
import { readTogether } from "../db/database";
import { shifts } from "../db/schema/hauling";
import type { Context } from "../http/context";
import { found } from "../masters/writing";
import { announceHaul } from "../sync/apply";
import { readLoadDetail } from "./detail";
import { readBoard } from "./list";

export function serveBoard({ db, now, serve, publish }: Context): void {
  serve(listLoads, ({ query }) =>
    readTogether(db, (tx) => readBoard(tx, now(), query)),
  );
  serve(getLoad, ({ actor, params }) =>
    readTogether(db, (tx) => readLoadDetail(tx, actor, params.id)),
  );

  serve(listOpenShifts, async ({ query: { haulerId } }) => ({
    shifts: await db
      .select()
      .from(shifts)
      .where(
        and(
          isNull(shifts.endedAt),
          haulerId ? eq(shifts.haulerId, haulerId) : undefined,
        ),
      )
      .orderBy(desc(shifts.arrival)),
  }));

  serve(abandonShift, async ({ params }) => {
    found(
      await db
        .update(shifts)
        .set({ abandonedAt: now() })
        .where(eq(shifts.id, params.id))
        .returning(),
    );
    announceHaul(publish);
    return {};
  });
}

import { sql } from "drizzle-orm";
import { only, type Queryable } from "../db/database";

/** A place in the feed, which is ordered by stamp and then by id. */
export interface Position {
  stamp: number;
  id: string;
}

/** Where the feed ends now, and which life of the database its stamps belong to. */
export interface FeedHead {
  epoch: string;
  end: Position;
}

const start: Position = {
  stamp: -1,
  id: "00000000-0000-0000-0000-000000000000",
};
const LAST_ID = "ffffffff-ffff-ffff-ffff-ffffffffffff";
const shape = /^(\w+)\.(\d{1,15})\.([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

/**
 * A restored database gives out its lost stamps again, so a stamp alone cannot tell that a cursor is from before.
 * Restoring a dump gives each table a new oid, and a point-in-time recovery starts a new WAL timeline.
 */
export async function readHead(db: Queryable): Promise<FeedHead> {
  const { rows } = await db.execute<{ epoch: string; stamp: string }>(sql`
    select
      left(md5(concat_ws(' ',
        (pg_control_system()).system_identifier,
        left(pg_walfile_name(pg_current_wal_lsn()), 8),
        'counters'::regclass::oid
      )), 12) as epoch,
      coalesce((select stamp from counters where feed = 'masters'), 0) as stamp`);
  const { epoch, stamp } = only(rows);
  return { epoch, end: { stamp: Number(stamp), id: LAST_ID } };
}

export function writeCursor(
  { epoch }: FeedHead,
  { stamp, id }: Position,
): string {
  return Buffer.from(`${epoch}.${stamp}.${id}`).toString("base64url");
}

/** A cursor that this database did not give out starts the feed over. */
export function readCursor(head: FeedHead, cursor = ""): Position {
  const [, epoch, stamp, id] =
    shape.exec(Buffer.from(cursor, "base64url").toString()) ?? [];
  return id && epoch === head.epoch && Number(stamp) <= head.end.stamp
    ? { stamp: Number(stamp), id }
    : start;
}

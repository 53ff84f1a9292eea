import type { Topic } from "@milkshed/domain/events";
import { Refusal } from "@milkshed/domain/refusals";
import { nextStamp } from "../db/counters";
import { type Database, type Transaction, transaction } from "../db/database";
import { violatedUnique } from "../db/errors";
import type { Context } from "../http/context";

/** One change to the masters. It holds the feed's counter, so what it reads stays true until it commits. */
export interface MastersWrite {
  tx: Transaction;
  stamp: number;
  at: string;
}

const takenId = { field: "id", message: "Another record has this id" };
const takenByIndex: Record<string, typeof takenId> = {
  producers_number: {
    field: "producerNo",
    message: "Another producer has this number",
  },
  trucks_code: { field: "code", message: "Another truck has this code" },
};

export async function writeMasters<Result>(
  db: Database,
  now: () => string,
  work: (write: MastersWrite) => Promise<Result>,
): Promise<Result> {
  try {
    return await transaction(db, async (tx) =>
      work({ tx, stamp: await nextStamp(tx, "masters"), at: now() }),
    );
  } catch (error) {
    const index = violatedUnique(error);
    throw index
      ? new Refusal("already_taken", takenByIndex[index] ?? takenId)
      : error;
  }
}

type CommitMasters = <Result>(
  work: (write: MastersWrite) => Promise<Result>,
) => Promise<Result>;

/** Returns a `writeMasters` that also publishes `topics` to every client after the commit. */
export function createCommitter(
  { db, now, publish }: Context,
  topics: Topic[],
): CommitMasters {
  return async (work) => {
    const result = await writeMasters(db, now, work);
    publish(
      { office: true, haulers: true },
      { type: "changed", data: { topics } },
    );
    return result;
  };
}

/** The row that was asked for by id. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refusal("not_found");
  return row;
}

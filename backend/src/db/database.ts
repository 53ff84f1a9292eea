import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";
import { postgresError } from "./errors";

/** What a query runs on: the pool, or one connection inside a transaction. */
export type Queryable = NodePgDatabase;
export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };

const options = { casing: "snake_case" } as const;
const DEADLOCK = "40P01";
const DEADLOCK_TRIES = 3;

export function openDatabase(url: string): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  // A dropped connection fails the query that meets it. Unheard, it would also end the process.
  const ignore = (): void => undefined;
  pool.on("error", ignore);
  pool.on("connect", (client) => client.on("error", ignore));
  return drizzle(pool, options);
}

const handles = new WeakMap<pg.PoolClient, Transaction>();

async function inTransaction<Result>(
  db: Database,
  begin: string,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  // One lasting handle for each connection lets `prepared` statements outlive a transaction.
  const tx = handles.get(client) ?? drizzle(client, options);
  handles.set(client, tx);
  let broken = false;
  try {
    await client.query(begin);
    const result = await work(tx);
    await client.query("commit");
    return result;
  } catch (error) {
    await client.query("rollback").catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

/** Runs `work` in a transaction, and again if it loses a deadlock. So it must do nothing but query. */
export async function transaction<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await inTransaction(db, "begin", work);
    } catch (error) {
      if (postgresError(error)?.code !== DEADLOCK || tries === DEADLOCK_TRIES)
        throw error;
    }
  }
}

/** Runs several reads against one state of the database. */
export function readTogether<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return inTransaction(
    db,
    "begin isolation level repeatable read, read only",
    work,
  );
}

/** For hot paths: builds a statement once for each connection, not once for each call. */
export function prepared<Statement>(
  build: (db: Queryable) => Statement,
): (db: Queryable) => Statement {
  const built = new WeakMap<Queryable, Statement>();
  return (db) => {
    const statement = built.get(db) ?? build(db);
    built.set(db, statement);
    return statement;
  };
}

/** The row of a statement that always returns one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("The statement returned no row.");
  return row;
}

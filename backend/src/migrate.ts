import { fileURLToPath } from "node:url";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { Database } from "./db/database";

// One level below the package, both as source and in the build.
const migrationsFolder = fileURLToPath(
  new URL("../migrations", import.meta.url),
);

/** Brings the schema up to date. Of two processes that start together, the second waits. */
export async function migrateDatabase(db: Database): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('milkshed.migrate'))");
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    // Closing the connection frees the lock, whatever state it was left in.
    client.release(true);
  }
}

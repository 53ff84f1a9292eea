import type { LocalDatabase } from "@/services/localDatabase";
import { createLocalStore, type LocalStore } from "./localStore";

/** Append only. A phone may upgrade with unsent records, so no step may drop a row of the outbox. */
export const migrations: readonly string[] = [
  `
  CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    author_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    body TEXT NOT NULL,
    queued_at REAL NOT NULL,
    state TEXT NOT NULL DEFAULT 'pending',
    last_error TEXT,
    error_code TEXT
  );
  CREATE INDEX outbox_items ON outbox (author_id, seq) WHERE kind <> 'ping';
  CREATE INDEX outbox_pings ON outbox (author_id, seq, queued_at) WHERE kind = 'ping';

  CREATE TABLE sent_log (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    author_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    body TEXT NOT NULL,
    queued_at REAL NOT NULL
  );

  CREATE TABLE stored_values (key TEXT PRIMARY KEY, scope TEXT NOT NULL, record TEXT NOT NULL);

  CREATE TABLE messages (
    id TEXT PRIMARY KEY,
    position INTEGER NOT NULL,
    sender_id TEXT NOT NULL,
    sender_name TEXT NOT NULL,
    body TEXT NOT NULL,
    sent_at TEXT NOT NULL,
    read_at TEXT,
    receipt_pending INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX messages_order ON messages (position);

  CREATE TABLE producers (
    id TEXT PRIMARY KEY,
    active INTEGER NOT NULL,
    search_key TEXT NOT NULL,
    number_key TEXT NOT NULL,
    record TEXT NOT NULL
  );
  CREATE INDEX producers_search ON producers (active, search_key, number_key);

  CREATE TABLE tanks (
    id TEXT PRIMARY KEY,
    active INTEGER NOT NULL,
    producer_id TEXT NOT NULL,
    chart_id TEXT,
    code_key TEXT NOT NULL,
    record TEXT NOT NULL
  );
  CREATE INDEX tanks_producer ON tanks (producer_id);
  CREATE INDEX tanks_code ON tanks (code_key);

  CREATE TABLE charts (id TEXT PRIMARY KEY, record TEXT NOT NULL);
  CREATE TABLE trucks (id TEXT PRIMARY KEY, code_key TEXT NOT NULL, record TEXT NOT NULL);
  CREATE TABLE plants (id TEXT PRIMARY KEY, code_key TEXT NOT NULL, record TEXT NOT NULL);
  `,
];

/** Brings a database up to date, each step in a transaction of its own. */
export async function openStore(
  database: LocalDatabase,
  steps: readonly string[] = migrations,
): Promise<LocalStore> {
  // "Saved" must outlive a flat battery, so a commit waits for the disk.
  await database.exec(
    "PRAGMA journal_mode = TRUNCATE; PRAGMA synchronous = FULL; PRAGMA fullfsync = ON;",
  );
  const store = createLocalStore(database);
  const [found] = await store.query<{ user_version: number }>(
    "PRAGMA user_version",
  );
  const version = found?.user_version ?? 0;
  if (version > steps.length) {
    throw new Error(
      "The records on this phone were saved by a newer Milkshed. Update the app to open them.",
    );
  }
  for (const [index, step] of steps.slice(version).entries()) {
    await store.transaction((tx) =>
      tx.exec(`${step}; PRAGMA user_version = ${version + index + 1};`),
    );
  }
  return store;
}

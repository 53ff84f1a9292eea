import { randomBytes } from "node:crypto";
import { buildApp } from "@milkshed/backend/app";
import { openDatabase } from "@milkshed/backend/db/database";
import { migrateDatabase } from "@milkshed/backend/migrate";
import type { Mail } from "@milkshed/backend/services";
import { createUser } from "@milkshed/backend/users/accounts";
import type { Role } from "@milkshed/domain/records/user";
import { request, signIn } from "../../dev/client";
import { createScratchDatabase } from "../../dev/postgres";

const random = () => randomBytes(16).toString("hex");

/**
 * The real server on a real port, with a database of its own.
 * `initialSql` runs before the migrations, and `options` go to `buildApp`.
 */
export async function startServer({
  mailer = undefined,
  initialSql = "",
  ...options
} = {}) {
  const database = await createScratchDatabase();
  const db = openDatabase(database.url);
  if (initialSql) await db.$client.query(initialSql);
  await migrateDatabase(db);

  const mailbox: Mail[] = [];
  const clock = { offset: 0 };
  const jwtSecret = random() + random();
  const running = new Set<() => Promise<void>>();

  /** One more API process's worth of server: its own pool and port on the same database. */
  async function listen(port = 0) {
    const pool = openDatabase(database.url);
    const app = await buildApp(
      {
        db: pool,
        mailer: mailer ?? { send: async (mail) => void mailbox.push(mail) },
        now: () => new Date(Date.now() + clock.offset).toISOString(),
      },
      { jwtSecret, ...options },
    );
    const url = await app.listen({ host: "127.0.0.1", port });
    async function close() {
      running.delete(close);
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await pool.$client.end();
    }
    running.add(close);
    return { app, url, close };
  }

  const first = await listen();
  return {
    ...first,
    db,
    databaseUrl: database.url,
    mailbox,
    /** Add to `clock.offset` to move the server's time, in milliseconds. */
    clock,
    listen,
    /** A request from nobody. */
    request: (method: string, path: string, body?: unknown) =>
      request(first.url + path, method, body),

    /** A new user under a random password, signed in. */
    async addUser(role: Role, name = `Test ${role}`, more = {}) {
      const login = { email: `${random()}@example.com`, password: random() };
      await createUser(db, { ...login, name, role, ...more });
      return Object.assign(await signIn(first.url, login), { login });
    },

    async stop() {
      await Promise.all([...running].map((close) => close()));
      await db.$client.end();
      await database.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
export type TestUser = Awaited<ReturnType<TestServer["addUser"]>>;

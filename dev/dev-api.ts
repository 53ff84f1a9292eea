import { randomUUID } from "node:crypto";
import { type AppOptions, buildApp } from "@milkshed/backend/app";
import { type Database, openDatabase } from "@milkshed/backend/db/database";
import { migrateDatabase } from "@milkshed/backend/migrate";
import {
  type Mail,
  type Mailer,
  systemClock,
} from "@milkshed/backend/services";
import { HOUR } from "@milkshed/domain/time";
import type { FastifyInstance } from "fastify";
import { refuseRealDairy } from "./demo/masters";
import { testLogins } from "./demo/people";
import { planComingDays, seedDemo } from "./demo/seed";
import { freePort } from "./ports";
import { devDatabaseUrl, ensureDatabase } from "./postgres";

/** Migrates and seeds `db`, and builds the real API on it with an in-memory mailbox instead of SMTP. */
export async function buildDemoApp(
  db: Database,
  options: Partial<AppOptions> = {},
): Promise<FastifyInstance> {
  await refuseRealDairy(db);
  await migrateDatabase(db);

  const mailbox: Mail[] = [];
  const mailer: Mailer = {
    async send(mail) {
      mailbox.unshift(mail);
      console.log(`\nMail to ${mail.to}: ${mail.subject}\n${mail.text}\n`);
    },
  };
  const services = { db, mailer, now: systemClock };
  await seedDemo(services);
  setInterval(
    () => planComingDays(services).catch(console.error),
    12 * HOUR,
  ).unref();

  const app = await buildApp(services, {
    // Sessions outlive the secret, so a new one at each start signs nobody out.
    jwtSecret: process.env.JWT_SECRET || randomUUID(),
    mapTileUrl: process.env.MAP_TILE_URL || undefined,
    mapAttribution: process.env.MAP_ATTRIBUTION,
    logger: { level: "error" },
    ...options,
  });
  app.get("/dev/mail", { schema: { hide: true } }, () => mailbox);
  return app;
}

/** Starts the API on the dev database, which is created if it is missing. Returns its URL. */
export async function startDevApi(
  host: string,
  port: number,
  options?: Partial<AppOptions>,
): Promise<string> {
  await freePort(host, port);
  await ensureDatabase(devDatabaseUrl);
  const app = await buildDemoApp(openDatabase(devDatabaseUrl), options);
  return app.listen({ host, port });
}

export const loginLines = testLogins
  .map(
    ({ role, email, password }) =>
      `  ${role.padEnd(11)} ${email.padEnd(23)} ${password}`,
  )
  .join("\n");

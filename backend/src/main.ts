import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import type { FastifyInstance } from "fastify";
import { buildApp } from "./app";
import { type Database, openDatabase } from "./db/database";
import { smtpMailer } from "./mail";
import { migrateDatabase } from "./migrate";
import { runCommand } from "./run-command";
import { systemClock } from "./services";
import { readSettings, serverSettings } from "./settings";

const SHUTDOWN_GRACE_MS = 10_000;
const webRoot = fileURLToPath(new URL("../../frontend/dist", import.meta.url));

/** Lets the requests under way finish. A phone sends again whatever is cut off. */
async function shutDown(app: FastifyInstance, db: Database): Promise<void> {
  app.log.info("Shutting down");
  setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
  await app.close();
  await db.$client.end();
}

await runCommand("Milkshed cannot start", async () => {
  const settings = readSettings(serverSettings);
  const db = openDatabase(settings.DATABASE_URL);
  await migrateDatabase(db);

  const hasWebBuild = existsSync(webRoot);
  const app = await buildApp(
    {
      db,
      mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      now: systemClock,
    },
    {
      jwtSecret: settings.JWT_SECRET,
      mapTileUrl: settings.MAP_TILE_URL,
      mapAttribution: settings.MAP_ATTRIBUTION,
      trustProxy: settings.TRUST_PROXY,
      logger: { level: settings.LOG_LEVEL },
      webRoot: hasWebBuild ? webRoot : undefined,
    },
  );
  if (!hasWebBuild)
    app.log.warn(
      "There is no web build, so only the API is served. Run npm run build.",
    );
  if (!settings.SMTP_URL)
    app.log.warn(
      "SMTP_URL is not set, so invitations and reset codes cannot be mailed.",
    );

  // Under npm, Ctrl-C arrives twice: from the terminal, and passed on by npm.
  let stopping: Promise<void> | undefined;
  for (const signal of ["SIGINT", "SIGTERM"])
    process.on(signal, () => (stopping ??= shutDown(app, db)));
  await app.listen({ host: settings.HOST, port: settings.PORT });
});

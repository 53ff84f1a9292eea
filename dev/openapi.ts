// Writes the server's own description of its API to openapi.json.
import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { buildApp } from "@milkshed/backend/app";
import { openDatabase } from "@milkshed/backend/db/database";
import { systemClock } from "@milkshed/backend/services";
import { createScratchDatabase } from "./postgres";

const scratch = await createScratchDatabase();
const db = openDatabase(scratch.url);
const app = await buildApp(
  { db, mailer: { send: async () => undefined }, now: systemClock },
  { jwtSecret: randomUUID() },
);
try {
  await app.ready();
  await writeFile(
    new URL("../openapi.json", import.meta.url),
    JSON.stringify(app.swagger()),
  );
} finally {
  await app.close();
  await db.$client.end();
  await scratch.drop();
}

import { parseArgs } from "node:util";
import { addUser } from "@milkshed/domain/endpoints/users";
import { randomSecret } from "./auth/secrets";
import { openDatabase } from "./db/database";
import { migrateDatabase } from "./migrate";
import { runCommand } from "./run-command";
import { databaseSettings, readSettings } from "./settings";
import { createUser } from "./users/accounts";

const USAGE =
  'run npm run create-admin -- --name "Their Name" --email their@address';

await runCommand("No administrator was created", async () => {
  const { values } = parseArgs({
    options: { name: { type: "string" }, email: { type: "string" } },
  });
  // Made here, since a password on a command line would stay in the shell's history.
  const password = randomSecret().slice(0, 20);
  const { data: admin } = addUser.body.safeParse({
    ...values,
    password,
    role: "admin",
  });
  if (!admin) throw new Error(USAGE);

  const db = openDatabase(readSettings(databaseSettings).DATABASE_URL);
  await migrateDatabase(db);
  await createUser(db, admin);
  await db.$client.end();
  console.log(
    `Sign in as ${admin.email} with this password, then change it:\n${password}`,
  );
});

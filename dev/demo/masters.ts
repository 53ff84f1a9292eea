import type { Database } from "@milkshed/backend/db/database";
import { users } from "@milkshed/backend/db/schema/accounts";
import { saveDairy } from "@milkshed/backend/masters/dairy";
import { addPlant } from "@milkshed/backend/masters/plants";
import { addProducer } from "@milkshed/backend/masters/producers";
import { addTank } from "@milkshed/backend/masters/tanks";
import { addTruck } from "@milkshed/backend/masters/trucks";
import { writeMasters } from "@milkshed/backend/masters/writing";
import { createUser } from "@milkshed/backend/users/accounts";
import { DAY } from "@milkshed/domain/time";
import { eq, sql } from "drizzle-orm";
import { SetupError } from "../setup-error";
import { demoDairy, plants, runs, simulatedHaulers, trucks } from "./dairy";
import { demoId } from "./ids";
import { admin, type Login, testLogins } from "./people";

export const userIdOf = ({ email }: Login): string => demoId("user", email);

/** Test logins must never land in a real dairy's database. Call it before anything is written, migrations included. */
export async function refuseRealDairy(db: Database): Promise<void> {
  const { rows } = await db.execute(
    sql`select from pg_tables where schemaname = 'public' and tablename = 'users'`,
  );
  if (rows.length === 0 || (await db.$count(users)) === 0) return;
  if (await db.$count(users, eq(users.id, userIdOf(admin)))) return;
  throw new SetupError(
    "This database holds a real dairy, so it was left alone: point DATABASE_URL at a new one.",
  );
}

/** Adds the demo's people, trucks, plants and farms to an empty database. */
export async function seedMasters(db: Database): Promise<void> {
  const calibratedAt = (): string =>
    new Date(Date.now() - 85 * DAY).toISOString();
  await writeMasters(db, calibratedAt, async (write) => {
    if (await write.tx.$count(users)) return;
    await saveDairy(write.tx, demoDairy);
    for (const [index, login] of [
      ...testLogins,
      ...simulatedHaulers,
    ].entries()) {
      const licenceNo =
        login.role === "hauler" ? `WI-${41_207 + index * 311}` : null;
      await createUser(write.tx, { ...login, id: userIdOf(login), licenceNo });
    }
    for (const truck of trucks) await addTruck(write, truck);
    for (const plant of plants) await addPlant(write, plant);
    for (const { tanks, ...producer } of runs.flatMap(({ farms }) => farms)) {
      await addProducer(write, producer);
      for (const { usualLbs, ...tank } of tanks)
        await addTank(write, { ...tank, producerId: producer.id });
    }
  });
}

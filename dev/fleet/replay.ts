import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";
import { parseArgs } from "node:util";
import { getSnapshot } from "@milkshed/domain/endpoints/sync";
import { plural } from "@milkshed/domain/format";
import { formatDuration, SECOND } from "@milkshed/domain/time";
import { NO_SIGNAL_AFTER } from "@milkshed/domain/tracking/fleet-status";
import { latitude, longitude } from "@milkshed/domain/values";
import Papa from "papaparse";
import * as z from "zod";
import { signIn } from "../client";
import { runs, trucks } from "../demo/dairy";
import { testLogins } from "../demo/people";
import { devPort, LOOPBACK } from "../ports";
import { runCommand, SetupError } from "../setup-error";
import { createPinger } from "./tanker";

/** A recording may pause for hours. */
const LONGEST_WAIT_SECONDS = 30;

const driveSchema = z
  .array(z.object({ seconds: z.number(), lat: latitude, lng: longitude }))
  .min(1);

async function readDrive(path: string): Promise<z.infer<typeof driveSchema>> {
  const text = await readFile(path, "utf8").catch(() => {
    throw new SetupError(`There is no file to read at ${path}.`);
  });
  const { data } = Papa.parse(text, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  const drive = driveSchema.safeParse(data).data;
  if (!drive)
    throw new SetupError(
      `${path} must have the heading seconds,lat,lng and three numbers on each line.`,
    );
  return drive;
}

/** Drives the demo's spare hauler and truck along a recording, on the running dev server. */
runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { speed: { type: "string", default: "1" } },
    allowPositionals: true,
  });
  const [path] = positionals;
  const speed = Number(values.speed);
  if (!path || !(speed >= 1))
    throw new SetupError("Usage: npm run dev:replay -- drive.csv [--speed 10]");
  const truck = trucks.find(
    (spare) => !runs.some((run) => run.truck === spare),
  );
  if (!truck) throw new Error("The demo dairy has no spare truck.");

  const drive = (await readDrive(path)).map((fix, index, all) => {
    const gap = fix.seconds - (all[index - 1] ?? fix).seconds;
    return {
      ...fix,
      wait: (Math.max(0, Math.min(gap, LONGEST_WAIT_SECONDS)) * SECOND) / speed,
    };
  });
  const duration = drive.reduce((sum, { wait }) => sum + wait, 0);
  // The drive is dated to end when the replay does, so that no ping comes from the future.
  const zero =
    Math.round(Date.now() + duration) - (drive.at(-1)?.seconds ?? 0) * SECOND;

  const [, , , spareHauler] = testLogins;
  const hauler = await signIn(
    `http://${LOOPBACK}:${devPort}`,
    spareHauler,
  ).catch(() => {
    throw new SetupError(
      `${spareHauler.name} could not sign in on port ${devPort}: start npm run dev first.`,
    );
  });
  const { shifts, odometers } = await hauler.call(getSnapshot, {});
  const shift =
    shifts.find(({ endedAt }) => !endedAt) ??
    (await hauler.sync("shift", {
      id: randomUUID(),
      truckId: truck.id,
      startOdo: odometers[truck.id] ?? 0,
      startedAt: new Date(zero).toISOString(),
    }));
  console.log(
    `${spareHauler.name} is driving ${plural(drive.length, "fix", "fixes")}, for ${formatDuration(duration)}. Watch the Live map.`,
  );
  if (Date.now() - zero > NO_SIGNAL_AFTER)
    console.log("Its early pings are backdated, so they show as No signal.");

  const pinger = createPinger(hauler);
  for (const { lat, lng, seconds, wait } of drive) {
    await sleep(wait);
    pinger.take(shift.id, { lat, lng, at: zero + seconds * SECOND });
    await pinger.send();
  }
  await hauler.sync("shiftEvent", {
    id: randomUUID(),
    shiftId: shift.id,
    type: "end",
    endOdo: shift.startOdo,
    at: new Date().toISOString(),
  });
  console.log("The drive and its shift have ended.");
});

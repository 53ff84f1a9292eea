import { randomUUID } from "node:crypto";
import { buildApp } from "@milkshed/backend/app";
import { routes } from "@milkshed/backend/db/schema/masters";
import { writeMasters } from "@milkshed/backend/masters/writing";
import type { Services } from "@milkshed/backend/services";
import { runExport } from "@milkshed/domain/endpoints/exports";
import {
  markMessagesRead,
  sendMessage,
} from "@milkshed/domain/endpoints/messages";
import {
  approveTickets,
  rejectTicket,
} from "@milkshed/domain/endpoints/review";
import { dayOf, momentAt, plusDays } from "@milkshed/domain/time";
import { type Client, signIn } from "../client";
import { cloverBend, demoDairy, runs, simulatedHaulers } from "./dairy";
import { haulPastDay, routeIdOf } from "./history";
import { seedMasters, userIdOf } from "./masters";
import { admin, dispatcher, testHauler } from "./people";

const HISTORY_DAYS = 14;
const EXPORTED_DAYS = 7;
const DAYS_AHEAD = 3;

const { timeZone } = demoDairy;

function daysFromToday(first: number, last: number): string[] {
  const today = dayOf(Date.now(), timeZone);
  return Array.from({ length: last - first + 1 }, (_, index) =>
    plusDays(today, first + index),
  );
}

/** Adds each run's route for these days, leaving alone any that is there. */
async function planRoutes(
  { db, now }: Services,
  days: string[],
): Promise<void> {
  await writeMasters(db, now, async ({ tx, stamp }) => {
    const plans = days.flatMap((date) =>
      runs.map((run) => ({
        id: routeIdOf(run, date),
        name: run.name,
        haulerId: userIdOf(run.hauler),
        plantId: run.plant.id,
        stops: run.farms.map(({ id }) => id),
        seriesId: routeIdOf(run, "daily"),
        date,
        stamp,
      })),
    );
    await tx.insert(routes).values(plans).onConflictDoNothing();
  });
}

export function planComingDays(services: Services): Promise<void> {
  return planRoutes(services, daysFromToday(0, DAYS_AHEAD));
}

async function chat(
  office: Client,
  hauler: Client,
  day: string,
): Promise<void> {
  const lines = [
    [
      office,
      hauler,
      "05:02",
      "County Road N is icy past Stone Fence. Take it slow.",
    ],
    [hauler, office, "05:03", "Got it"],
  ] as const;
  for (const [sender, reader, clock, body] of lines) {
    const message = {
      id: randomUUID(),
      conversationId: hauler.user.id,
      body,
      sentAt: momentAt(day, clock, timeZone),
    };
    await sender.call(sendMessage, { body: message });
    await reader.call(markMessagesRead, { body: { ids: [message.id] } });
  }
}

/** Lives through the last two weeks on a server whose clock is set back, so that the real rules make the history. */
async function seedHistory(services: Services): Promise<void> {
  const days = daysFromToday(-HISTORY_DAYS, -1);
  await planRoutes(services, days);

  let now = services.now();
  const app = await buildApp(
    { ...services, now: () => now },
    { jwtSecret: randomUUID() },
  );
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  const [payroll, office, dana, ...others] = await Promise.all([
    signIn(url, admin),
    signIn(url, dispatcher),
    signIn(url, testHauler),
    ...simulatedHaulers.map((login) => signIn(url, login)),
  ]);

  for (const [index, day] of days.entries()) {
    now = momentAt(day, "15:30", timeZone);
    const isYesterday = index === days.length - 1;
    const tickets = (
      await Promise.all(
        [dana, ...others].map((hauler) =>
          haulPastDay(hauler, day, isYesterday),
        ),
      )
    ).flat();

    const misread =
      isYesterday &&
      tickets.find(({ producerId }) => producerId === cloverBend.id);
    if (misread) {
      const reason = "The farm's slip says 6,900. Please check the reading.";
      await office.call(rejectTicket, {
        params: misread,
        body: { reason, version: misread.version },
      });
      await chat(office, dana, day);
    } else {
      await office.call(approveTickets, {
        body: { ids: tickets.map(({ id }) => id) },
      });
    }
    if (index === EXPORTED_DAYS - 1) {
      await payroll.call(runExport, {
        body: { from: plusDays(day, 1 - EXPORTED_DAYS), to: day },
      });
    }
  }
  await app.close();
}

/** Fills an empty database with the demo dairy. On later runs it only plans the days that have no routes yet. */
export async function seedDemo(services: Services): Promise<void> {
  await seedMasters(services.db);
  if ((await services.db.$count(routes)) === 0) await seedHistory(services);
  await planComingDays(services);
}

import type { ListedTicket } from "@milkshed/domain/endpoints/review";
import { metresBetween, pointOf } from "@milkshed/domain/geo";
import { eq, type SQL } from "drizzle-orm";
import type { Queryable } from "../db/database";
import { producers } from "../db/schema/masters";
import { tickets } from "../db/schema/tickets";
import { synced } from "../sync/synced";

/** A few tickets as the office's lists show them, in the order of their pickups. */
export async function readListedTickets(
  db: Queryable,
  which: SQL,
): Promise<ListedTicket[]> {
  const { name, producerNo, lat, lng } = producers;
  const rows = await db
    .select({ ticket: tickets, farm: { name, producerNo, lat, lng } })
    .from(tickets)
    .innerJoin(producers, eq(producers.id, tickets.producerId))
    .where(which)
    .orderBy(tickets.pickedAt, tickets.arrival);
  return rows.map(({ ticket, farm }) => {
    const position = pointOf(ticket);
    return {
      ...synced(ticket),
      producerName: farm.name,
      producerNo: farm.producerNo,
      metresFromFarm: position && metresBetween(position, farm),
    };
  });
}

import { runExport } from "@milkshed/domain/endpoints/exports";
import {
  dismissHeld,
  listHeld,
  releaseHeld,
} from "@milkshed/domain/endpoints/held";
import { updateTank } from "@milkshed/domain/endpoints/masters";
import { officeEndpoint } from "@milkshed/domain/endpoints/sync";
import { revisionOf } from "../support/dairy";
import { ALL_DATES } from "./audit-payroll";
import type { Cab } from "./cab";
import type { Chance } from "./chance";
import { STEEPEST_CHART } from "./driver";
import type { World } from "./world";

/** Returns a function that does one thing at the office while the trucks are out. */
export function officeOf(world: World, cabs: Cab[], chance: Chance) {
  const { admin, dispatcher } = world.dairy;

  /** A stored ticket on a load that a hauler may be changing at this moment. */
  function liveTicket() {
    const isStored = ({ syncState }) => syncState === "synced";
    const load = chance
      .pick(cabs)
      .phone.haul()
      .loads.findLast(({ tickets }) => tickets.some(isStored));
    const ticket = chance.pick(load?.tickets.filter(isStored) ?? []);
    if (ticket) world.disturbed.add(load.shiftId);
    return ticket;
  }

  async function settleHeld(
    endpoint: typeof releaseHeld | typeof dismissHeld,
    matches = (_item) => true,
  ) {
    const { items } = await dispatcher.call(listHeld, {});
    const item = items.find(
      (one) => !one.waitingOn && matches(one) && chance.of(0.5),
    );
    const body = {
      reason: "Checked with the hauler",
      withoutSample: item?.code === "sample_used",
    };
    return item && dispatcher.call(endpoint, { params: { id: item.id }, body });
  }

  const acts = {
    "office edits"() {
      const ticket = liveTicket();
      const body =
        ticket &&
        revisionOf(ticket, { reading: Math.max(1, ticket.reading - 1) });
      return (
        body && dispatcher.call(officeEndpoint("ticketRevision"), { body })
      );
    },
    async "tickets rejected"() {
      const ticket = liveTicket();
      const answer =
        ticket &&
        (await dispatcher.request("POST", `/tickets/${ticket.id}/reject`, {
          reason: "Check it",
        }));
      return answer?.status === 200;
    },
    async "batches exported"() {
      const tickets = await world.rows(
        "select id from tickets where review_state = 'new' limit 100",
      );
      await dispatcher.request("POST", "/tickets/approve", {
        ids: tickets.map(({ id }) => id),
      });
      return admin.call(runExport, { body: ALL_DATES });
    },
    "charts replaced"() {
      const chart = [
        { reading: 0, lbs: 0 },
        { reading: 600, lbs: 600 * chance.between(90, STEEPEST_CHART) },
      ];
      return dispatcher.call(updateTank, {
        params: { id: chance.pick(world.farms).tank.id },
        body: { chart },
      });
    },
    "held items released": () => settleHeld(releaseHeld),
    "held items dismissed": () =>
      settleHeld(dismissHeld, ({ ticket }) => ticket !== null),
  };

  return async function act() {
    const name = chance.pick(Object.keys(acts));
    try {
      if (await acts[name]()) world.count(name);
    } catch (error) {
      // 409 and 422 follow a lost race with a hauler, and 503 a terminated database connection.
      if (![409, 422, 503].includes(error.status))
        world.problems.push(`${name}: ${error.message}`);
    }
  };
}

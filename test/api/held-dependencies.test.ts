import { randomUUID } from "node:crypto";
import { listHeld, releaseHeld } from "@milkshed/domain/endpoints/held";
import { getLoad } from "@milkshed/domain/endpoints/loads";
import { handOver } from "@milkshed/domain/endpoints/sync";
import { afterAll, expect, test } from "vitest";
import { now, revisionOf, setUpDairy } from "../support/dairy";
import { startServer } from "../support/server";

// The portal offers no Release for an item whose code is `parent_held`, so only a real wait may have that code.

const server = await startServer();
afterAll(() => server.stop());
const { dispatcher, addFarm, startLoad } = await setUpDairy(server);
const farm = await addFarm();

const releaseItem = ({ id }) =>
  dispatcher.call(releaseHeld, { params: { id }, body: { reason: "Checked" } });
const readTotalLbs = async (id: string) =>
  (await dispatcher.call(getLoad, { params: { id } })).totalLbs;

/** A new hauler on shift with no open load, and the unsent bodies of a load and its ticket. */
async function setUpHauler() {
  const hauler = await server.addUser("hauler");
  const authorId = hauler.user.id;
  const { shift, ticketFor, cancel } = await startLoad({ by: hauler });
  await cancel();
  const load = { id: randomUUID(), shiftId: shift.id, createdAt: now() };
  return {
    hauler,
    load,
    ticket: ticketFor(farm, 5000, { loadId: load.id }),
    handOverItem: (kind, body) =>
      hauler.call(handOver, { body: { id: body.id, authorId, kind, body } }),
    listItems: async () =>
      (await dispatcher.call(listHeld, {})).items.filter(
        (item) => item.authorId === authorId,
      ),
  };
}

test("a ticket handed over with its correction is one item that can be released", async () => {
  const { hauler, load, ticket, handOverItem, listItems } = await setUpHauler();
  const revision = revisionOf(ticket, { reading: 60 });
  await hauler.sync("load", load);
  await handOverItem("ticket", ticket);
  await handOverItem("ticketRevision", revision);

  expect(await listItems()).toMatchObject([
    { id: revision.id, code: "handed_over", waitingOn: null },
  ]);
  await releaseItem(revision);
  expect(await readTotalLbs(load.id)).toBe(6000);
});

test("a corrected ticket on a held load is listed as waiting for that load", async () => {
  const { load, ticket, handOverItem, listItems } = await setUpHauler();
  await handOverItem("load", load);
  await handOverItem("ticket", ticket);
  await handOverItem("ticketRevision", revisionOf(ticket, { reading: 60 }));

  expect(await listItems()).toMatchObject([
    { id: load.id },
    { code: "parent_held", waitingOn: load.id },
  ]);
});

test("a ticket can be released after the release of its load was interrupted", async () => {
  const { hauler, load, ticket, handOverItem, listItems } = await setUpHauler();
  await handOverItem("load", load);
  await expect(hauler.sync("ticket", ticket)).rejects.toMatchObject({
    code: "parent_held",
  });
  await server.db.$client.query(`
    create function fail_insert() returns trigger language plpgsql
      as $$ begin raise exception 'Injected failure'; end $$;
    create trigger fail_insert before insert on tickets execute function fail_insert()`);
  await expect(releaseItem(load)).rejects.toMatchObject({ status: 500 });
  await server.db.$client.query("drop function fail_insert cascade");

  expect(await listItems()).toMatchObject([
    { id: ticket.id, code: "parent_settled", waitingOn: null },
  ]);
  await releaseItem(ticket);
  expect(await readTotalLbs(load.id)).toBe(5000);
});

import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { ticketNumber } from "@milkshed/domain/ticket-number";
import { DAY, HOUR } from "@milkshed/domain/time";
import { afterAll, describe, expect, test } from "vitest";
import { WebSocket } from "ws";
import { revisionOf, setUpDairy } from "../support/dairy";
import { payrollDesk } from "../support/payroll";
import { startServer } from "../support/server";

const server = await startServer();
afterAll(() => server.stop());
const dairy = await setUpDairy(server);
const office = payrollDesk(dairy.dispatcher);

const ago = (span: number) => new Date(Date.now() - span).toISOString();
const get = (path: string, query) =>
  office.ask("GET", `${path}?${new URLSearchParams(query)}`);
const idsOf = (tickets) => tickets.map(({ id }) => id);
const find = async (query) => idsOf((await get("/tickets", query)).tickets);
const statesOf = (tickets) =>
  Promise.all(
    tickets.map(async (ticket) => (await office.read(ticket)).reviewState),
  );
const stale = { status: 409, code: "stale_version" };

/** One load with an unflagged ticket from each of some new farms. */
async function haul(name: string, count: number, more = {}) {
  const trip = await dairy.startLoad();
  const tickets = [];
  while (tickets.length < count)
    tickets.push(await trip.pickUp(await dairy.addFarm(name), 500, more));
  return { ...trip, tickets };
}

describe("the lists", () => {
  test("flagged tickets come first, and paging misses none of those picked up in one instant", async () => {
    const trip = await haul("Paged", 54, { pickedAt: ago(HOUR) });
    const warm = await trip.pickUp(await dairy.addFarm("Paged"), 500, {
      tempC: 8,
      note: "Chiller off",
    });
    const inOrder = idsOf([warm, ...trip.tickets]);

    for (const [query, expected] of [
      [{ q: "paged", state: "new" }, inOrder],
      [{ q: "paged" }, idsOf([warm, ...trip.tickets.toReversed()])],
    ]) {
      const first = await get("/tickets", query);
      const second = await get("/tickets", { ...query, after: first.next });
      expect(idsOf([...first.tickets, ...second.tickets])).toEqual(expected);
      expect(second.next).toBeNull();
    }
    expect(await get("/tickets/counts", { q: "paged" })).toMatchObject({
      toReview: 55,
      flagged: 1,
    });

    const { pin, ...sum } = await get("/tickets/unflagged", { q: "paged" });
    expect(sum).toEqual({ count: 54, lbs: 27_000 });
    await office.ask("POST", "/tickets/approve-unflagged", { q: "paged", pin });
    expect(await find({ q: "paged", state: "new" })).toEqual([warm.id]);
  });

  test("a search finds a producer by name or number, a sample, and a ticket's number", async () => {
    const trip = await dairy.startLoad();
    const farm = await dairy.addFarm("O'Brien & Müller", {
      producerNo: "90417",
    });
    const ticket = await trip.pickUp(farm, 900, { sampleBarcode: "Lab-77120" });
    for (const q of [
      "muller obrien",
      "90417",
      " lab-77120 ",
      "LAB-771",
      ticketNumber(ticket.id),
      ticket.id,
    ])
      expect(await find({ q })).toEqual([ticket.id]);
    for (const q of ["%", "_", "'; --", "lab-9"])
      expect(await find({ q })).toEqual([]);
  });

  test("dates are the dairy's", async () => {
    const { tickets } = await haul("Dated", 1, {
      pickedAt: "2025-03-05T23:30:00-06:00",
    });
    expect(await find({ from: "2025-03-05", to: "2025-03-05" })).toEqual(
      idsOf(tickets),
    );
    expect(await find({ from: "2025-03-06", to: "2025-03-06" })).toEqual([]);
  });

  test("a made-up cursor is refused", async () => {
    await expect(find({ after: "x_y" })).rejects.toMatchObject({ status: 422 });
  });

  test("a ticket comes with its tank's last ten pickups, its load and its history", async () => {
    const farm = await dairy.addFarm("Steady");
    const past = await dairy.startLoad();
    for (let days = 12; days > 0; days--)
      await past.pickUp(farm, 1000, { pickedAt: ago(days * DAY) });
    const trip = await haul("Neighbour", 1);
    const wrongFarm = await dairy.addFarm("Mistaken");
    const ticket = await trip.pickUp(wrongFarm, 1400, { endReading: 4 });
    await office.edit(
      ticket,
      { producerId: farm.id, tankId: farm.tank.id, chartId: undefined },
      "Wrong farm",
    );
    await trip.deliver(1500);

    const detail = await office.read(ticket);
    expect(detail).toMatchObject({
      flags: ["unusual_weight"],
      lbs: 1000,
      tankLbs: 1400,
      tank: { usualLbs: 1000 },
      load: {
        plantNames: ["Lakeside Plant"],
        tickets: [{ producerName: "Neighbour" }, { producerName: "Steady" }],
      },
      history: [
        { action: "edited", authorName: "Drew Dispatch", reason: "Wrong farm" },
      ],
      names: { [wrongFarm.id]: "Mistaken", [farm.id]: "Steady" },
    });
    expect(detail.pickups).toHaveLength(10);
    expect(detail.pickups.at(-1).id).toBe(ticket.id);
  });
});

describe("approving", () => {
  const approve = (body) => office.ask("POST", "/tickets/approve", body);

  test("one changed or unknown ticket stops them all", async () => {
    const { tickets } = await haul("Versioned", 2);
    const ids = idsOf(tickets);
    const revision = await office.edit(tickets[1], { reading: 6 });
    await expect(approve({ ids, versions: ids })).rejects.toMatchObject(stale);
    await expect(approve({ ids, versions: [ids[0]] })).rejects.toMatchObject(
      stale,
    );
    await expect(
      approve({ ids: [...ids, randomUUID()] }),
    ).rejects.toMatchObject({ status: 404 });
    expect(await statesOf(tickets)).toEqual(["new", "new"]);

    await approve({
      ids,
      versions: { [ids[0]]: ids[0], [ids[1]]: revision.id },
    });
    expect(await statesOf(tickets)).toEqual(["approved", "approved"]);
  });

  test("a flag that the reviewer has not seen stops it", async () => {
    const {
      tickets: [{ id }],
      cancel,
    } = await haul("Spilled", 1);
    await cancel("Failed the antibiotics test");
    await expect(
      approve({ ids: [id], versions: [id], flags: { [id]: [] } }),
    ).rejects.toMatchObject(stale);
  });

  test("two approvals at once leave one line in the history", async () => {
    const {
      tickets: [ticket],
    } = await haul("Twice", 1);
    await Promise.all([office.approve(ticket), office.approve(ticket, ticket)]);
    expect((await office.read(ticket)).history).toMatchObject([
      { action: "approved" },
    ]);
  });

  test("a rejection is taken back only on purpose", async () => {
    const { tickets } = await haul("Overruled", 1);
    await office.reject(tickets[0]);
    await expect(office.approve(...tickets)).rejects.toMatchObject(stale);
    await approve({ ids: idsOf(tickets), evenIfRejected: true });
    expect(await office.read(tickets[0])).toMatchObject({
      reviewState: "approved",
      rejectReason: null,
    });
  });

  test("approving the unflagged leaves later arrivals, and fails whole if one has changed", async () => {
    const q = "pinned";
    const { tickets, pickUp } = await haul("Pinned", 2);
    const approvePinned = ({ pin }) =>
      office.ask("POST", "/tickets/approve-unflagged", { q, pin });
    const outdated = await get("/tickets/unflagged", { q });
    await office.edit(tickets[0], { tempC: 4 });
    await expect(approvePinned(outdated)).rejects.toMatchObject(stale);
    expect(await statesOf(tickets)).toEqual(["new", "new"]);

    const seen = await get("/tickets/unflagged", { q });
    const later = await pickUp(await dairy.addFarm("Pinned"), 500);
    expect(await approvePinned(seen)).toEqual({ approved: 2 });
    expect(await statesOf([...tickets, later])).toEqual([
      "approved",
      "approved",
      "new",
    ]);
  });
});

describe("rejecting", () => {
  async function listenAs(user) {
    const socket = new WebSocket(
      `${server.url.replace("http", "ws")}/ws?token=${user.accessToken}`,
    );
    const rejections = [];
    socket.on("message", (text) => {
      const { type, data } = JSON.parse(String(text));
      if (type === "ticket.rejected") rejections.push(data);
    });
    await once(socket, "open");
    return rejections;
  }

  test("only the ticket's hauler hears, and can resubmit from a closed load", async () => {
    const other = await server.addUser("hauler");
    const [heard, heardByOther] = await Promise.all(
      [dairy.hauler, other].map(listenAs),
    );
    const {
      tickets: [ticket],
      deliver,
      close,
    } = await haul("Returned", 1);
    await deliver(500);
    await close();
    const theirs = await (
      await dairy.startLoad({ by: other })
    ).pickUp(await dairy.addFarm(), 700);

    await office.reject(ticket, "Reads low");
    await office.reject(theirs, "Reads high");
    await expect
      .poll(() => heardByOther)
      .toEqual([{ ticketId: theirs.id, reason: "Reads high" }]);
    await expect
      .poll(() => heard)
      .toEqual([{ ticketId: ticket.id, reason: "Reads low" }]);

    await dairy.hauler.sync(
      "ticketRevision",
      revisionOf(ticket, { reading: 5.1 }),
    );
    expect(await office.read(ticket)).toMatchObject({
      reviewState: "new",
      lbs: 510,
      rejectReason: null,
    });
  });

  test("it needs a reason and the current version, and does not overwrite another's reason", async () => {
    const {
      tickets: [ticket],
    } = await haul("Contested", 1);
    await expect(office.reject(ticket, " ")).rejects.toMatchObject({
      status: 422,
      field: "reason",
    });
    await expect(
      office.ask("POST", `/tickets/${ticket.id}/reject`, {
        reason: "Old",
        version: randomUUID(),
      }),
    ).rejects.toMatchObject(stale);
    await office.reject(ticket, "First");
    await office.reject(ticket, "First");
    await expect(office.reject(ticket, "Second")).rejects.toMatchObject(stale);
    expect((await office.read(ticket)).history).toMatchObject([
      { action: "rejected", reason: "First" },
    ]);
  });

  test("an exported ticket is corrected, not rejected", async () => {
    const {
      tickets: [ticket],
    } = await haul("Paid", 1);
    await office.approve(ticket);
    await payrollDesk(dairy.admin).export("2000-01-01", "2999-01-01");
    await expect(office.reject(ticket)).rejects.toMatchObject({
      code: "already_exported",
    });
    await office.approve(ticket);
    expect(await statesOf([ticket])).toEqual(["exported"]);
  });
});

import { getChart } from "@milkshed/domain/endpoints/sync";
import { auditPayroll } from "./audit-payroll";
import type { Cab } from "./cab";
import type { World } from "./world";

const keyed = <Row extends { id: string }>(rows: Row[]) =>
  new Map(rows.map((row) => [row.id, row]));

/** All that the phones committed, in each phone's own order. */
async function readSaved(cabs: Cab[]) {
  const saved = [];
  for (const { phone } of cabs) {
    const rows = await phone.database.query<{ id; kind; body }>(
      "SELECT * FROM saved ORDER BY rowid",
    );
    for (const row of rows) saved.push({ ...row, body: JSON.parse(row.body) });
  }
  return keyed(saved);
}

/** Holds the server's tables to what the phones committed, with none of the app's own folding. It yields what is wrong. */
export async function* audit(world: World, cabs: Cab[]) {
  const saved = await readSaved(cabs);
  const received = keyed(
    await world.rows("select id, kind, state, code, body from operations"),
  );
  const heldPingIds = new Set(
    [...received.values()].flatMap(({ kind, state, body }) =>
      kind === "pings" && state === "held" ? body.map(({ id }) => id) : [],
    ),
  );

  function shiftOf(id: string): string {
    const { kind = "shift", body } = saved.get(id) ?? {};
    return kind === "shift"
      ? id
      : shiftOf(
          body.shiftId ?? body.loadId ?? body.ticketId ?? body.deliveryId,
        );
  }

  for (const id of cabs.flatMap(({ promised }) => promised))
    if (!saved.has(id))
      yield `Lost: ${id} was called saved, and was not committed`;

  const tables = {
    shift: "shifts",
    load: "loads",
    ticket: "tickets",
    delivery: "deliveries",
    ping: "pings",
    message: "messages",
  };
  const stored = new Map();
  for (const [kind, table] of Object.entries(tables)) {
    for (const row of await world.rows(`select * from ${table}`)) {
      if (stored.has(row.id) || !saved.has(row.id))
        yield `Doubled: the server has an extra ${kind}, ${row.id}`;
      else stored.set(row.id, row);
    }
  }

  const lastVersions = new Map<string, string>();
  for (const { id, kind, body } of saved.values()) {
    world.count(
      `${kind === "ping" || kind === "message" || kind === "ticket" ? kind : "other operation"}s saved`,
    );
    const { state, code } = received.get(id) ?? {};
    const applied = kind in tables ? stored.has(id) : state === "applied";
    const withOffice =
      heldPingIds.has(id) || (state !== undefined && state !== "applied");
    if (!applied && !withOffice)
      yield `Lost: ${kind} ${id} is neither stored nor with the office`;
    if (state === "held") world.count("items still held");
    if (kind === "ping" || kind === "message") continue;

    if (applied && withOffice)
      yield `Doubled: ${kind} ${id} is both stored and ${state}`;
    if (world.disturbed.has(shiftOf(id))) continue;
    if (kind === "shift")
      world.count("shifts in which nothing gave cause for a refusal");
    if (code) yield `Refused without cause: ${kind} ${id} met ${code}`;
    if (/^(ticket|delivery)/.test(kind))
      lastVersions.set(body.ticketId ?? body.deliveryId ?? id, id);
  }

  for (const [id, version] of lastVersions)
    if (stored.get(id)?.version !== version)
      yield `Wrong: ${id} is not as its hauler last saved it`;

  yield* auditPounds(world, received);
  for (const cab of cabs) yield* auditPhone(cab, stored);
  yield* auditPayroll(world);
}

async function* auditPounds(world: World, received) {
  const slopes = new Map<string, number>();
  for (const ticket of await world.rows(
    "select * from tickets where not voided",
  )) {
    const { body } = received.get(ticket.version);
    const { chartId: id, reading } = body.entry ?? body;
    if (!slopes.has(id)) {
      const top = (
        await world.dairy.dispatcher.call(getChart, { params: { id } })
      ).rows.at(-1);
      slopes.set(id, top.lbs / top.reading);
    }
    if (ticket.lbs !== reading * slopes.get(id))
      yield `Wrong: ticket ${ticket.id} has ${ticket.lbs} lbs`;
  }

  const unbalanced = await world.rows(`
    select id from loads
    where total_lbs <> (select coalesce(sum(lbs), 0) from tickets where load_id = loads.id and not voided)
       or scale_lbs <> (select coalesce(sum(scale_lbs), 0) from deliveries where load_id = loads.id and not voided)`);
  for (const { id } of unbalanced)
    yield `Wrong: load ${id} is not the sum of its parts`;
}

/** A phone shows the server's figures, except where it says that the office is holding something. */
async function* auditPhone({ phone }: Cab, stored) {
  for (const { kind, id, last_error } of await phone.database.query<
    Record<string, string>
  >("SELECT * FROM outbox"))
    yield `Stuck: ${kind} ${id} is still on a phone: ${last_error}`;

  const { loads, refusals } = phone.haul();
  for (const load of loads) {
    if (
      [load, ...load.tickets, ...load.deliveries].some(({ id }) => refusals[id])
    )
      continue;
    const { total_lbs, status } = stored.get(load.id) ?? {};
    if (load.totalLbs !== total_lbs || load.status !== status)
      yield `Wrong: load ${load.id} is ${load.status} with ${load.totalLbs} lbs on the phone, and ${status} with ${total_lbs} on the server`;
  }
}

import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { now, today } from "../support/dairy";
import { emptyLedger } from "../support/empty-ledger";
import { payrollDesk } from "../support/payroll";

const on = (day: string) => ({ pickedAt: `${day}T12:00:00Z` });
const entries = (rows) => rows.map(({ kind, lbs }) => `${kind} ${lbs}`);

test("a batch holds the approved tickets of its dates, as its preview said, and only once", async () => {
  const { dairy, office, trip, approved } = await emptyLedger();
  const paid = await approved(1000, on("2025-05-01"));
  await approved(2000, on("2025-05-15"));
  const outside = [
    await approved(3000, on("2025-04-30")),
    await approved(3100, on("2025-05-16")),
  ];
  const farm = await dairy.addFarm();
  await trip.pickUp(farm, 400, on("2025-05-02"));
  await office.reject(await trip.pickUp(farm, 500, on("2025-05-03")));
  const sameVial = { ...on("2025-05-04"), sampleBarcode: "TWICE" };
  await trip.pickUp(farm, 600, sameVial);
  await expect(trip.pickUp(farm, 700, sameVial)).rejects.toMatchObject({
    held: true,
  });

  const { leftOut, ...totals } = await office.preview(
    "2025-05-01",
    "2025-05-15",
  );
  expect(leftOut).toEqual({ unreviewed: 2, rejected: 1, held: 1, earlier: 1 });
  expect(totals).toEqual({
    rowCount: 2,
    ticketCount: 2,
    totalLbs: 3000,
    lateCount: 0,
    correctionCount: 0,
  });

  const batch = await office.export("2025-05-01", "2025-05-15");
  expect(batch).toMatchObject({
    ...totals,
    number: 1,
    producerCount: 2,
    authorName: "Avery Admin",
  });
  expect(entries(batch.rows)).toEqual(["ticket 1000", "ticket 2000"]);
  expect((await office.read(paid)).reviewState).toBe("exported");
  for (const ticket of outside)
    expect((await office.read(ticket)).reviewState).toBe("approved");
  await expect(office.export("2025-05-01", "2025-05-15")).rejects.toMatchObject(
    { code: "nothing_to_export" },
  );
  await expect(office.export("2025-05-15", "2025-05-01")).rejects.toMatchObject(
    { status: 422, field: "to" },
  );

  const dispatcher = payrollDesk(dairy.dispatcher);
  await expect(dispatcher.export("2025-05-16")).rejects.toMatchObject({
    status: 403,
  });
  expect(await dispatcher.ask("GET", "/exports")).toMatchObject({
    batches: [{ id: batch.id }],
    next: null,
  });
});

test("a change after export is paid once it is approved, and is taken from the producer who was paid", async () => {
  const { dairy, office, approved } = await emptyLedger();
  const moved = await approved(1000, on("2025-05-02"));
  const voided = await approved(2000, on("2025-05-02"));
  const first = await office.export("2025-05-01", "2025-05-15");
  const next = () => office.export("2025-05-16", "2025-05-31");

  const rightFarm = await dairy.addFarm();
  await office.edit(moved, { reading: 11 });
  await office.edit(
    moved,
    { producerId: rightFarm.id, tankId: rightFarm.tank.id, chartId: undefined },
    "Wrong farm",
  );
  await office.edit(voided, null, "Entered twice");
  await expect(next()).rejects.toMatchObject({ code: "nothing_to_export" });

  await office.approve(moved, voided);
  const totals = {
    rowCount: 3,
    ticketCount: 0,
    correctionCount: 2,
    totalLbs: -1900,
  };
  expect(await office.preview("2025-05-16", "2025-05-31")).toMatchObject(
    totals,
  );
  expect(await next()).toMatchObject({
    ...totals,
    rows: [
      {
        kind: "reversal",
        lbs: "-1000",
        producer_no: first.rows[0].producer_no,
        earlier_batch: "1",
      },
      {
        kind: "reversal",
        lbs: "-2000",
        producer_no: first.rows[1].producer_no,
        edit_reason: "Entered twice",
      },
      { kind: "replacement", lbs: "1100", producer_no: rightFarm.producerNo },
    ],
  });
  expect((await office.read(moved)).flags).not.toContain(
    "changed_after_export",
  );

  await office.edit(voided, { reading: 21 }, "It was real");
  await office.approve(voided);
  expect(entries((await next()).rows)).toEqual(["replacement 2100"]);
});

test("a ticket approved late joins the next batch, and a void that was never paid gives no row", async () => {
  const { office, approved } = await emptyLedger();
  await approved(1000, on("2025-05-02"));
  await office.export("2025-05-01", "2025-05-15");
  await approved(2000, on("2025-05-03"));
  await approved(3000, on("2025-05-20"));
  const mistake = await approved(4000, on("2025-05-20"));
  await office.edit(mistake, null);
  await office.approve(mistake);

  expect(await office.preview("2025-05-16", "2025-05-31")).toMatchObject({
    ticketCount: 2,
    lateCount: 1,
  });
  expect(
    entries((await office.export("2025-05-16", "2025-05-31")).rows),
  ).toEqual(["late 2000", "ticket 3000"]);
});

test("a delivery is counted once, though its load spans batches and it is corrected", async () => {
  const { dairy, office, trip, approved } = await emptyLedger();
  await approved(1000, on("2025-05-15"));
  await approved(2000, on("2025-05-16"));
  const delivery = await trip.deliver(1800, {
    unloadedAt: "2025-05-16T18:00:00Z",
  });
  const first = await office.export("2025-05-01", "2025-05-15");
  expect(entries(first.deliveries)).toEqual(["delivery 1800"]);
  expect(first.rows[0].plants).toBe("Lakeside Plant");

  await trip.deliver(1190);
  const second = await office.export("2025-05-16", "2025-05-31");
  expect(second).toMatchObject({
    deliveryLbs: 1190,
    deliveries: [
      { kind: "repeat", lbs: "0", scale_lbs: "1800", earlier_batch: "1" },
      { kind: "delivery", lbs: "1190" },
    ],
  });

  await office.ask("POST", "/delivery-revisions", {
    id: randomUUID(),
    deliveryId: delivery.id,
    baseVersion: delivery.id,
    entry: { ...delivery, scaleLbs: 1810 },
    reason: "From the scale slip",
    at: now(),
  });
  const otherLoad = await dairy.startLoad();
  await office.approve(
    await otherLoad.pickUp(await dairy.addFarm(), 700, on("2025-06-01")),
  );
  await (await dairy.startLoad()).deliver(9999);
  expect(entries((await office.export("2025-06-01")).deliveries)).toEqual([
    "reversal -1800",
    "replacement 1810",
  ]);
});

test("an export sent again after a lost reply gets the same batch", async () => {
  const { office, approved } = await emptyLedger();
  await approved(1000);
  const request = { id: randomUUID(), from: today(), to: today() };
  const batch = await office.ask("POST", "/exports", request);
  await approved(2000);
  expect(await office.ask("POST", "/exports", request)).toEqual(batch);
  expect(entries((await office.export()).rows)).toEqual(["ticket 2000"]);
});

/** Starts each step once those before it are queued on a ticket's lock, then lets them all go. */
async function queueOn(server, ticket, steps, meanwhile = async () => {}) {
  const blocker = await server.db.$client.connect();
  await blocker.query("begin");
  await blocker.query("select from tickets where id = $1 for update", [
    ticket.id,
  ]);
  const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  const started = [];
  try {
    for (const step of steps) {
      started.push(step());
      await expect
        .poll(async () => (await server.db.$client.query(waiting)).rowCount, {
          timeout: 20_000,
        })
        .toBe(started.length);
    }
    await meanwhile();
  } finally {
    await blocker.query("rollback");
    blocker.release();
  }
  return Promise.all(started);
}

test("an edit that beats an export keeps its ticket out, and a second export is turned away", async () => {
  const { server, office, approved } = await emptyLedger();
  const ticket = await approved(1000);
  await approved(2000);
  const [, batch] = await queueOn(
    server,
    ticket,
    [() => office.edit(ticket, { reading: 11 }), () => office.export()],
    () =>
      expect(office.export()).rejects.toMatchObject({
        status: 409,
        code: "export_running",
      }),
  );
  expect(entries(batch.rows)).toEqual(["ticket 2000"]);
  expect(await office.read(ticket)).toMatchObject({
    reviewState: "new",
    flags: [],
  });
});

test("an edit that loses to an export becomes a correction", async () => {
  const { server, office, approved } = await emptyLedger();
  const ticket = await approved(1000);
  const [batch] = await queueOn(server, ticket, [
    () => office.export(),
    () => office.edit(ticket, { reading: 11 }),
  ]);
  expect(entries(batch.rows)).toEqual(["ticket 1000"]);
  await office.approve(ticket);
  expect(entries((await office.export()).rows)).toEqual([
    "reversal -1000",
    "replacement 1100",
  ]);
});

test("the database refuses any change to the ledger", async () => {
  const { server, office, trip, approved } = await emptyLedger();
  await approved(1000);
  await trip.deliver(990);
  await office.export();
  const run = (statement: string) => server.db.$client.query(statement);

  for (const [table, column] of [
    ["export_batches", "total_lbs"],
    ["export_rows", "lbs"],
    ["export_deliveries", "lbs"],
  ]) {
    for (const statement of [
      `update ${table} set ${column} = 1`,
      `delete from ${table}`,
      `truncate ${table}`,
    ])
      await expect(run(statement)).rejects.toThrow("append-only");
  }
  for (const table of ["export_rows", "export_deliveries"]) {
    const copy = `jsonb_populate_record(r, jsonb_build_object('line', 2, 'version', gen_random_uuid()))`;
    await expect(
      run(`insert into ${table} select copy.* from ${table} r, ${copy} copy`),
    ).rejects.toThrow("sealed");
  }
});

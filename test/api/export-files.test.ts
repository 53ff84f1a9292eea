import { unsetDairy } from "@milkshed/domain/unset-dairy";
import { expect, test } from "vitest";
import { emptyLedger } from "../support/empty-ledger";
import { sumOfLbs } from "../support/payroll";

test("an awkward name, a number with leading zeros and a note with a line break come out whole", async () => {
  const { dairy, office, trip } = await emptyLedger();
  const name = `O'Brien & Müller, "Nord"`;
  const farm = await dairy.addFarm(name, { producerNo: "00417" });
  const ticket = await trip.pickUp(farm, 0, {
    reading: 41.53125,
    endReading: 10,
    tempC: 3.277777778,
    sampleBarcode: "00123",
    note: "Gate shut\nDog loose",
    pickedAt: "2025-07-01T10:04:05Z",
  });
  await trip.deliver(2000);
  await trip.deliver(1150, {
    plantId: (await dairy.addPlant("Alma Cheese")).id,
  });
  await office.approve(ticket);

  expect((await office.export("2025-07-01")).rows).toEqual([
    {
      batch: "1",
      kind: "ticket",
      ticket_id: ticket.id,
      producer_no: "00417",
      producer_name: name,
      tank: "Tank 1",
      pickup_date: "2025-07-01",
      pickup_time: "05:04:05",
      picked_at_utc: "2025-07-01T10:04:05Z",
      reading: "41.53125",
      end_reading: "10",
      lbs: "3153",
      temp_c: "3.28",
      sample: "00123",
      hauler: "Harper Hauler",
      hauler_licence: "WI-55501",
      truck: "T12",
      load_id: trip.load.id,
      plants: "Alma Cheese; Lakeside Plant",
      note: "Gate shut\nDog loose",
      edit_reason: "",
      earlier_batch: "",
    },
  ]);
});

test("users' text stays text in a spreadsheet, and negative pounds stay a number", async () => {
  const { dairy, office, trip, approved } = await emptyLedger();
  const tickets = [];
  for (const note of ["=1+1", "+1", "-1", "@SUM(A1)", "<b>hi</b>"])
    tickets.push(await approved(1000, { note }));
  await trip.deliver(5000, { plantId: (await dairy.addPlant("=Plant()")).id });
  const first = await office.export();
  expect(first.rows.map(({ note }) => note)).toEqual([
    "'=1+1",
    "'+1",
    "'-1",
    "'@SUM(A1)",
    "<b>hi</b>",
  ]);
  expect([first.rows[0].plants, first.deliveries[0].plant]).toEqual([
    "'=Plant()",
    "'=Plant()",
  ]);

  await office.edit(tickets[0], null, "=2+2");
  await office.approve(tickets[0]);
  const second = await office.export();
  expect(second.rows).toMatchObject([{ note: "'=1+1", edit_reason: "'=2+2" }]);
  expect(second.file.toString()).toContain(",-1000,");
});

test("on the nights that the clocks change, each ticket falls on its own local date", async () => {
  const { office, approved } = await emptyLedger();
  const moments = [
    "2025-03-09T05:59:59Z",
    "2025-03-09T08:00:00Z",
    "2025-03-10T05:00:00Z",
    "2025-11-02T04:59:59Z",
    "2025-11-02T06:30:00Z",
    "2025-11-02T07:30:00Z",
    "2025-11-03T05:59:59Z",
    "2025-11-03T06:00:00Z",
  ];
  for (const pickedAt of moments) await approved(1000, { pickedAt });
  const timesOn = async (day: string) =>
    (await office.export(day)).rows.map(
      (row) => `${row.pickup_date} ${row.pickup_time}`,
    );

  expect(await timesOn("2025-03-09")).toEqual(["2025-03-09 03:00:00"]);
  expect(await timesOn("2025-11-01")).toEqual(["2025-11-01 23:59:59"]);
  expect(await timesOn("2025-11-02")).toEqual([
    "2025-11-02 01:30:00",
    "2025-11-02 01:30:00",
    "2025-11-02 23:59:59",
  ]);
});

test("a batch downloads again byte for byte after renames, a new time zone and an edit", async () => {
  const { dairy, office, trip, approved } = await emptyLedger();
  const ticket = await approved(1000);
  await trip.deliver(990);
  const batch = await office.export();

  await office.ask("PATCH", `/producers/${ticket.producerId}`, {
    name: "Sold",
    producerNo: "9",
  });
  await office.ask("PATCH", `/plants/${dairy.plant.id}`, { name: "Merged" });
  await office.ask("PUT", "/dairy", {
    ...unsetDairy,
    timeZone: "Pacific/Auckland",
    temperatureUnit: "F",
  });
  await office.edit(ticket, { reading: 12 });
  expect(
    await office.download(await office.ask("GET", `/exports/${batch.id}`)),
  ).toEqual(batch);
});

test("a long file that was cut off can be fetched again, and no ticket is exported twice", async () => {
  const { server, dairy, office, approved } = await emptyLedger();
  await approved(10);
  await server.db.$client.query(`
    insert into tickets select copy.* from tickets t, generate_series(2, 4001) n,
      jsonb_populate_record(t, jsonb_build_object('id', gen_random_uuid(), 'sample_key', n)) copy`);
  const batch = await office.export();
  expect(new Set(batch.rows.map((row) => row.ticket_id)).size).toBe(4001);
  expect([batch.rows.length, sumOfLbs(batch.rows)]).toEqual([
    batch.rowCount,
    batch.totalLbs,
  ]);

  // More of them than the server has database connections.
  for (let tries = 0; tries < 12; tries++) {
    const response = await fetch(`${server.url}/exports/${batch.id}/file`, {
      headers: { authorization: `Bearer ${dairy.admin.accessToken}` },
    });
    await response.body.cancel();
  }
  expect((await office.download(batch)).file.equals(batch.file)).toBe(true);
  await expect(office.export()).rejects.toMatchObject({
    code: "nothing_to_export",
  });
});

import { plusDays } from "@milkshed/domain/time";
import fc from "fast-check";
import { expect, test } from "vitest";
import { emptyLedger } from "../support/empty-ledger";
import { sumOfLbs } from "../support/payroll";

const FARMS = 3;
const TICKETS = 3;
const DAYS = 3;

const index = (length: number) => fc.nat(length - 1);
const entry = fc.record({
  farm: index(FARMS),
  day: index(DAYS),
  lbs: fc.integer({ min: 1, max: 9000 }),
});
const step = fc.record({
  action: fc.constantFrom(
    "edit",
    "edit",
    "void",
    "reject",
    "approve",
    "approveAll",
    "approveAll",
    "export",
    "export",
    "export",
  ),
  ticket: index(TICKETS),
  entry,
  dates: fc.tuple(index(DAYS), index(DAYS)),
});

const mayBeRefusedAs =
  (...codes: string[]) =>
  (error) => {
    if (!codes.includes(error.code)) throw error;
  };

test("over any run of edits, voids, rejections, approvals and exports, each producer is paid their approved pounds", async () => {
  const { dairy, office } = await emptyLedger();
  const farms = await Promise.all(
    Array.from({ length: FARMS }, () => dairy.addFarm()),
  );
  const kindsSeen = new Set();
  let firstDay = "2020-01-01";

  const property = fc.asyncProperty(
    fc.array(entry, { minLength: TICKETS, maxLength: TICKETS }),
    fc.array(step, { minLength: 8, maxLength: 24, size: "max" }),
    async (firstEntries, steps) => {
      // Each run has dates of its own, which no batch has covered yet.
      firstDay = plusDays(firstDay, DAYS);
      const fieldsOf = ({ farm, day, lbs }) => ({
        producerId: farms[farm].id,
        tankId: farms[farm].tank.id,
        chartId: undefined,
        reading: lbs / 100,
        pickedAt: `${plusDays(firstDay, day)}T18:00:00Z`,
      });
      const trip = await dairy.startLoad();
      const tickets = [];
      for (const first of firstEntries)
        tickets.push(await trip.pickUp(farms[0], 0, fieldsOf(first)));

      const owed = [...firstEntries];
      const paid = [];
      const approve = (some) =>
        office.ask("POST", "/tickets/approve", {
          ids: some.map(({ id }) => id),
          evenIfRejected: true,
        });
      async function exportDays(days: number[]) {
        const dates = days.toSorted().map((day) => plusDays(firstDay, day));
        const { leftOut, ...promised } = await office.preview(...dates);
        const batch = await office
          .export(...dates)
          .catch(mayBeRefusedAs("nothing_to_export"));
        const rows = batch?.rows ?? [];
        expect([rows.length, sumOfLbs(rows)]).toEqual([
          promised.rowCount,
          promised.totalLbs,
        ]);
        if (batch) expect(batch).toMatchObject(promised);
        paid.push(...rows);
      }

      for (const { action, ticket: at, entry: edited, dates } of steps) {
        const ticket = tickets[at];
        if (action === "edit") await office.edit(ticket, fieldsOf(edited));
        if (action === "void")
          await office
            .edit(ticket, null)
            .catch(mayBeRefusedAs("already_voided"));
        if (action === "edit" || action === "void")
          owed[at] = action === "edit" ? edited : null;
        if (action === "reject")
          await office.reject(ticket).catch(mayBeRefusedAs("already_exported"));
        if (action === "approve") await approve([ticket]);
        if (action === "approveAll") await approve(tickets);
        if (action === "export") await exportDays(dates);
      }
      await approve(tickets);
      await exportDays([0, DAYS - 1]);

      paid.forEach(({ kind }) => kindsSeen.add(kind));
      expect(
        farms.map(({ producerNo }) =>
          sumOfLbs(paid.filter((row) => row.producer_no === producerNo)),
        ),
      ).toEqual(
        farms.map((_, farm) =>
          sumOfLbs(owed.filter((standing) => standing?.farm === farm)),
        ),
      );
    },
  );

  await fc.assert(property, { seed: 20270115, numRuns: 40 });
  expect(kindsSeen).toEqual(
    new Set(["ticket", "late", "reversal", "replacement"]),
  );
}, 180_000);

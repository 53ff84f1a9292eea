import type { World } from "./world";

/** Covers every pickup date, since the phones' clocks jump by up to 30 hours. */
export const ALL_DATES = { from: "2000-01-01", to: "2999-01-01" };

/** Approves and exports the remaining tickets, then yields each whose exported rows do not sum to its pounds. */
export async function* auditPayroll(world: World) {
  const { admin } = world.dairy;
  const unexported = await world.rows(
    "select id from tickets where review_state in ('new', 'rejected')",
  );
  for (const { id } of unexported)
    await admin.request("POST", "/tickets/approve", {
      ids: [id],
      evenIfRejected: true,
    });
  await admin.request("POST", "/exports", ALL_DATES);

  const mismatches = await world.rows(`
    select * from (
      select id, case when voided then 0 else lbs end as expected_lbs,
        (select coalesce(sum(lbs), 0) from export_rows where ticket_id = tickets.id) as exported_lbs
      from tickets
    ) totals where exported_lbs <> expected_lbs`);
  for (const { id, expected_lbs, exported_lbs } of mismatches)
    yield `Wrong: ticket ${id} has ${expected_lbs} lbs, and its exported rows sum to ${exported_lbs}`;
}

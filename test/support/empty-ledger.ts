import { onTestFinished } from "vitest";
import { setUpDairy } from "./dairy";
import { payrollDesk } from "./payroll";
import { startServer } from "./server";

/** A dairy with an empty ledger and one open load, for the length of a test. */
export async function emptyLedger() {
  const server = await startServer();
  onTestFinished(() => server.stop());
  const dairy = await setUpDairy(server);
  const office = payrollDesk(dairy.admin);
  const trip = await dairy.startLoad();

  /** An approved ticket from a new farm. */
  async function approved(lbs: number, more = {}) {
    const ticket = await trip.pickUp(await dairy.addFarm(), lbs, more);
    await office.approve(ticket);
    return ticket;
  }
  return { server, dairy, office, trip, approved };
}

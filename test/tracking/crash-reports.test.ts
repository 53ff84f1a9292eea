import { randomUUID } from "node:crypto";
import { inspect } from "node:util";
import { expect, test } from "vitest";
import { ServerError } from "@/services/server";
import { about, startSyncTests } from "../sync/harness";

const { farms, onShift } = await startSyncTests();

test("the crash report of a failed ticket sync contains none of the ticket's values", async () => {
  const { phone, work } = await onShift();
  const ticket = {
    id: randomUUID(),
    sampleBarcode: "S-778899",
    tempC: 3.125,
    note: "Gate code 4411\n    at the north door (barn.js:1:1)",
  };
  let sentBody;
  // The worst case: the error quotes the whole ticket, and the note looks like a stack frame.
  phone.link = async (call, send) => {
    if (!about(ticket.id)(call)) return send(call);
    sentBody = call.input.body;
    throw new ServerError(500, {
      code: "server_fault",
      message: `Cannot store ${JSON.stringify(sentBody)}: ${ticket.note}`,
    });
  };

  await work.pickUp(farms[0], 123.45, ticket);
  await phone.sync();

  expect(phone.crashes.map(({ message }) => message)).toEqual([
    "sync.ticket: server_fault",
  ]);
  const reportText = inspect(phone.crashes, { showHidden: true, depth: null });
  const ticketValues = [...Object.values(sentBody), "Gate code", "north door"];
  for (const value of ticketValues)
    expect(reportText).not.toContain(String(value));
});

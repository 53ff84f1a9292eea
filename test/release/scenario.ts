import { randomUUID } from "node:crypto";
import { sendMessage } from "@milkshed/domain/endpoints/messages";
import { now, setUpDairy, today } from "../support/dairy";
import { payrollDesk } from "../support/payroll";
import { deadLink, type Phone } from "../support/phone";
import { workOn } from "../support/phone-work";
import type { TestServer } from "../support/server";

export const DRAFT_KEY = "release-fixture";

/** Stores each kind of record on `server`, and leaves each kind of queued item on `phone`. */
export async function runScenario(server: TestServer, phone: Phone) {
  const dairy = await setUpDairy(server);
  const { admin, hauler, plant, truck } = dairy;
  const office = payrollDesk(admin);
  const alder = await dairy.addFarm(`O'Brien & Müller, "Nord"`);
  const birch = await dairy.addFarm("Birch Farm");
  const cedar = await dairy.addFarm("Cedar Farm");
  const route = await dairy.addRoute("North", [alder, birch, cedar]);
  const sendToHauler = (body: string) =>
    dairy.dispatcher.call(sendMessage, {
      body: {
        id: randomUUID(),
        conversationId: hauler.user.id,
        body,
        sentAt: now(),
      },
    });
  await phone.signIn(hauler.login);
  const work = workOn(phone);
  const { messenger, drafts } = phone.hauler;

  await work.startShift(truck);

  // A closed load with a corrected, a voided and a rejected ticket.
  const exportedId = await work.pickUp(alder, 15, {
    routeId: route.id,
    sampleBarcode: "00123",
    note: "Gate locked.\nUsed the side lane.",
  });
  await work.correct(exportedId, { reading: 15.5 });
  await work.voidTicket(await work.pickUp(birch, 99));
  const rejectedId = await work.pickUp(birch, 20, { routeId: route.id });
  await work.markStop(route, cedar, "skip");
  await work.seal("SEAL-1");
  await work.deliver(plant, 3540);
  await work.close();
  await messenger.send("Load delivered");
  const readMessage = await sendToHauler("Go to plant B");
  await phone.sync();
  await messenger.markRead([readMessage.id]);
  await office.reject({ id: rejectedId });

  // Two batches: the second reverses and replaces the ticket of the first.
  await office.approve({ id: exportedId });
  await office.export(route.date, today());
  await office.edit({ id: exportedId }, { reading: 16 });
  await office.approve({ id: exportedId });
  await office.export(route.date, today());

  // An open load with a stored ticket and a held one.
  const storedId = await work.pickUp(cedar, 30);
  await work.pickUp(birch, 40, { sampleBarcode: "00123" });
  await work.drive(3);
  await sendToHauler("Call when you can");
  await phone.sync();

  // The first offline ticket is also on the server, as if its reply was lost.
  phone.link = deadLink;
  const [unacknowledged] = await work.pickup(alder, 50);
  await phone.hauler.record([unacknowledged]);
  await hauler.sync(unacknowledged.kind, unacknowledged.body);
  await work.pickUp(birch, 60);
  await work.correct(storedId, { reading: 31 });
  await work.markStop(route, cedar, "unskip");
  await work.seal("SEAL-2");
  await work.drive(3);
  await work.deliver(plant, 14_000);
  const [delivery] = phone.haul().load.deliveries;
  await work.reviseDelivery(delivery, { scaleLbs: 14_080 });
  await work.close();
  await work.endShift();
  await work.startShift(truck);
  await work.pickUp(cedar, 70);
  await messenger.send("No signal here");
  await drafts.write(DRAFT_KEY, { reading: "12" });
  await phone.sync();
  return dairy;
}

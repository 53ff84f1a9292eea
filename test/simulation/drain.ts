import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { HOUR } from "@milkshed/domain/time";
import { saveMasters } from "@/storage/masters";
import { blocksSignOut } from "@/sync/unsynced";
import { sample, timed } from "../../dev/bench/harness";
import { setUpDairy } from "../support/dairy";
import { createPhone, deadLink, type Phone } from "../support/phone";
import { workOn } from "../support/phone-work";
import { startServer } from "../support/server";

/** Puts a large dairy's masters straight on the phone, as copies of one farm. */
async function crowd(phone: Phone, { tank, ...farm }) {
  const chart = Array.from({ length: 3000 }, (_, mark) => ({
    reading: mark,
    lbs: 10 * mark,
  }));
  const producers = Array.from({ length: 10_000 }, (_, index) => ({
    ...farm,
    id: randomUUID(),
    name: `Müller Family Farm ${index}`,
    producerNo: String(index).padStart(5, "0"),
  }));
  const tanks = producers.slice(0, 1000).map(({ id }) => ({
    ...tank,
    id,
    producerId: id,
    chartId: id,
    barcode: id,
    chart,
  }));
  await saveMasters(phone.database, {
    producers,
    tanks,
    plants: [],
    trucks: [],
    routes: [],
  } as never);
}

/** Works 12 hours with no signal (1,440 pings, 30 tickets, 3 loads), then reconnects over a slow link. */
export async function measureDrain(roundTripMs: number) {
  const server = await startServer();
  const phone = createPhone(server.url);
  try {
    const dairy = await setUpDairy(server);
    const farm = await dairy.addFarm();
    await phone.signIn(dairy.hauler.login);
    await crowd(phone, farm);
    const searchMs = await sample(50, (run) =>
      phone.hauler.masters.searchProducers(run % 2 ? "mul" : `farm ${run}`),
    );

    Object.assign(phone, { link: deadLink, clockOffset: -12 * HOUR });
    const work = workOn(phone);
    const saveMs: number[] = [];
    await work.startShift(dairy.truck);
    for (let load = 0; load < 3; load++) {
      for (let stop = 0; stop < 10; stop++) {
        await work.drive(48);
        const operations = await work.pickup(farm, 40);
        saveMs.push(await timed(() => phone.hauler.record(operations)));
      }
      await work.deliver(dairy.plant, 40_000);
      await work.close();
    }
    await work.endShift();
    await phone.sync();

    let requests = 0;
    phone.link = async (call, send) => {
      requests++;
      await delay(roundTripMs);
      return send(call);
    };
    // After 12 hours the access token has to be renewed too.
    phone.keychain.tokens.accessToken = "expired";
    const drainMs = await timed(async () => {
      await phone.restart();
      await new Promise<void>((drained) =>
        phone.hauler.queue.subscribe(
          (queue) => blocksSignOut(queue) || queue.syncing || drained(),
        ),
      );
    });

    const { rows } = await server.db.$client.query(
      "select (select count(*) from pings) = 1440 and (select count(*) from tickets) = 30 as whole",
    );
    if (!rows[0].whole) throw new Error("The backlog did not arrive whole.");
    return { requests, drainMs, saveMs, searchMs };
  } finally {
    await phone.dispose();
    await server.stop();
  }
}

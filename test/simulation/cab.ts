import { signOutUser } from "@milkshed/domain/endpoints/users";
import type { Operation } from "@milkshed/domain/operations";
import { HOUR } from "@milkshed/domain/time";
import { createPhone, type Link } from "../support/phone";
import { workOn } from "../support/phone-work";
import { chanceFrom } from "./chance";
import { roughNetwork } from "./network";
import type { World } from "./world";

// Written in the app's own transactions, so it lists exactly what was committed, whenever the app was killed.
const LOG_SAVES = `
  CREATE TABLE saved (id TEXT PRIMARY KEY, kind TEXT, body TEXT);
  CREATE TRIGGER log_saves AFTER INSERT ON outbox
  BEGIN INSERT OR IGNORE INTO saved VALUES (new.id, new.kind, new.body); END`;

/** A truck's phone, the two haulers who share it, and the accidents that befall it. */
export async function createCab(world: World, seed: string, tamper: Link) {
  const { server, dairy } = world;
  const chance = chanceFrom(seed);
  const network = roughNetwork(world, chanceFrom(`${seed} network`), tamper);
  const haulers = [
    await server.addUser("hauler"),
    await server.addUser("hauler"),
  ];
  for (const { user } of haulers)
    await dairy.addRoute(seed, world.farms, { haulerId: user.id });

  const phone = createPhone(server.url, { socket: true, fsync: false });
  await phone.signIn(haulers[0].login);
  await phone.database.exec(LOG_SAVES);
  phone.link = network.link;
  /** The ids for which a screen would have said "Saved". */
  const promised: string[] = [];

  /** Saves as a form does: if it is not told "Saved", it sends the same entries again. */
  async function record(operations: Operation[]) {
    const accident =
      chance.of(0.08) &&
      chance.pick(["apps killed during a save", "local writes failed"]);
    if (accident) {
      let statementsLeft = chance.between(1, 5);
      let restarting;
      phone.onStatement = () => {
        if (--statementsLeft !== 0) return;
        world.count(accident);
        if (accident === "local writes failed")
          throw new Error("disk I/O error");
        restarting = phone.restart();
      };
      await phone.hauler.record(operations).catch(() => undefined);
      statementsLeft = 0;
      await restarting;
    }
    await phone.hauler.record(operations);
    promised.push(...operations.map(({ body }) => body.id));
  }

  async function maybeMishap() {
    if (chance.of(network.signal ? 0.08 : 0.2)) {
      network.signal = !network.signal;
      phone.reportNetwork(network.signal);
      if (!network.signal) world.count("signal losses");
    }
    if (chance.of(0.04)) {
      phone.clockOffset = chance.between(-30, 30) * HOUR;
      world.count("clock jumps");
    }
    if (chance.of(0.04)) network.tokenExpired = true;
    if (chance.of(0.05)) {
      await phone.restart();
      world.count("app restarts");
    }
    if (chance.of(0.25)) await phone.sync();
  }

  /** The office ends the session, with whatever is unsent, and the other hauler takes the truck. */
  async function changeDriver() {
    world.count("changes of driver");
    for (const { id } of phone.haul().shifts) world.disturbed.add(id);
    await world.persist(() =>
      dairy.admin.call(signOutUser, { params: { id: haulers[0].user.id } }),
    );
    haulers.reverse();
    network.signal = true;
    while (phone.runtime.session.store.getState().user) await phone.sync();
    await world.persist(() => phone.signIn(haulers[0].login));
    while (!phone.haul().ready) await phone.sync();
  }

  return {
    chance,
    network,
    phone,
    promised,
    maybeMishap,
    changeDriver,
    work: workOn(phone, record),
  };
}

export type Cab = Awaited<ReturnType<typeof createCab>>;

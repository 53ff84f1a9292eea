import { listHeld } from "@milkshed/domain/endpoints/held";
import { getSnapshot } from "@milkshed/domain/endpoints/sync";
import { Refusal, type RefusalCode } from "@milkshed/domain/refusals";
import { afterAll, onTestFinished } from "vitest";
import { ServerError } from "@/services/server";
import { setUpDairy } from "../support/dairy";
import { type Call, createPhone, type Link, noSignal } from "../support/phone";
import { workOn } from "../support/phone-work";
import { startServer } from "../support/server";

export const about = (id: string) => (call: Call) => call.input.body?.id === id;
export const to = (path: string) => (call: Call) => call.endpoint.path === path;

/** A link on which the calls that match are refused before they reach the server. */
export function refusing(
  matches: (call: Call) => boolean,
  code: RefusalCode = "server_fault",
): Link {
  const refusal = new Refusal(code);
  return (call, send) =>
    matches(call)
      ? Promise.reject(new ServerError(refusal.status, refusal))
      : send(call);
}

/** A link on which the calls that match arrive, and their replies do not. */
export function losingReplies(matches: (call: Call) => boolean): Link {
  return (call, send) =>
    matches(call)
      ? send(call).finally(() => Promise.reject(noSignal()))
      : send(call);
}

/** One real server for a file of tests, each of which takes a hauler and a phone of its own. */
export async function startSyncTests() {
  const server = await startServer();
  afterAll(() => server.stop());
  const dairy = await setUpDairy(server);
  const farms = [];
  for (const name of ["Alder Farm", "Birch Farm", "Cedar Farm"])
    farms.push(await dairy.addFarm(name));

  function newPhone(options = {}, url = server.url) {
    const phone = createPhone(url, options);
    onTestFinished(phone.dispose);
    return phone;
  }

  /** A new hauler on shift, with everything synced. */
  async function onShift(options = {}) {
    const hauler = await server.addUser("hauler");
    const phone = newPhone(options);
    await phone.signIn(hauler.login);
    const work = workOn(phone);
    await work.startShift(dairy.truck);
    await phone.sync();
    return {
      hauler,
      phone,
      work,
      queued: () => phone.queue().items.map(({ kind }) => kind),
      onServer: () => hauler.call(getSnapshot, {}),
      held: async () =>
        (await dairy.dispatcher.call(listHeld, {})).items.filter(
          ({ authorId }) => authorId === hauler.user.id,
        ),
    };
  }

  async function countPings(shiftId: string) {
    const { rowCount } = await server.db.$client.query(
      "select from pings where shift_id = $1",
      [shiftId],
    );
    return rowCount;
  }

  return { server, dairy, farms, newPhone, onShift, countPings };
}

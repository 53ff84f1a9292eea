import { setTimeout as delay } from "node:timers/promises";
import { type Call, type Link, noSignal } from "../support/phone";
import type { Chance } from "./chance";
import type { World } from "./world";

const FAULT_RATE = 0.25;

/** One phone's link, which drops, doubles and delays for as long as it is rough. */
export function roughNetwork(world: World, chance: Chance, tamper: Link) {
  const stragglers = new Set<Promise<unknown>>();
  const pause = () => delay(chance.between(5, 150));
  const lost = () => Promise.reject(noSignal());

  /** Lets a request arrive whose answer nobody is waiting for. */
  function stray(request: Promise<unknown>) {
    const landing = request
      .catch(() => undefined)
      .finally(() => stragglers.delete(landing));
    stragglers.add(landing);
  }

  const faults: Record<
    string,
    (send: () => Promise<unknown>) => Promise<unknown>
  > = {
    "requests dropped": lost,
    "replies dropped": (send) => send().finally(lost),
    "replies delayed": (send) => send().finally(pause),
    "requests doubled"(send) {
      stray(chance.of(0.5) ? send() : pause().then(send));
      return send();
    },
    "requests arriving after the phone gave up"(send) {
      stray(pause().then(send));
      return lost();
    },
  };

  const link: Link = async (call, request) => {
    if (!network.signal) return lost();
    const token =
      network.tokenExpired && call.token ? world.aged(call.token) : call.token;
    const watched = (sent: Call) =>
      request(sent).catch((error) => {
        if (error.status === 500)
          world.problems.push(`${call.endpoint.path} answered 500`);
        throw error;
      });
    const send = () => tamper({ ...call, token }, watched);

    const fault =
      network.rough &&
      chance.of(FAULT_RATE) &&
      chance.pick(Object.keys(faults));
    if (fault) world.count(fault);
    const reply = await (fault ? faults[fault](send) : send());
    if (call.endpoint.path === "/auth/refresh") {
      network.tokenExpired = false;
      world.count("expired tokens refreshed");
    }
    return reply;
  };

  const network = {
    link,
    signal: true,
    rough: true,
    tokenExpired: false,
    quiet: () => Promise.all(stragglers),
  };
  return network;
}

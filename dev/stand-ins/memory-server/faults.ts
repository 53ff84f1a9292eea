import { setTimeout as delay } from "node:timers/promises";
import { Refusal } from "@milkshed/domain/refusals";
import type { FastifyInstance, FastifyReply } from "fastify";

const failures = {
  "a 500": (reply) =>
    reply.code(500).send(new Refusal("server_fault").toBody()),
  "a cut-off body": (reply) => reply.type("application/json").send('{"id":"'),
  "a hotspot's page": (reply) =>
    reply.type("text/html").send("<h1>Welcome to the guest network</h1>"),
  "a dropped connection": (reply) => reply.hijack().raw.destroy(),
  "no answer": (reply) => reply.hijack(),
} satisfies Record<string, (reply: FastifyReply) => unknown>;

export type Failure = keyof typeof failures;

/** Set these at any time. They apply to every request from then on. */
export interface Faults {
  failWith: Failure | null;
  delayMs: number;
}

export function injectFaults(app: FastifyInstance): Faults {
  const faults: Faults = { failWith: null, delayMs: 0 };
  app.addHook("preHandler", (_request, reply, carryOn) => {
    const { failWith, delayMs } = faults;
    void delay(delayMs).then(() => {
      if (failWith) failures[failWith](reply);
      else carryOn();
    });
  });
  return faults;
}

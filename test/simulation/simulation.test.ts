import { expect, test } from "vitest";
import type { Link } from "../support/phone";
import { simulate } from "./simulate";

const timeout = 240_000;

test(
  "through every kind of fault, each saved record is stored once or held, and the totals agree",
  { timeout },
  async () => {
    const { problems, tally } = await simulate({ shifts: 24, seed: "quick" });
    expect(problems).toEqual([]);
    expect(Object.keys(tally)).toEqual(
      expect.arrayContaining([
        "tickets saved",
        "pings saved",
        "requests dropped",
        "requests doubled",
        "replies dropped",
        "app restarts",
        "server restarts",
        "database disconnections",
        "expired tokens refreshed",
        "clock jumps",
        "changes of driver",
      ]),
    );
  },
);

test(
  "the audit reports a resent delivery as doubled when idempotency is broken",
  { timeout },
  async () => {
    const sendDeliveriesTwice: Link = async (call, send) => {
      if (call.endpoint.path === "/sync/deliveries") await send(call);
      return send(call);
    };
    const { problems } = await simulate({
      shifts: 3,
      phones: 1,
      seed: "broken",
      tamper: sendDeliveriesTwice,
      breakIdempotency: true,
    });
    expect(problems).toContainEqual(
      expect.stringMatching(/^Doubled: the server has an extra delivery/),
    );
  },
);

import { roomFor } from "@milkshed/domain/loads";
import type { Cab } from "./cab";
import type { World } from "./world";

/** No chart in the run gives more pounds to a mark than this. */
export const STEEPEST_CHART = 110;

/** A hauler who does only what the screens allow, going by what the phone shows at that moment. */
export function driverOf(
  world: World,
  { chance, phone, work, maybeMishap }: Cab,
  onStep: () => void,
) {
  const { dairy, farms } = world;
  const load = () => phone.haul().load;
  const standing = <Row extends { voided: boolean }>(rows: Row[] = []) =>
    rows.filter(({ voided }) => !voided);

  /** Often all that fits, so that a ticket counts on the room that a correction has just freed. */
  function readingToFit(ownLbs = 0) {
    const room = load() ? roomFor(load(), ownLbs) : dairy.truck.capacityLbs;
    return Math.min(chance.between(60, 220), Math.floor(room / STEEPEST_CHART));
  }

  async function pickUp(more = {}) {
    const reading = readingToFit();
    if (load()?.status !== "delivering" && reading > 0)
      await work.pickUp(chance.pick(farms), reading, more);
  }

  async function onTicket(change: (ticket) => Promise<unknown>) {
    const ticket = chance.pick(standing(load()?.tickets));
    if (ticket) await change(ticket);
  }

  /** A ticket cannot be corrected until the chart that it used is on the phone. */
  async function correct(id: string, changes: object) {
    const ticket = work.ticket(id);
    if (ticket && (await phone.hauler.masters.chart(ticket.chartId)))
      await work.correct(id, changes, ticket);
  }

  async function answerRefusals() {
    for (const { kind, body } of phone
      .queue()
      .items.filter(({ refused }) => refused)) {
      if (kind === "ticket" && chance.of(0.6))
        await correct(body.id, { sampleBarcode: `FIXED-${body.id}` });
      else await phone.hauler.handToDispatch(body.id);
    }
  }

  const errands = [
    () => work.drive(chance.between(1, 20)),
    () => phone.hauler.messenger.send("On my way"),
    () =>
      onTicket(({ id, lbs }) =>
        correct(id, { reading: Math.max(1, readingToFit(lbs)) }),
      ),
    () =>
      onTicket(async ({ id, sampleBarcode }) => {
        await work.voidTicket(id);
        if (sampleBarcode) await pickUp({ sampleBarcode });
      }),
    async () => {
      const [route] = phone.haul().routes;
      if (route)
        await work.markStop(
          route,
          chance.pick(farms),
          chance.pick(["add", "skip", "unskip"] as const),
        );
    },
    async () => load() && work.seal(`SEAL-${chance.between(1, 9999)}`),
    async () => {
      const [ticket] = phone.haul().returned;
      if (ticket)
        await correct(ticket.id, { note: "Checked against the farm's slip" });
    },
    answerRefusals,
  ];

  /** Other trucks draw from the same few vials. */
  function pickUpWithSharedVial() {
    world.disturbed.add(phone.haul().shift.id);
    return pickUp({ sampleBarcode: `SHARED-${chance.between(1, 2)}` });
  }

  const deliver = async () =>
    load() && work.deliver(dairy.plant, Math.max(1, load().totalLbs >> 1));

  async function reviseDelivery() {
    const delivery = chance.pick(standing(load()?.deliveries));
    if (delivery)
      await work.reviseDelivery(
        delivery,
        chance.of(0.5) ? null : { scaleLbs: delivery.scaleLbs + 20 },
      );
  }

  const finishLoad = async () =>
    load() && (load().status === "delivering" ? work.close() : work.cancel());

  function planLoad() {
    const steps: (() => Promise<unknown>)[] = [];
    for (let stops = chance.between(2, 4); stops > 0; stops--)
      steps.push(
        chance.of(0.05) ? pickUpWithSharedVial : pickUp,
        chance.pick(errands),
      );
    if (chance.of(0.9)) steps.push(deliver);
    if (chance.of(0.3)) steps.push(reviseDelivery, pickUp, deliver);
    return [...steps, finishLoad];
  }

  return async function workShift() {
    if (!phone.haul().shift) await work.startShift(dairy.truck);
    for (const step of [...planLoad(), ...(chance.of(0.4) ? planLoad() : [])]) {
      onStep();
      await maybeMishap();
      if (phone.haul().shift) await step();
    }
    while (load()) await finishLoad();
    if (phone.haul().shift) await work.endShift();
  };
}

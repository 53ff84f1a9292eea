import {
  previewUnflagged,
  getTicket,
  rejectTicket,
} from "@milkshed/domain/endpoints/review";
import { getRoute } from "@milkshed/domain/endpoints/routes";
import { afterAll, expect, test } from "vitest";
import { revisionOf, setUpDairy } from "../support/dairy";
import { startServer } from "../support/server";

const server = await startServer();
afterAll(() => server.stop());
const { hauler, dispatcher, addFarm, addRoute, startLoad } =
  await setUpDairy(server);

test("a resubmitted ticket is flagged, so bulk approval leaves it out", async () => {
  const trip = await startLoad();
  const ticket = await trip.pickUp(await addFarm(), 9600);
  await dispatcher.call(rejectTicket, {
    params: ticket,
    body: { reason: "The slip says 6,900" },
  });

  await hauler.sync("ticketRevision", revisionOf(ticket, { reading: 73 }));

  const { flags } = await dispatcher.call(getTicket, { params: ticket });
  expect(flags).toEqual(["resubmitted"]);
  const { count } = await dispatcher.call(previewUnflagged, { query: {} });
  expect(count).toBe(0);
});

test("a route marks the stop whose ticket is held", async () => {
  const farms = [await addFarm(), await addFarm()];
  const route = await addRoute("Valley", farms);
  const trip = await startLoad({ routeId: route.id });
  await expect(
    trip.pickUp(farms[0], 5000, { tempC: 12 }),
  ).rejects.toMatchObject({ held: true });

  const { progress } = await dispatcher.call(getRoute, { params: route });

  expect(progress.map((stop) => stop.hasHeldTicket)).toEqual([true, false]);
});

import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { Page } from "@playwright/test";
import { freePort, LOOPBACK } from "../../dev/ports";
import { farmSpot, now } from "../support/dairy";
import { pingFor } from "../support/pings";
import { expect, expectAccessible, test } from "./fixtures";
import { startShift } from "./hauler-steps";

const region = (page: Page, name: string) =>
  page.getByRole("region", { name, exact: true });
const markerOf = (page: Page, name: string) =>
  region(page, "Map").getByRole("img", { name });

test("driving 1 km moves the portal's marker, and revoking location shows there", async ({
  dairy,
  open,
}) => {
  const [office, phone] = await Promise.all([
    open(dairy.dispatcher),
    open(dairy.hauler),
  ]);
  await expect(office.getByText("Nobody is on shift")).toBeVisible();
  await expect(region(office, "Getting started")).toBeVisible();

  await phone.clock.install();
  await startShift(phone);
  await expect(phone.getByText("GPS on")).toBeVisible();
  const marker = markerOf(office, "Harper Hauler · Truck T12");
  await expect(marker).toHaveAccessibleName(/Empty/);
  const before = await marker.boundingBox();

  // From here only the socket can move the marker.
  await office.route("**/fleet", () => {});
  await phone.context().setGeolocation({
    latitude: farmSpot.lat - 0.009,
    longitude: farmSpot.lng,
  });
  await expect(async () => {
    await phone.clock.runFor(10_000);
    expect((await marker.boundingBox()).y).toBeGreaterThan(before.y + 3);
  }).toPass({ intervals: [250] });
  await office.unrouteAll({ behavior: "ignoreErrors" });

  await phone.context().clearPermissions();
  await phone.clock.runFor(10_000);
  await expect(marker).toHaveAccessibleName(/Location off/, {
    timeout: 20_000,
  });
});

test("the fleet list opens a hauler's card by keyboard, and names stay text", async ({
  server,
  dairy,
  open,
}) => {
  const name = "<b>Lee</b>";
  const by = await server.addUser("hauler", name);
  await dairy.addPlant("<b>Hilltop</b>", { lat: 44.8 });
  const farms = [
    await dairy.addFarm(),
    await dairy.addFarm("Next", { lat: 44.72 }),
  ];
  const route = await dairy.addRoute("North Ridge", farms, {
    haulerId: by.user.id,
  });
  const { shift, load, pickUp } = await dairy.startLoad({
    by,
    routeId: route.id,
  });
  await pickUp(farms[0], 29_725);
  await by.request("POST", "/sync/pings", [pingFor(shift.id, 22 * 60_000)]);

  const office = await open(dairy.dispatcher);
  const map = region(office, "Map");
  const row = region(office, "Haulers on shift").getByRole("button", { name });
  await expect(row).toContainText(/29,725 lbs · 2\d min agoNo signal/);
  await expect(map.getByText("Wood", { exact: true })).toBeVisible();
  await markerOf(office, name).hover();
  await expect(map.getByRole("tooltip")).toContainText(name);
  await expect(map.locator("b")).toHaveCount(0);

  await by.request("POST", "/sync/pings", [pingFor(shift.id)]);
  await expect(row).toContainText("Collecting");

  const card = region(office, `${name} · Truck T12`);
  await row.press("Enter");
  await expect(card).toBeFocused();
  await expect(card).toContainText(/Last ping \d+ s ago/);
  await expect(card).toContainText("1 ticket · North Ridge, stop 2 of 2");
  await expectAccessible(office);
  await office.keyboard.press("Escape");
  await expect(card).toBeHidden();
  await expect(row).toBeFocused();

  await markerOf(office, name).click();
  await card.getByRole("button", { name: "Open load" }).click();
  await expect(office).toHaveURL(new RegExp(`load=${load.id}`));
  await office.goBack();
  await card.getByRole("button", { name: "Message" }).click();
  await expect(office).toHaveURL(new RegExp(`hauler=${by.user.id}`));
});

test("a shift with no signal and no load is marked abandoned from its card", async ({
  dairy,
  open,
}) => {
  const shift = await dairy.hauler.sync("shift", {
    id: randomUUID(),
    truckId: dairy.truck.id,
    startOdo: 1000,
    startedAt: now(),
  });
  await dairy.hauler.request("POST", "/sync/pings", [
    pingFor(shift.id, 22 * 60_000),
  ]);
  const office = await open(dairy.dispatcher);

  await office.getByRole("button", { name: "No signal" }).click();
  await office.getByRole("button", { name: "Mark shift abandoned" }).click();
  await office.getByRole("button", { name: "Mark abandoned" }).click();

  await expect(office.getByText("Nobody is on shift")).toBeVisible();
});

const withTiles = test.extend({
  // eslint-disable-next-line no-empty-pattern
  tiles: async ({}, provide) => {
    const tiles = {
      port: await freePort(LOOPBACK, 0),
      working: true,
      referers: new Set(),
    };
    const tileServer = createServer((request, reply) => {
      tiles.referers.add(request.headers.referer);
      reply.writeHead(tiles.working ? 200 : 503, {
        "content-type": "image/svg+xml",
      });
      reply.end(
        tiles.working
          ? '<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256"/>'
          : "",
      );
    }).listen(tiles.port, LOOPBACK);
    await once(tileServer, "listening");
    await provide(tiles);
    tileServer.close().closeAllConnections();
  },
  serverOptions: ({ tiles }, provide) =>
    provide({
      mapTileUrl: `http://${LOOPBACK}:${tiles.port}/{z}/{x}/{y}`,
      mapAttribution: "© Test Maps",
    }),
});

withTiles(
  "the dairy's tiles are credited, and county outlines show when they fail",
  async ({ server, dairy, open, tiles }) => {
    const office = await open(dairy.dispatcher);
    const shownTiles = office.locator(".leaflet-tile-loaded");
    await expect(shownTiles.first()).toBeVisible();
    await expect(office.getByText("© Test Maps")).toBeVisible();
    expect([...tiles.referers]).toEqual([`${server.url}/`]);

    tiles.working = false;
    await office.reload();
    await expect(office.getByText("Portage", { exact: true })).toBeVisible();
    await expect(shownTiles).toHaveCount(0);
  },
);

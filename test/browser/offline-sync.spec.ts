import { listHeld } from "@milkshed/domain/endpoints/held";
import { getSnapshot } from "@milkshed/domain/endpoints/sync";
import type { Page } from "@playwright/test";
import { expect, expectAccessible, signInAs, test } from "./fixtures";
import {
  button,
  onScreen,
  openTab,
  pickUpNext,
  startShift,
  textbox,
  title,
} from "./hauler-steps";

const banner = (page: Page) => page.getByRole("button", { name: /not synced/ });

/** A hauler on shift on a route of two farms, with the app kept for use offline. */
async function onShift({ dairy, open }): Promise<Page> {
  await dairy.addRoute("North", [
    await dairy.addFarm("Alder Farm"),
    await dairy.addFarm("Birch Farm"),
  ]);
  const phone = await open(dairy.hauler);
  await startShift(phone);
  await expect(banner(phone)).toBeHidden();
  await expect
    .poll(() => phone.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe("activated");
  return phone;
}

test("a ticket saved offline is queued, outlives a cold start, and reaches the portal once", async ({
  dairy,
  open,
}) => {
  const first = await onShift({ dairy, open });
  const context = first.context();
  await context.setOffline(true);
  await pickUpNext(first, { reading: 15, sample: "S-1001" });
  await expect(banner(first)).toContainText("1 ticket not synced");
  await first.close();

  const phone = await context.newPage();
  await phone.goto("/");
  await expect(onScreen(phone)).toContainText("On shift");
  await expect(onScreen(phone)).toContainText("1,500");
  await banner(phone).click();
  await expect(title(phone, "Sync queue")).toBeVisible();
  await expect(onScreen(phone)).toContainText("1 ticket not synced");
  await expect(onScreen(phone)).toContainText(
    "Ticket · Alder Farm1,500 lbs · No connection",
  );
  await button(phone, "Retry now").click();
  await expect(phone.getByText("Still no connection")).toBeVisible();
  await expectAccessible(phone);
  expect((await dairy.hauler.call(getSnapshot, {})).tickets).toEqual([]);

  await context.setOffline(false);
  await expect(onScreen(phone)).toContainText("All synced");
  await button(phone, "Back").press("Enter");
  await expect(onScreen(phone)).toContainText("On shift");
  await expect(banner(phone)).toBeHidden();

  const portal = await open(dairy.dispatcher);
  await portal.goto("/office/tickets");
  await expect(portal.getByRole("row", { name: /Alder Farm/ })).toHaveCount(1);
});

test("a refused ticket can be fixed, or handed to dispatch", async ({
  server,
  dairy,
  open,
}) => {
  const phone = await onShift({ dairy, open });
  await phone.context().setOffline(true);
  const otherTruck = await dairy.startLoad({
    by: await server.addUser("hauler"),
  });
  for (const sample of ["S-1", "S-2"]) {
    await pickUpNext(phone, { reading: 15, sample });
    await otherTruck.pickUp(await dairy.addFarm(), 1000, {
      sampleBarcode: sample,
    });
  }
  await banner(phone).press("Enter");
  await phone.context().setOffline(false);

  const refused = (farm: string) =>
    phone.getByRole("group", { name: `Ticket · ${farm}` });
  await expect(refused("Birch Farm")).toContainText("Sample already used");
  await expect(
    phone.getByRole("alert").filter({ hasText: "2 tickets not synced" }),
  ).toBeVisible();
  await expectAccessible(phone);

  await refused("Alder Farm")
    .getByRole("button", { name: "Fix ticket" })
    .click();
  await textbox(phone, "Sample vial").fill("S-3");
  await button(phone, "Save ticket").click();
  await expect(title(phone, "Sync queue")).toBeVisible();
  await expect(refused("Alder Farm")).toBeHidden();

  await button(phone, "Hand to dispatch").click();
  await expect(onScreen(phone)).toContainText("All synced");
  await button(phone, "Back").press("Enter");
  await openTab(phone, "Load");
  await expect(onScreen(phone)).toContainText("3,000 lbs");

  expect((await dairy.hauler.call(getSnapshot, {})).tickets).toMatchObject([
    { sampleBarcode: "S-3", lbs: 1500 },
  ]);
  expect((await dairy.dispatcher.call(listHeld, {})).items).toMatchObject([
    { ticket: { sampleBarcode: "S-2" } },
  ]);
});

test("a second tab says that the app is open elsewhere, and takes over once the first is closed", async ({
  dairy,
  open,
}) => {
  const first = await onShift({ dairy, open });
  const second = await first.context().newPage();
  await second.goto("/");
  await expect(
    second.getByText("Milkshed is already open in another tab"),
  ).toBeVisible();

  await first.close();
  await button(second, "Try again").click();
  await expect(onScreen(second)).toContainText("On shift");
});

test("a stop that syncs before its farm opens once the farm arrives", async ({
  dairy,
  open,
}) => {
  await dairy.startLoad();
  const phone = await open(dairy.hauler);
  await expect(onScreen(phone)).toContainText("Ready for a pickup");
  await phone.context().route(/\/masters(\?|$)/, (route) => route.abort());
  await dairy.addRoute("North", [await dairy.addFarm("Alder Farm")]);

  await expect(onScreen(phone)).toContainText("Next: New farm");
  await button(phone, "Start pickup").click();
  await expect(onScreen(phone)).toContainText(
    "This farm isn’t on the phone yet",
  );

  await phone.context().unrouteAll();
  // Any change to the masters makes a connected phone pull them again.
  await dairy.addTruck();
  await expect(textbox(phone, "Stick reading")).toBeVisible();
  await expect(onScreen(phone)).toContainText("Alder Farm");
});

test("a new phone whose first pull fails says so, and can retry", async ({
  dairy,
  open,
}) => {
  const phone = await open(null);
  await phone.context().route("**/sync/snapshot", (route) => route.abort());
  await signInAs(phone, dairy.hauler.login);
  await expect(onScreen(phone)).toContainText("Waiting for the office");
  await expectAccessible(phone);

  await phone.context().unrouteAll();
  await button(phone, "Try again").click();
  await expect(button(phone, "Start shift")).toBeVisible();
});

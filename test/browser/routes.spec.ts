import { plusDays } from "@milkshed/domain/time";
import { today } from "../support/dairy";
import { expect, expectAccessible, test } from "./fixtures";

test("a dispatcher plans a repeating route, reorders it and moves a stop to another route", async ({
  dairy,
  open,
}) => {
  const aspen = await dairy.addFarm("Aspen Acres");
  await dairy.addFarm("Müller Dairy");
  await (await dairy.startLoad()).pickUp(aspen, 7200);
  await dairy.addRoute("South Loop", []);

  const page = await open(dairy.dispatcher);
  const button = (name: string) =>
    page.getByRole("button", { name, exact: true });
  await page.getByRole("link", { name: "Routes" }).click();
  await button("New route").click();

  const sheet = page.getByRole("dialog", { name: "New route" });
  await button("Save route").click();
  await expect(sheet.getByText("Add at least one stop")).toBeVisible();
  await sheet.getByLabel("Name").fill("East Ridge");
  await sheet.getByLabel("Hauler").selectOption({ label: "Harper Hauler" });
  await sheet
    .getByLabel("Usual plant")
    .selectOption({ label: "Lakeside Plant" });
  await sheet.getByLabel("Repeat").selectOption({ label: "Every other day" });
  await sheet.getByLabel("Until").fill(plusDays(today(), 4));
  for (const [typed, name] of [
    ["aspen", "Aspen Acres"],
    ["muller", "Müller Dairy"],
  ]) {
    await sheet.getByRole("searchbox", { name: "Add a stop" }).fill(typed);
    await sheet.getByRole("button", { name }).click();
  }
  await expect(sheet.getByText("2 stops · about 7,200 lbs")).toBeVisible();
  await button("Move Müller Dairy up").click();
  await expectAccessible(page);
  await button("Save route").click();

  const panel = page.getByRole("complementary", { name: "East Ridge" });
  await expect(panel).toContainText(/Müller Dairy.*Aspen Acres/);
  await expectAccessible(page);

  await button("Move Aspen Acres to another route").click();
  await page
    .getByLabel("To route")
    .selectOption({ label: "South Loop · Harper Hauler" });
  await button("Move stop").click();
  await expect(panel).not.toContainText("Aspen Acres");
  await expect(page.getByRole("row", { name: "South Loop" })).toContainText(
    "7,200",
  );

  await button("Next day").click();
  await expect(page.getByText("No routes on this day")).toBeVisible();
  await button("Next day").click();
  await page.reload();
  await expect(page.getByRole("row", { name: "East Ridge" })).toContainText(
    "0 of 2 stops",
  );
});

test("a route edit that is kept after a conflict leaves the colleague's other change intact", async ({
  dairy,
  open,
}) => {
  const aspen = await dairy.addFarm("Aspen Acres");
  const birch = await dairy.addFarm("Birch Hollow");
  const route = await dairy.addRoute("North", [aspen, birch]);
  const page = await open(dairy.dispatcher);
  await page.getByRole("link", { name: "Routes" }).click();
  await page.getByRole("row", { name: "North" }).click();
  await page.getByRole("button", { name: "Edit" }).click();
  const sheet = page.getByRole("dialog", { name: "Edit route" });
  await sheet.getByLabel("Name").fill("North Ridge");

  await dairy.admin.request("PATCH", `/routes/${route.id}`, {
    stops: [birch.id],
  });
  await expect(sheet).toContainText("It now has the stops Birch Hollow.");
  await sheet.getByRole("button", { name: "Keep mine" }).click();
  await sheet.getByRole("button", { name: "Save route" }).click();

  await expect(page.getByRole("row", { name: "North Ridge" })).toContainText(
    "0 of 1 stop",
  );
});

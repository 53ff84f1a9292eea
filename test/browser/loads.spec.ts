import { getLoad } from "@milkshed/domain/endpoints/loads";
import { expect, expectAccessible, test } from "./fixtures";

async function confirm(page, name: string) {
  const dialog = page.getByRole("dialog").last();
  await dialog.getByLabel("Reason").fill("The phone died");
  await dialog.getByRole("button", { name, exact: true }).click();
  await expect(dialog).toBeHidden();
}

async function keyInTicket(page, farm: string, reading: string) {
  await page.getByRole("button", { name: "Add ticket" }).click();
  await page.getByRole("searchbox", { name: "Find a producer" }).fill(farm);
  await page.getByRole("button", { name: farm }).click();
  await page.getByRole("textbox", { name: "Stick reading" }).fill(reading);
  await page.getByRole("textbox", { name: "Milk temperature" }).fill("3.2");
  await page
    .getByRole("textbox", { name: "Sample vial" })
    .fill(`PAPER-${reading}`);
  await page.getByLabel("Pickup time").fill("00:00");
  await confirm(page, "Save ticket");
}

test("when a phone dies the office finishes its load from paper, and later corrects the delivery", async ({
  dairy,
  open,
}) => {
  const trip = await dairy.startLoad();
  await dairy.addFarm("Paper Farm");
  const page = await open(dairy.dispatcher);
  await page.getByRole("link", { name: "Loads" }).click();
  const row = page.getByRole("row", { name: "Harper Hauler" });
  await row.click();
  await trip.pickUp(await dairy.addFarm("Phone Farm"), 30_000);
  await expect(row).toContainText("30,000");

  await page.getByRole("button", { name: "Mark shift abandoned" }).click();
  await page.getByRole("button", { name: "Mark abandoned" }).click();
  await expect(row).toContainText("Shift abandoned");
  await keyInTicket(page, "Paper Farm", "100");

  await page.getByRole("button", { name: "Add delivery" }).click();
  await page
    .getByRole("dialog")
    .getByLabel("Plant")
    .selectOption({ label: "Lakeside Plant" });
  await page.getByLabel("Scale weight").fill("38,000");
  await expectAccessible(page);
  await confirm(page, "Save delivery");
  await page.getByRole("button", { name: "Close load" }).click();
  await confirm(page, "Close load");
  await expect(row).toContainText(/40,000.*Closed.*Variance/);
  await expectAccessible(page);

  await page.getByRole("button", { name: "Lakeside Plant" }).click();
  await page.getByLabel("Scale weight").fill("39,880");
  await confirm(page, "Save delivery");
  await expect(row).not.toContainText("Variance");
  await expect(page.getByRole("list", { name: "History" })).toContainText(
    /Edited by Drew Dispatch.*38,000.*39,880/,
  );
  expect(
    await dairy.dispatcher.call(getLoad, { params: trip.load }),
  ).toMatchObject({
    scaleLbs: 39_880,
    tickets: [{ flags: [] }, { lbs: 10_000, flags: ["keyed"] }],
  });

  await page.getByRole("button", { name: "Cancelled" }).click();
  await expect(page.getByText("No load matches these filters")).toBeVisible();
});

test("a load that no phone ever sent is opened from paper", async ({
  dairy,
  open,
}) => {
  await dairy.addFarm("Paper Farm");
  const page = await open(dairy.dispatcher);
  await page.getByRole("link", { name: "Loads" }).click();
  await page.getByRole("button", { name: "Paper load" }).click();
  await page.getByLabel("Hauler").selectOption({ label: "Harper Hauler" });
  await page.getByLabel("Truck").selectOption({ label: "Truck T12" });
  await page.getByLabel("Start time").fill("00:00");
  await page.getByLabel("Starting odometer").fill("120,400");
  await page.getByRole("button", { name: "Open load" }).click();

  await keyInTicket(page, "Paper Farm", "64");
  await expect(page.getByRole("row", { name: "Harper Hauler" })).toContainText(
    "6,400",
  );
  expect(
    (await dairy.dispatcher.request("GET", "/fleet")).body.haulers,
  ).toEqual([]);
});

import { getLoad } from "@milkshed/domain/endpoints/loads";
import { expect, expectAccessible, test } from "./fixtures";

async function confirm(page, name: string) {
  const dialog = page.getByRole("dialog").last();
  await dialog.getByLabel("Reason").fill("The phone died");
  await dialog.getByRole("button", { name, exact: true }).click();
  await expect(dialog).toBeHidden();
}

async function submitPaperTicket(page, reading: string) {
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
  const phoneFarm = await dairy.addFarm("Phone Farm");
  const route = await dairy.addRoute("North", [
    phoneFarm,
    await dairy.addFarm("Paper Farm"),
  ]);
  const trip = await dairy.startLoad({ routeId: route.id });
  const page = await open(dairy.dispatcher);
  await page.getByRole("link", { name: "Loads" }).click();
  const row = page.getByRole("row", { name: "Harper Hauler" });
  await row.click();
  await trip.pickUp(phoneFarm, 30_000);
  await expect(row).toContainText("30,000");

  await page.getByRole("button", { name: "Mark shift abandoned" }).click();
  await page.getByRole("button", { name: "Mark abandoned" }).click();
  await expect(row).toContainText("Shift abandoned");
  await page
    .getByRole("button", { name: "Key in a ticket for Paper Farm" })
    .click();
  await submitPaperTicket(page, "100");

  await page.getByRole("button", { name: "Add delivery" }).click();
  await page.getByLabel("Scale weight").fill("38,000");
  await expect(page.getByRole("dialog")).toContainText("2,000 lbs under");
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
  // Tickets are ordered by pickup time, and the paper one's 00:00 is the day's earliest.
  expect(
    await dairy.dispatcher.call(getLoad, { params: trip.load }),
  ).toMatchObject({
    scaleLbs: 39_880,
    tickets: [
      { lbs: 10_000, flags: ["keyed"] },
      { lbs: 30_000, flags: [] },
    ],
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

  await page.getByRole("button", { name: "Add ticket" }).click();
  await page.getByRole("searchbox", { name: "Find a producer" }).fill("Paper");
  await page.getByRole("button", { name: "Paper Farm" }).click();
  await submitPaperTicket(page, "64");
  await expect(page.getByRole("row", { name: "Harper Hauler" })).toContainText(
    "6,400",
  );
  expect(
    (await dairy.dispatcher.request("GET", "/fleet")).body.haulers,
  ).toEqual([]);
});

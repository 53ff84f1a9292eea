import type { Page } from "@playwright/test";
import { payrollDesk } from "../support/payroll";
import { expect, expectAccessible, test } from "./fixtures";

const button = (scope, name: string) =>
  scope.getByRole("button", { name, exact: true });
const panel = (page: Page, name: string) =>
  page.getByRole("complementary", { name });

async function openTickets(page: Page) {
  await page.getByRole("link", { name: /^Tickets/ }).click();
  return page;
}

async function giveReason(page: Page, reason: string, confirm: string) {
  const dialog = page.getByRole("dialog");
  await dialog.getByRole("textbox", { name: "Reason" }).fill(reason);
  await button(dialog, confirm).click();
}

test("a dispatcher reviews by keyboard, flagged first, and follows a sample to its load", async ({
  dairy,
  open,
}) => {
  const office = payrollDesk(dairy.admin);
  const trip = await dairy.startLoad();
  const tickets = [];
  for (const name of ["Ash Farm", "Beech Farm", "Cedar Farm", "Dogwood Farm"])
    tickets.push(await trip.pickUp(await dairy.addFarm(name), 4000));
  const warm = await trip.pickUp(await dairy.addFarm("Warm Farm"), 5000, {
    tempC: 8.2,
    note: "Chiller was off",
    sampleBarcode: "LAB-42",
    lat: 44.6716,
  });

  const page = await openTickets(await open(dairy.dispatcher));
  await expect(page.getByText("5 to review · 1 flagged")).toBeVisible();
  const grid = page.getByRole("grid", { name: "Tickets" });
  await grid.press("Enter");
  await expect(panel(page, "Warm Farm")).toContainText(
    "8.2 °C is above the 7.0 °C limit",
  );
  await expect(panel(page, "Warm Farm")).toContainText("0.8 mi from farm");
  await expectAccessible(page);

  await page.keyboard.press("a");
  await expect(panel(page, "Ash Farm")).toBeVisible();
  await page.keyboard.press("r");
  await expect(page.getByRole("textbox", { name: "Reason" })).toBeFocused();
  await page.keyboard.type("Read the stick again");
  await button(page, "Reject ticket").press("Enter");
  await expect(panel(page, "Beech Farm")).toBeVisible();
  await expect(grid).toBeFocused();
  await page.keyboard.press("ArrowDown");
  await expect(panel(page, "Cedar Farm")).toBeVisible();
  await page.keyboard.press("Space");
  await page.keyboard.press("Escape");
  await button(page, "Approve 1 selected").press("Enter");
  await button(page, "Approve 2 unflagged").press("Enter");
  await expect(page.getByRole("dialog")).toContainText("8,000 lbs");
  await button(page, "Approve 2 tickets").press("Enter");
  await expect(page.getByText("Nothing to review")).toBeVisible();
  expect(await Promise.all([...tickets, warm].map(office.read))).toMatchObject([
    { reviewState: "rejected", rejectReason: "Read the stick again" },
    ...Array(4).fill({ reviewState: "approved" }),
  ]);

  await page.getByRole("searchbox").fill("lab-42");
  await page.getByRole("row", { name: /Warm Farm/ }).click();
  const load = page.getByRole("group", { name: "On this load" });
  for (const { sampleBarcode } of tickets)
    await expect(load).toContainText(sampleBarcode);
  await expect(page.getByRole("list", { name: "History" })).toContainText(
    "Approved by Drew Dispatch",
  );
  await button(load, "Open the load").click();
  await expect(page).toHaveURL(new RegExp(`load=${trip.load.id}`));
});

test("two editors get a clear conflict, and a ticket that changes while open cannot be approved unseen", async ({
  dairy,
  open,
}) => {
  const colleague = payrollDesk(dairy.admin);
  const ticket = await (
    await dairy.startLoad()
  ).pickUp(await dairy.addFarm("Ash Farm"), 4000);
  const page = await openTickets(await open(dairy.dispatcher));
  await page.getByRole("row", { name: /Ash Farm/ }).click();
  const ash = panel(page, "Ash Farm");

  await button(ash, "Edit").click();
  const editor = page.getByRole("dialog", { name: "Edit ticket" });
  await editor.getByRole("textbox", { name: "Stick reading" }).fill("41");
  await editor
    .getByRole("textbox", { name: "Reason" })
    .fill("From the receipt");
  await colleague.edit(ticket, { reading: 42 }, "The farmer rang");
  await expect(editor).toContainText(/changed/);
  await expect(editor).toContainText("4,200");
  await expect(
    editor.getByRole("textbox", { name: "Stick reading" }),
  ).toHaveValue("41");
  await button(editor, "Cancel").click();
  await button(page, "Discard").click();

  await expect(ash).toContainText("This ticket just changed");
  await expect(button(ash, "Approve")).toBeHidden();
  await page.keyboard.press("a");
  await expect(ash.getByRole("list", { name: "History" })).toContainText(
    /Edited by Avery Admin.*Pounds 4,000 → 4,200.*The farmer rang/,
  );
  await button(ash, "Got it").click();
  expect(await colleague.read(ticket)).toMatchObject({
    reviewState: "new",
    lbs: 4200,
  });

  await button(ash, "Void").click();
  await giveReason(page, "Entered twice", "Void ticket");
  await button(ash, "Approve void").click();
  await expect(page.getByText("Nothing to review")).toBeVisible();
  expect(await colleague.read(ticket)).toMatchObject({
    reviewState: "approved",
    voided: true,
  });
});

test("an editor who keeps their version after a conflict saves it over the other change", async ({
  dairy,
  open,
}) => {
  const colleague = payrollDesk(dairy.admin);
  const trip = await dairy.startLoad();
  const ticket = await trip.pickUp(await dairy.addFarm("Ash Farm"), 4000);
  const page = await openTickets(await open(dairy.dispatcher));
  await page.getByRole("row", { name: /Ash Farm/ }).click();
  await button(page, "Edit").click();
  await page.getByRole("textbox", { name: "Stick reading" }).fill("41");

  await colleague.edit(ticket, { reading: 42 });
  await button(page, "Keep mine").click();
  await giveReason(page, "From the receipt", "Save ticket");

  await expect(page.getByRole("list", { name: "History" })).toContainText(
    /Edited by Drew Dispatch.*Pounds 4,200 → 4,100/,
  );
});

test("held tickets are fixed, released without a sample, or dismissed", async ({
  dairy,
  open,
}) => {
  const office = payrollDesk(dairy.admin);
  const trip = await dairy.startLoad();
  await trip.pickUp(await dairy.addFarm("First Farm"), 4000, {
    sampleBarcode: "LAB-1",
  });
  const [typo, twice, tooMuch] = [
    trip.ticketFor(await dairy.addFarm("Typo Farm"), 3000, { tempC: 35 }),
    trip.ticketFor(await dairy.addFarm("Twice Farm"), 2000, {
      sampleBarcode: "LAB-1",
    }),
    trip.ticketFor(await dairy.addFarm("Huge Farm"), 59_000),
  ];
  for (const body of [typo, twice, tooMuch])
    await expect(dairy.hauler.sync("ticket", body)).rejects.toMatchObject({
      held: true,
    });

  const page = await openTickets(await open(dairy.dispatcher));
  await button(page, "Held 3").click();
  await page.getByRole("row", { name: /Typo Farm/ }).click();
  await expectAccessible(page);
  await button(panel(page, "Typo Farm"), "Fix").click();
  await page.getByRole("textbox", { name: "Milk temperature" }).fill("3.5");
  await giveReason(page, "Missed the point", "Save ticket");

  await expect(panel(page, "Twice Farm")).toContainText("Sample already used");
  await button(panel(page, "Twice Farm"), "Release").click();
  await expect(
    page.getByRole("dialog", { name: "Release without a sample?" }),
  ).toBeVisible();
  await giveReason(page, "One vial for two farms", "Release");

  await button(panel(page, "Huge Farm"), "Dismiss").click();
  await giveReason(page, "A practice entry", "Dismiss");
  await expect(page.getByText("Nothing is held")).toBeVisible();

  expect(await office.read(typo)).toMatchObject({
    tempC: 3.5,
    load: { totalLbs: 9000 },
  });
  expect(await office.read(twice)).toMatchObject({ sampleBarcode: null });
  await expect(office.read(tooMuch)).rejects.toMatchObject({ status: 404 });
});

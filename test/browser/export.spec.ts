import type { Page } from "@playwright/test";
import { payrollDesk, readCsv } from "../support/payroll";
import { expect, expectAccessible, test } from "./fixtures";
import { downloadFile } from "./masters-steps";

const click = (page: Page, name: string) =>
  page.getByRole("button", { name, exact: true }).click();

test("three tickets that a dispatcher approved are exported as three rows, and become exported", async ({
  dairy,
  open,
}) => {
  const trip = await dairy.startLoad();
  for (const lbs of [1000, 2000, 3000])
    await trip.pickUp(await dairy.addFarm(), lbs);
  await trip.pickUp(await dairy.addFarm(), 4000, { lat: null, lng: null });
  await trip.deliver(9980);

  const desk = await open(dairy.dispatcher);
  await desk.getByRole("link", { name: /^Tickets/ }).click();
  await click(desk, "Approve 3 unflagged");
  await click(desk, "Approve 3 tickets");
  await click(desk, "Exported");

  const page = await open(dairy.admin);
  await page.getByRole("link", { name: "Export" }).click();
  await expect(page.getByRole("region", { name: "Next batch" })).toContainText(
    /3 tickets ready.*6,000.*1 ticket still to review/,
  );
  await click(page, "Run export");
  const file = await downloadFile(page, "Export and download");
  expect(readCsv(file).map(({ lbs }) => lbs)).toEqual(["1000", "2000", "3000"]);
  await expect(
    page.getByRole("complementary", { name: "Batch 1" }),
  ).toContainText("6,000 lbs");
  expect(
    readCsv(await downloadFile(page, "Download deliveries")),
  ).toMatchObject([{ lbs: "9980" }]);
  await expectAccessible(page);

  await expect(desk.getByRole("row", { name: /Farm/ })).toHaveCount(3);
  await desk.getByRole("link", { name: "Export" }).click();
  await expect(
    desk.getByText("An administrator runs the export"),
  ).toBeVisible();
  await desk.getByRole("row", { name: /Batch 1/ }).click();
  expect(await downloadFile(desk, "Download tickets")).toEqual(file);
});

test("a lost reply and a cut-off download lose nothing", async ({
  dairy,
  open,
}) => {
  const office = payrollDesk(dairy.admin);
  await office.approve(
    await (await dairy.startLoad()).pickUp(await dairy.addFarm(), 1000),
  );
  const page = await open(dairy.admin);
  await page.getByRole("link", { name: "Export" }).click();
  await expect(page.getByText("No batches yet")).toBeVisible();

  let lost = false;
  await page.route("**/exports", async (route) => {
    if (lost || route.request().method() !== "POST") return route.continue();
    lost = true;
    await route.fetch();
    await route.abort();
  });
  await page.route("**/exports/*/file", (route) => route.abort(), { times: 1 });
  await click(page, "Run export");
  await click(page, "Export and download");

  await expect(page.getByText("The download did not finish")).toBeVisible();
  expect(readCsv(await downloadFile(page, "Try again"))).toMatchObject([
    { lbs: "1000" },
  ]);
  expect(lost).toBe(true);
  expect((await office.ask("GET", "/exports")).batches).toHaveLength(1);
});

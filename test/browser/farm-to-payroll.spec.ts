import { readFile } from "node:fs/promises";
import { readCsv } from "../support/payroll";
import { expect, test } from "./fixtures";
import {
  button,
  deliver,
  endShift,
  enterTicket,
  onScreen,
  openTab,
  startShift,
  textbox,
} from "./hauler-steps";
import { expectStored, smallChart } from "./pickup-steps";

test("the pounds read at two farms reach the payroll file once", async ({
  dairy,
  open,
}) => {
  await dairy.addRoute("North Ridge", [
    await dairy.addFarm("Alder Creek", {
      producerNo: "00417",
      tank: { chart: smallChart },
    }),
    await dairy.addFarm("Birch Hollow", {
      producerNo: "00508",
      tank: { stickUnit: "inches32" },
    }),
  ]);
  const phone = await open(dairy.hauler);
  const screen = onScreen(phone);
  const unsyncedBanner = phone.getByRole("button", { name: /not synced/ });
  await startShift(phone);
  await expect(unsyncedBanner).toBeHidden();

  await test.step("the first ticket is saved offline and queued", async () => {
    await phone.context().setOffline(true);
    await button(phone, "Start pickup").click();
    await textbox(phone, "Stick reading").fill("15");
    await expect(screen.getByText("1,500 lbs", { exact: true })).toBeVisible();
    await enterTicket(phone, { reading: 15, sample: "S-1001" });
    await expect(unsyncedBanner).toContainText("1 ticket not synced");
    await unsyncedBanner.click();
    await expect(screen).toContainText("Ticket · Alder Creek");
    await button(phone, "Back").click();
  });

  await test.step("the banner clears on reconnect", async () => {
    await expect(unsyncedBanner).toBeVisible();
    await phone.context().setOffline(false);
    await expect(unsyncedBanner).toBeHidden();
  });

  await test.step("the load totals both farms' tickets", async () => {
    await button(phone, "Start pickup").click();
    await textbox(phone, "32nds").fill("17");
    await enterTicket(phone, { reading: 41, sample: "S-1002" });
    await openTab(phone, "Load");
    await expect(screen).toContainText(
      /5,653 lbsfrom 2 producers.*Alder Creek.*1,500 lbs.*Birch Hollow.*4,153 lbs/,
    );
  });

  await deliver(phone, { lbs: 5640 });
  await endShift(phone);

  const portal = await open(dairy.admin);
  await test.step("the office sees the load and approves its tickets", async () => {
    await portal.getByRole("link", { name: "Loads" }).click();
    await expect(
      portal.getByRole("row", { name: "Harper Hauler" }),
    ).toContainText(/2 tickets.*5,653.*Lakeside Plant.*Closed/);
    await portal.getByRole("link", { name: /^Tickets/ }).click();
    await button(portal, "Approve 2 unflagged").click();
    await button(portal, "Approve 2 tickets").click();
    await expect(portal.getByRole("dialog")).toBeHidden();
  });

  await test.step("the export holds one row for each ticket", async () => {
    await portal.getByRole("link", { name: "Export" }).click();
    await button(portal, "Run export").click();
    const downloadEvent = portal.waitForEvent("download");
    await button(portal, "Export and download").click();
    const csvPath = await (await downloadEvent).path();
    expect(readCsv(await readFile(csvPath))).toMatchObject([
      { producer_no: "00417", lbs: "1500" },
      { producer_no: "00508", lbs: "4153" },
    ]);
    await expectStored(dairy).toMatchObject([
      { reviewState: "exported" },
      { reviewState: "exported" },
    ]);
  });
});

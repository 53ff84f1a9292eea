import { randomUUID } from "node:crypto";
import { readCsv } from "../support/payroll";
import { expect, expectAccessible, signInAs, test } from "./fixtures";
import { button, deliver, pickUpNext, startShift } from "./hauler-steps";
import {
  addMaster,
  chooseFile,
  downloadFile,
  fillSheet,
  getRow,
  importFarms,
  nameDairy,
  openMasters,
  openPortalPage,
  submitSheet,
  uploadChart,
} from "./masters-steps";

const producersCsv = [
  "Producer number,Name,Latitude,Longitude,Tank barcode",
  `00417,"O'Brien & Müller, ""Nord""",44.66,-90.17,T-417`,
].join("\r\n");

test("a dairy set up from an empty database through the portal can haul and export a load", async ({
  server,
  open,
}) => {
  const portal = await open(await server.addUser("admin"));
  const guide = portal.getByRole("region", { name: "Getting started" });
  const haulerLogin = { email: "harper@example.com", password: randomUUID() };
  await expect(guide).toContainText("0 of 7 steps done");

  await test.step("enter the masters", async () => {
    await nameDairy(portal, { Name: "Nord Creamery" });
    await importFarms(portal, producersCsv);
    await uploadChart(portal, "T-417", "reading,pounds\n10,1000\n20,2000");
    await addMaster(portal, "Plants", {
      Name: "Lakeside Plant",
      Barcode: "P-1",
      Latitude: "44.4",
      Longitude: "-89.8",
    });
    await addMaster(portal, "Trucks", {
      Code: "12",
      Capacity: "50,000",
      Barcode: "TR-12",
    });
    await addMaster(portal, "Users", {
      Name: "Harper Hauler",
      Email: haulerLogin.email,
      Password: haulerLogin.password,
    });
    await expectAccessible(portal);
  });

  await test.step("plan the first route", async () => {
    await button(portal, "Close panel").click();
    await expect(guide).toContainText("6 of 7 steps done");
    await guide.getByRole("button", { name: "Plan the first route" }).click();
    await button(portal, "Plan a route").click();
    await fillSheet(portal, {
      Name: "North",
      Hauler: "Harper Hauler",
      "Usual plant": "Lakeside Plant",
      "Add a stop": "00417",
    });
    await portal.getByRole("button", { name: "O'Brien" }).click();
    await submitSheet(portal);
  });

  await test.step("haul a load", async () => {
    const phone = await open(null);
    await signInAs(phone, haulerLogin);
    await startShift(phone, { truck: "Truck 12" });
    await pickUpNext(phone, { reading: 15, sample: "S-1001" });
    await deliver(phone, { lbs: 1495 });
  });

  await test.step("approve and export its ticket", async () => {
    await openPortalPage(portal, "Tickets");
    await getRow(portal, "00417").click();
    await button(portal, "Approve").click();
    await expect(portal.getByText("Nothing to review")).toBeVisible();
    await openPortalPage(portal, "Export");
    await button(portal, "Run export").click();
    const file = await downloadFile(portal, "Export and download");
    expect(readCsv(file)).toMatchObject([
      {
        producer_no: "00417",
        producer_name: `O'Brien & Müller, "Nord"`,
        lbs: "1500",
        hauler: "Harper Hauler",
        truck: "12",
      },
    ]);
  });
});

test("a refused chart names its line, and the corrected file becomes the next version", async ({
  dairy,
  open,
}) => {
  await dairy.addFarm("Ash Farm");
  const page = await open(dairy.dispatcher);
  await openMasters(page, "Tanks");
  await getRow(page, "Ash Farm").click();
  await button(page, "Upload chart").click();
  const sheet = page.getByRole("dialog");

  await chooseFile(page, "reading,pounds\n10,1000\n20,900");
  await expect(sheet).toContainText("The pounds fall on line 3");
  await expect(button(page, "Save as version 2")).toBeDisabled();

  await chooseFile(page, "reading,pounds\n10,1000\n20,1900");
  await expect(sheet).toContainText("Up to 100 lbs less than now");
  await expectAccessible(page);
  await submitSheet(page, "Save as version 2");
  await expect(page.getByRole("complementary")).toContainText(
    /1,900 lbs.*Version 2In use/,
  );
});

test("jumping to the end of a long table loads its next page", async ({
  dairy,
  open,
}) => {
  const lines = Array.from(
    { length: 110 },
    (_line, index) => `${1001 + index},Farm ${index + 1},44.6,-90.1`,
  );
  const csv = ["Producer number,Name,Latitude,Longitude", ...lines].join("\n");
  await dairy.admin.request("POST", "/producers/import", Buffer.from(csv));
  const page = await open(dairy.dispatcher);
  await openPortalPage(page, "Masters");
  const grid = page.getByRole("grid", { name: "Producers" });
  await expect(grid).toHaveAttribute("aria-rowcount", "-1");

  await grid.press("End");

  await expect(grid).toHaveAttribute("aria-rowcount", `${lines.length + 1}`);
});

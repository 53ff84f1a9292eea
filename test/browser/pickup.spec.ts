import { DAY, HOUR } from "@milkshed/domain/time";
import { farmSpot } from "../support/dairy";
import { expect, expectAccessible, test } from "./fixtures";
import {
  button,
  enterTicket,
  onScreen,
  openTab,
  startShift,
  textbox,
} from "./hauler-steps";
import { expectStored, fillTicket, smallChart, typeScan } from "./pickup-steps";

const rest = { "Milk temperature": "3.5", "Sample vial": "S-2002" };

test("a ticket is checked as it is typed, and a double tap on Save stores it once", async ({
  dairy,
  open,
}) => {
  const farm = await dairy.addFarm("Alder Creek", {
    tank: { chart: smallChart },
  });
  const route = await dairy.addRoute("North", [farm]);
  const page = await open(dairy.hauler);
  const screen = onScreen(page);
  const save = button(page, "Save ticket");
  await startShift(page);
  await button(page, "Start pickup").click();

  await test.step("the reading", async () => {
    await expect(textbox(page, "Stick reading")).toBeFocused();
    await page.keyboard.type("2");
    await expect(screen.getByRole("alert")).toHaveCount(0);
    await page.keyboard.type("5");
    await expect(screen.getByRole("alert")).toContainText(
      "This chart runs from 10 to 20",
    );
    await expect(save).toBeDisabled();
    await fillTicket(page, { "Stick reading": "15" });
    await expect(screen.getByText("1,500 lbs", { exact: true })).toBeVisible();
  });

  await test.step("the temperature", async () => {
    await save.click();
    await expect(screen).toContainText("Required");
    await expect(textbox(page, "Milk temperature")).toBeFocused();
    await page.keyboard.type("45");
    await expect(screen).toContainText(
      "Temperature must be between 0 and 10 °C",
    );
    await button(page, "Use °F").click();
    await expect(screen).toContainText("Above 7 °C: add a note to save");
    await expect(save).toBeDisabled();
    await button(page, "Switch to °C").click();
    await expect(textbox(page, "Milk temperature")).toHaveValue("7.2");
    await fillTicket(page, { Note: "Just milked" });
  });

  await typeScan(page, "Scan sample vial", farm.tank.barcode);
  await expect(screen).toContainText(
    "That is a tank's label, not a sample vial",
  );
  await expect(screen.getByText("Check the sample vial")).toBeInViewport();
  await expectAccessible(page);
  await typeScan(page, "Scan sample vial", "00123");
  await expect(save).toBeEnabled();
  await save.evaluate((element: HTMLElement) => [
    element.click(),
    element.click(),
  ]);

  await expect(page.getByText("Saved on this phone")).toBeVisible();
  await expectStored(dairy).toMatchObject([
    {
      lbs: 1500,
      tempC: 7.222222222,
      sampleBarcode: "00123",
      routeId: route.id,
      chartId: farm.tank.chartId,
      ...farmSpot,
      flags: ["warm_milk"],
    },
  ]);
});

test("a vial that another hauler used is caught before Save", async ({
  dairy,
  server,
  open,
}) => {
  const by = await server.addUser("hauler", "Other Hauler");
  const other = await dairy.startLoad({
    by,
    truckId: (await dairy.addTruck()).id,
  });
  await other.pickUp(await dairy.addFarm(), 1000, { sampleBarcode: "S-1001" });
  await dairy.addRoute("North", [await dairy.addFarm()]);
  await dairy.startLoad();
  const page = await open(dairy.hauler);

  await button(page, "Start pickup").click();
  await typeScan(page, "Scan sample vial", "s-1001");
  await expect(onScreen(page)).toContainText("Sample already used");
  await expect(button(page, "Save ticket")).toBeDisabled();
});

test("a ticket over the truck's capacity is blocked, and part of the tank can be taken", async ({
  dairy,
  open,
}) => {
  await dairy.addRoute("North", [await dairy.addFarm()]);
  const haul = await dairy.startLoad();
  await haul.pickUp(await dairy.addFarm(), 49_000);
  const page = await open(dairy.hauler);
  const save = button(page, "Save ticket");

  await button(page, "Start pickup").click();
  await fillTicket(page, { "Stick reading": "20", ...rest });
  await expect(onScreen(page)).toContainText(
    "Over the truck's capacity: only 1,000 lbs will fit",
  );
  await expect(save).toBeDisabled();

  await button(page, "Take part of the tank").click();
  await expect(onScreen(page)).toContainText("Stop pumping at 10");
  await fillTicket(page, { "Second reading": "9.99" });
  await expect(save).toBeDisabled();
  await fillTicket(page, { "Second reading": "10" });
  await save.click();
  await expectStored(dairy).toMatchObject([
    { lbs: 49_000 },
    { reading: 20, endReading: 10, lbs: 1000 },
  ]);
});

test("a half-typed ticket outlives the app, but one from an earlier visit is only offered", async ({
  dairy,
  open,
}) => {
  await dairy.addRoute("North", [await dairy.addFarm()]);
  await dairy.startLoad();
  const page = await open(dairy.hauler, { geolocation: undefined });
  const reading = textbox(page, "Stick reading");

  await button(page, "Start pickup").click();
  await fillTicket(page, { "Stick reading": "15", "Milk temperature": "3,5" });
  // The draft is read behind its writes, so seeing it again shows that they are done.
  await button(page, "Back").click();
  await button(page, "Start pickup").click();
  await expect(reading).toHaveValue("15");
  await page.reload();
  await expect(reading).toHaveValue("15");
  await expect(textbox(page, "Milk temperature")).toHaveValue("3,5");

  await page.clock.setSystemTime(Date.now() + 3 * HOUR);
  await page.reload();
  await expect(onScreen(page)).toContainText(
    "You left a ticket unfinished here",
  );
  await expect(reading).toHaveValue("");
  await button(page, "Restore").click();
  await expect(reading).toHaveValue("15");
});

test("with no GPS fix, Save does not wait and the ticket is flagged", async ({
  dairy,
  open,
}) => {
  await dairy.addRoute("North", [await dairy.addFarm()]);
  await dairy.startLoad();
  const page = await open(dairy.hauler, { geolocation: undefined });

  await button(page, "Start pickup").click();
  await expect(onScreen(page)).toContainText("No GPS position");
  await enterTicket(page, { reading: 15, sample: "S-1" });
  await expectStored(dairy).toMatchObject([
    { lat: null, lng: null, flags: ["no_position"] },
  ]);
});

test("a write that fails shows an error and keeps the entries for another try", async ({
  dairy,
  open,
}) => {
  await dairy.addRoute("North", [await dairy.addFarm()]);
  await dairy.startLoad();
  const page = await open(dairy.hauler);
  await button(page, "Start pickup").click();
  await fillTicket(page, { "Stick reading": "15", ...rest });

  // The browser's SQLite runs in a worker, so the write is made to fail on its way there.
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (!/insert.* into outbox/i.test(message.data?.source))
        return postMessage.call(this, message);
      Worker.prototype.postMessage = postMessage;
      throw new Error("database or disk is full");
    };
  });
  await button(page, "Save ticket").click();
  await expect(onScreen(page).getByRole("alert")).toContainText("Not saved");
  await expect(page.getByText("Saved on this phone")).toBeHidden();
  await expect(textbox(page, "Stick reading")).toHaveValue("15");

  await button(page, "Save ticket").click();
  await expectStored(dairy).toMatchObject([{ lbs: 1500 }]);
});

test("a farm's second tank is offered after its first, and a repeat or an unusual weight asks once", async ({
  dairy,
  open,
}) => {
  const farm = await dairy.addFarm("Twin Silo", { tank: { name: "East" } });
  const west = await dairy.addTank(farm, {
    name: "West",
    stickUnit: "inches32",
  });
  const haul = await dairy.startLoad();
  for (const days of [4, 3, 2]) {
    await haul.pickUp(farm, 900 + 50 * days, {
      pickedAt: new Date(Date.now() - days * DAY).toISOString(),
    });
  }
  await dairy.addRoute("North", [farm]);
  const page = await open(dairy.hauler);
  const east = page.getByRole("radio", { name: "East" });

  await button(page, "Start pickup").click();
  await east.click();
  await expect(onScreen(page)).toContainText("Usually 1,000 to 1,100 lbs");
  await enterTicket(page, { reading: 10.5, sample: "S-1" });
  await button(page, "Pick up West").click();
  await fillTicket(page, { "32nds": "16" });
  await enterTicket(page, { reading: 20, sample: "S-2" });
  await openTab(page, "Load");

  await page.goto(`/hauler/pickup?producerId=${farm.id}`);
  await expect(east).toContainText("Picked up at");
  await expectAccessible(page);
  await east.click();
  await fillTicket(page, { "Stick reading": "50", ...rest });
  await button(page, "Save ticket").click();
  const question = page.getByRole("dialog", { name: "Is this right?" });
  await expect(question).toContainText("5,000 lbs is unusual for this tank");
  await expect(question).toContainText("already picked up");
  await expectAccessible(page);
  await button(page, "Save anyway").click();

  await expectStored(dairy).toMatchObject([
    {},
    {},
    {},
    { tankId: farm.tank.id, lbs: 1050, flags: ["repeat_pickup"] },
    { tankId: west.id, lbs: 2050, flags: [] },
    { lbs: 5000, flags: ["repeat_pickup", "unusual_weight"] },
  ]);
});

test("an unknown tank offers a search, and another farm's tank asks before switching", async ({
  dairy,
  open,
}) => {
  const stop = await dairy.addFarm("Alder Creek");
  await dairy.addFarm("Birch Hollow");
  const far = await dairy.addFarm("Clover Bend", { lat: farmSpot.lat + 0.01 });
  await dairy.addRoute("North", [stop]);
  await dairy.startLoad();
  const page = await open(dairy.hauler);
  const screen = onScreen(page);

  await button(page, "Start pickup").click();
  await fillTicket(page, { "Stick reading": "15" });
  await typeScan(page, "Scan tank", "NO-SUCH-TANK");
  await expect(
    page.getByRole("dialog", { name: "Tank not found" }),
  ).toBeVisible();
  await button(page, "Search by producer").click();
  await page.getByLabel("Name or producer number").fill("birch");
  await page.getByRole("button", { name: "Birch Hollow" }).click();

  await typeScan(page, "Scan tank", far.tank.barcode);
  await button(page, "Keep this farm").click();
  await expect(screen).toContainText("Birch Hollow");
  await typeScan(page, "Scan tank", far.tank.barcode);
  await button(page, "Switch farm").click();
  await expect(screen).toContainText("More than 500 m from this farm");
  await fillTicket(page, rest);
  await button(page, "Save ticket").click();
  await expectStored(dairy).toMatchObject([
    { producerId: far.id, lbs: 1500, flags: ["far_from_farm"] },
  ]);

  await button(page, "Start pickup").click();
  await expect(screen).toContainText("Alder Creek");
  await expect(textbox(page, "Stick reading")).toHaveValue("");
});

import { expect, expectAccessible, test } from "./fixtures";
import {
  button,
  confirmDelivery,
  endShift,
  enterDelivery,
  onScreen,
  openTab,
  pickUpNext,
  startShift,
  title,
} from "./hauler-steps";

test("phone and portal end a day of two loads with the same figures", async ({
  dairy,
  open,
}) => {
  await dairy.addPlant("Hilltop Cheese");
  await dairy.addFarm("Müller Farm");
  await dairy.addFarm("Clover Bend");
  await dairy.addRoute("North Ridge", [
    await dairy.addFarm("Alder Creek"),
    await dairy.addFarm("Twin Silo"),
    await dairy.addFarm("Birch Hollow"),
  ]);
  const [phone, portal] = await Promise.all([
    open(dairy.hauler),
    open(dairy.dispatcher),
  ]);
  const screen = onScreen(phone);
  const routeRow = portal.getByRole("row", { name: "North Ridge" });
  const routePanel = portal.getByRole("complementary", { name: "North Ridge" });
  const firstLoadRow = portal.getByRole("row", { name: "40,000" });
  const secondLoadRow = portal.getByRole("row", { name: "21,000" });

  await portal.getByRole("link", { name: "Routes" }).click();
  await routeRow.click();
  await startShift(phone);

  await test.step("the portal follows two pickups and a skip", async () => {
    await openTab(phone, "Route");
    await pickUpNext(phone, { reading: 250, sample: "S-1" });
    await button(phone, "Skip").click();
    await phone.getByRole("radio", { name: "Still milking" }).click();
    await expectAccessible(phone);
    await button(phone, "Skip stop").click();
    await expect(phone.getByRole("dialog")).toBeHidden();
    await pickUpNext(phone, { reading: 150, sample: "S-2" });
    await expect(routePanel).toContainText(
      /Alder Creek.*25,000.*Twin Silo.*Still milking.*Birch Hollow.*15,000/,
    );
  });

  await test.step("38,000 lbs weighed of 40,000 is flagged for variance", async () => {
    await portal.getByRole("link", { name: "Loads" }).click();
    await openTab(phone, "Load");
    await button(phone, "Deliver").click();
    await enterDelivery(phone, { lbs: "38,000" });
    await button(phone, "Slide to confirm").press("Enter");
    await button(phone, "Close load").click();
    await expect(firstLoadRow).toContainText(/Closed.*Variance/);
  });

  await test.step("a stop that the office adds reaches the phone", async () => {
    await portal.getByRole("link", { name: "Routes" }).click();
    await routeRow.click();
    await button(portal, "Edit").click();
    await portal.getByRole("searchbox", { name: "Add a stop" }).fill("clover");
    await portal.getByRole("button", { name: "Clover Bend" }).click();
    await button(portal, "Save route").click();
    await expect(screen).toContainText(
      "The office added Clover Bend to North Ridge.",
    );
    await expect(screen).toContainText("Next: Clover Bend");
    await pickUpNext(phone, { reading: 120, sample: "S-3" });
  });

  await test.step("an unplanned stop reaches the portal", async () => {
    await openTab(phone, "Route");
    await button(phone, "Add unplanned stop").click();
    const searchResult = phone.getByRole("button", { name: "Müller Farm" });
    await expect(searchResult).toBeVisible();
    await expectAccessible(phone);
    await searchResult.click();
    await pickUpNext(phone, { reading: 90, sample: "S-4" });
    await expect(routePanel).toContainText(/Müller Farm.*9,000/);
    await expect(routePanel).toContainText("Picked up61,000 lbs");
  });

  await test.step("the second load is split between two plants", async () => {
    await portal.getByRole("link", { name: "Loads" }).click();
    await openTab(phone, "Load");
    await button(phone, "Deliver").click();
    await enterDelivery(phone, { lbs: 13_000 });
    await button(phone, "Slide to confirm").press("Enter");
    await button(phone, "Take the rest to another plant").click();
    await expect(secondLoadRow).toContainText("Delivering");
    await expect(secondLoadRow).not.toContainText("Variance");
    await enterDelivery(phone, { plant: "Hilltop Cheese", lbs: 7950 });
    await confirmDelivery(phone);
    await expect(secondLoadRow).toContainText("Closed");
  });

  await test.step("both sides show the same totals", async () => {
    await endShift(phone);
    await expect(screen).toContainText(
      /61,000 lbspicked up on 4 tickets.*1Skipped2Loads.*58,950 lbs/,
    );
    await screen.getByRole("button", { name: "21,000 lbs" }).click();
    await expect(title(phone, "Finished load")).toBeVisible();
    await expectAccessible(phone);
    await secondLoadRow.click();
    for (const loadView of [screen, portal.getByRole("complementary")]) {
      await expect(loadView).toContainText(
        /Clover Bend.*12,000.*Müller Farm.*9,000/,
      );
      await expect(loadView).toContainText(/Lakeside Plant.*13,000/);
      await expect(loadView).toContainText(/Hilltop Cheese.*7,950/);
      await expect(loadView).toContainText("50 lbs under (0.24%), within 2%");
    }
  });
});

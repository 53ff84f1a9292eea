import { expect, expectAccessible, test } from "./fixtures";
import {
  button,
  confirmDelivery,
  enterDelivery,
  enterTicket,
  onScreen,
  openTab,
  pickUpNext,
  startShift,
  textbox,
  title,
} from "./hauler-steps";
import { typeScan } from "./pickup-steps";

test("with no signal, a co-mingled load adds up, blocks End shift, and is split between two plants", async ({
  dairy,
  open,
}) => {
  const awkward = `O'Brien & Müller, "Nord"`;
  const hilltop = await dairy.addPlant("Hilltop Cheese");
  await dairy.addRoute("North Ridge", [
    await dairy.addFarm("Birch Hollow"),
    await dairy.addFarm(awkward, { producerNo: "00417" }),
  ]);
  const phone = await open(dairy.hauler);
  const screen = onScreen(phone);
  await expect(screen).toContainText("1 route today");
  await expectAccessible(phone);
  await phone.context().setOffline(true);

  await startShift(phone);
  await pickUpNext(phone, { reading: 250, sample: "S-1" });
  await pickUpNext(phone, { reading: 150, sample: "S-2" });
  await expect(screen).toContainText("Next: Lakeside Plant");
  await expectAccessible(phone);

  await test.step("End shift is blocked", async () => {
    await button(phone, "End shift").click();
    await expect(screen.getByRole("alert")).toContainText(
      "Deliver or cancel open load",
    );
    await expect(textbox(phone, "Ending odometer")).toBeHidden();
    await expectAccessible(phone);
    await button(phone, "Back").click();
  });

  await test.step("Load shows both tickets, their sum and the manifest", async () => {
    await openTab(phone, "Load");
    await expect(
      screen.getByRole("button", { name: "Birch Hollow" }),
    ).toContainText(/S-1.*25,000 lbs.*On phone/);
    await expect(screen.getByRole("button", { name: awkward })).toContainText(
      /S-2.*15,000 lbs/,
    );
    await expect(screen).toContainText(
      "40,000 lbsfrom 2 producers10,000lbs of room",
    );
    await expectAccessible(phone);
    await screen.getByRole("button", { name: "Seal numbers" }).click();
    await typeScan(phone, "Scan seal", "0071");
    await textbox(phone, "Seal number").fill("<b>hi</b>");
    await button(phone, "Save seals").click();
    await button(phone, "Manifest").click();
    const manifest = phone
      .frameLocator("iframe[title=Printout]")
      .locator("body");
    for (const words of [awkward, "00417", "0071, <b>hi</b>", "40,000 lbs"])
      await expect(manifest).toContainText(words);
  });

  await test.step("the first part keeps its typing, is saved once and can be corrected", async () => {
    await button(phone, "Deliver").click();
    await phone.getByRole("radio", { name: "Gross and tare" }).click();
    await textbox(phone, "Gross weight").fill("68,000");
    await button(phone, "Back").click();
    await button(phone, "Deliver").click();
    await expect(textbox(phone, "Gross weight")).toHaveValue("68,000");
    await textbox(phone, "Tare weight").fill("43 000");
    await button(phone, "Add another plant").dblclick();
    await expect(screen).toContainText("15,000 lbs still to deliver");
    await screen.getByRole("button", { name: "Lakeside Plant" }).click();
    await phone
      .getByRole("dialog")
      .getByRole("textbox", { name: "Tare weight" })
      .fill("42000");
    await button(phone, "Save delivery").click();
    await expect(screen).toContainText("14,000 lbs still to deliver");
  });

  await test.step("the second part closes the load", async () => {
    await button(phone, "Slide to confirm").press("Enter");
    await expect(phone.getByRole("dialog")).toContainText(
      "Close with 14,000 lbs not delivered?",
    );
    await button(phone, "Take the rest to another plant").click();
    await typeScan(phone, "Scan plant", hilltop.barcode.toLowerCase());
    await enterDelivery(phone, { lbs: 13_880 });
    await expect(screen).toContainText("120 lbs under (0.30%), within 2%");
    await expectAccessible(phone);
    await confirmDelivery(phone);
  });

  await test.step("End shift warns, refuses a low odometer and sums up", async () => {
    await button(phone, "End shift").click();
    await expect(screen).toContainText("2 tickets not synced");
    await textbox(phone, "Ending odometer").fill("999");
    await button(phone, "End shift").click();
    await expect(screen).toContainText(
      "This is below the starting reading of 1,000",
    );
    await expectAccessible(phone);
    await textbox(phone, "Ending odometer").fill("1,142");
    await button(phone, "End shift").click();
    await expect(screen).toContainText(
      /40,000 lbs.*2 tickets.*39,880 lbs.*142 mi/,
    );
    await expectAccessible(phone);
  });

  await phone.context().setOffline(false);
  await expect(screen).not.toContainText("not synced");
  const { body } = await dairy.hauler.request("GET", "/sync/snapshot");
  expect(body).toMatchObject({
    held: [],
    shifts: [{ endOdo: 1142 }],
    loads: [
      { status: "closed", totalLbs: 40_000, seals: ["0071", "<b>hi</b>"] },
    ],
  });
  expect(body.deliveries.map(({ scaleLbs }) => scaleLbs).sort()).toEqual([
    13_880, 26_000,
  ]);
});

test("the route follows the truck, warns of a stop that will not fit, and takes skips and added stops", async ({
  server,
  dairy,
  open,
}) => {
  const farms = [
    await dairy.addFarm("Alder Creek", { lat: 44.7 }),
    await dairy.addFarm("Twin Silo"),
    await dairy.addFarm("Clover Bend", { lat: 44.8 }),
  ];
  await dairy.addFarm("Müller Farm", { lat: 44.9 });
  const earlier = await dairy.startLoad({
    by: await server.addUser("hauler"),
    truckId: (await dairy.addTruck({ capacityLbs: 70_000 })).id,
  });
  for (const farm of farms) await earlier.pickUp(farm, 20_000);
  await dairy.addRoute("North Ridge", farms);
  const phone = await open(dairy.hauler);
  const screen = onScreen(phone);
  const stop = (name: string) => screen.getByRole("button", { name });

  await startShift(phone);
  await expect(screen).toContainText(
    "Next: Twin SiloStop 2 of 3 · You are here",
  );
  await expect(screen).toContainText(
    "Clover Bend may not fitAbout 10,000 lbs too much",
  );
  await openTab(phone, "Route");
  await expect(stop("Alder Creek")).toContainText(
    "2.8 mi · usually 20,000 lbsPending",
  );
  await expectAccessible(phone);

  await button(phone, "Skip").click();
  await phone.getByRole("radio", { name: "Milk refused" }).click();
  await button(phone, "Skip stop").click();
  await expect(phone.getByRole("dialog")).toContainText("Required");
  await textbox(phone, "Milk temperature").fill("12,5");
  await button(phone, "Skip stop").click();
  await expect(stop("Twin Silo")).toContainText(
    /Milk refused · 12.5\s°C.*Skipped/,
  );
  await expect(screen).not.toContainText("may not fit");
  await stop("Twin Silo").click();
  await button(phone, "Undo skip").click();
  await expect(screen).toContainText("Clover Bend may not fit");

  await button(phone, "Add unplanned stop").click();
  const search = phone.getByRole("dialog");
  await textbox(phone, "Name or producer number").fill("MULLER");
  await expect(search).not.toContainText("Alder Creek");
  await search.getByRole("button", { name: "Müller Farm" }).click();
  await expect(stop("Müller Farm")).toContainText(/Unplanned.*Pending/);

  await stop("Alder Creek").click();
  await expect(title(phone, "Pickup ticket")).toBeVisible();
  await expect(screen).toContainText("Alder Creek");
});

test("a shift with no route asks about an odd odometer, and a cancelled load keeps its ticket", async ({
  server,
  dairy,
  open,
}) => {
  await dairy.addFarm("Birch Hollow");
  const earlier = await dairy.startLoad({ by: await server.addUser("hauler") });
  await earlier.cancel();
  await earlier.endShift(1100);
  const phone = await open(dairy.hauler);
  const screen = onScreen(phone);

  await button(phone, "Start shift").click();
  await button(phone, "Scan truck").click();
  await textbox(phone, "Type the code").fill("NOPE");
  await expectAccessible(phone);
  await button(phone, "Use code").click();
  await expect(screen).toContainText("No truck in use has the code NOPE");
  await typeScan(phone, "Scan truck", dairy.truck.barcode);
  await textbox(phone, "Starting odometer").fill("11,000");
  await button(phone, "Back").click();
  await button(phone, "Keep editing").click();
  await expectAccessible(phone);
  await button(phone, "Start shift").click();
  await expect(phone.getByRole("dialog")).toContainText(
    "9,900 mi above this truck’s last reading of 1,100",
  );
  await button(phone, "Yes, it’s right").click();
  await expect(screen).toContainText("Ready for a pickup");

  await openTab(phone, "Route");
  await button(phone, "Add unplanned stop").click();
  await phone.getByRole("button", { name: "Birch Hollow" }).click();
  await enterTicket(phone, { reading: 90, sample: "S-1" });
  await openTab(phone, "Today");
  await button(phone, "End shift").click();
  await button(phone, "Cancel load").click();
  const confirm = phone
    .getByRole("dialog")
    .getByRole("button", { name: "Cancel load" });
  await confirm.click();
  await expect(phone.getByRole("dialog")).toContainText("Give a reason");
  await textbox(phone, "Reason").fill("Pump failed");
  await confirm.click();
  await expect(textbox(phone, "Ending odometer")).toBeVisible();

  await expect
    .poll(
      async () => (await dairy.hauler.request("GET", "/sync/snapshot")).body,
    )
    .toMatchObject({
      shifts: [{ startOdo: 11_000 }],
      loads: [{ status: "cancelled", cancelReason: "Pump failed" }],
      tickets: [
        {
          lbs: 9000,
          voided: false,
          flags: expect.arrayContaining(["load_cancelled"]),
        },
      ],
    });
});

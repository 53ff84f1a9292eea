import { revisionOf } from "../support/dairy";
import { expect, expectAccessible, test } from "./fixtures";
import { button, onScreen, pickUpNext, textbox } from "./hauler-steps";
import { expectStored, fillTicket, openTicket } from "./pickup-steps";

test("a saved ticket prints with no signal, and can be edited and then voided", async ({
  dairy,
  open,
}) => {
  const name = `O'Brien & Müller, "Nord"`;
  await dairy.addRoute("North", [
    await dairy.addFarm(name, { producerNo: "00417" }),
  ]);
  await dairy.startLoad();
  const page = await open(dairy.hauler);
  await button(page, "Start pickup").click();
  await page.context().setOffline(true);

  await button(page, "Switch to °F").click();
  await button(page, "Add a note").click();
  await fillTicket(page, {
    "Stick reading": "15",
    "Milk temperature": "38.15",
    Note: "<b>hi</b>\n=1+1",
    "Sample vial": "S-1",
  });
  await button(page, "Save ticket").click();
  await page.getByRole("button", { name: "Last ticket and receipt" }).click();
  await expect(onScreen(page)).toContainText("On phone");
  await expectAccessible(page);
  await button(page, "Print receipt").click();
  const receipt = page.frameLocator("iframe[title=Printout]").locator("body");
  for (const words of [
    name,
    "00417",
    "1,500 lbs",
    "WI-55501",
    "<b>hi</b> =1+1",
  ])
    await expect(receipt).toContainText(words);

  await button(page, "Edit ticket").click();
  await fillTicket(page, { "Stick reading": "16" });
  await expect(onScreen(page)).toContainText("Was 1,500 lbs");
  await button(page, "Save ticket").click();
  await page.context().setOffline(false);
  await expectStored(dairy).toMatchObject([
    { lbs: 1600, tempC: 3.416666667, voided: false },
  ]);

  await button(page, "Void ticket").click();
  await textbox(page, "Reason").fill("Wrong farm");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Void ticket" })
    .click();
  await expect(onScreen(page)).toContainText("Voided");
  await expect(button(page, "Edit ticket")).toBeHidden();

  await button(page, "Back").click();
  await pickUpNext(page, { reading: 17, temperature: "38", sample: "S-1" });
  await expectStored(dairy).toMatchObject([
    { voided: true, editReason: "Wrong farm" },
    { lbs: 1700, sampleBarcode: "S-1", flags: [] },
  ]);
});

test("a rejected ticket is resubmitted from a closed load, and is then locked", async ({
  dairy,
  open,
}) => {
  const haul = await dairy.startLoad();
  const ticket = await haul.pickUp(await dairy.addFarm(), 9600);
  await haul.deliver(6900);
  await haul.close();
  await haul.endShift();
  const page = await open(dairy.hauler);
  const reason = "The farm's slip says 6,900.";
  await dairy.dispatcher.request("POST", `/tickets/${ticket.id}/reject`, {
    reason,
    version: ticket.version,
  });

  await button(page, "Fix and resubmit").click();
  await expect(textbox(page, "Stick reading")).toHaveValue("96");
  await expect(onScreen(page)).toContainText(reason);
  await fillTicket(page, { "Stick reading": "69" });
  await button(page, "Resubmit ticket").click();
  await expectStored(dairy).toMatchObject([
    { id: ticket.id, lbs: 6900, reviewState: "new", pickedAt: ticket.pickedAt },
  ]);

  await page.goto(`/hauler/ticket?ticketId=${ticket.id}`);
  await expect(onScreen(page)).toContainText("This load is closed");
  await expect(button(page, "Edit ticket")).toBeHidden();
});

test("a ticket that the server refused is fixed with another vial", async ({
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
  await dairy.addRoute("North", [await dairy.addFarm("Alder Creek")]);
  await dairy.startLoad();
  const page = await open(dairy.hauler);
  await expect(button(page, "Start pickup")).toBeVisible();
  await page.context().setOffline(true);
  await pickUpNext(page, { reading: 15, sample: "S-1001" });
  await page.context().setOffline(false);

  await openTicket(page, "Alder Creek");
  await button(page, "Fix ticket").click();
  await expect(button(page, "Save ticket")).toBeDisabled();
  await fillTicket(page, { "Sample vial": "S-1002" });
  await button(page, "Save ticket").click();
  await expectStored(dairy).toMatchObject([
    { lbs: 1500, sampleBarcode: "S-1002" },
  ]);
  await expect(onScreen(page)).toContainText("Synced");
});

test("the office's edit needs a reason, and a conflict keeps what was typed", async ({
  dairy,
  open,
}) => {
  const haul = await dairy.startLoad();
  const ticket = await haul.pickUp(await dairy.addFarm(), 1500, {
    tempC: 3.388888889,
  });
  const page = await open(dairy.dispatcher);
  await page.goto(`/office/tickets?ticket=${ticket.id}`);
  await page.getByRole("button", { name: "Edit" }).click();
  const editor = page.getByRole("dialog", { name: "Edit ticket" });

  await fillTicket(page, { "Stick reading": "16" });
  await button(page, "Save ticket").click();
  await expect(editor).toContainText("Give a reason");
  await fillTicket(page, { Reason: "Farm's slip" });
  await dairy.hauler.sync(
    "ticketRevision",
    revisionOf(ticket, { reading: 17 }),
  );
  await expect(editor).toContainText("It now has 1,700 lbs");
  await expect(textbox(page, "Stick reading")).toHaveValue("16");
  await expectAccessible(page);

  await button(page, "Keep mine").click();
  await button(page, "Save ticket").click();
  await expect(editor).toBeHidden();
  await expectStored(dairy).toMatchObject([
    {
      lbs: 1600,
      tempC: ticket.tempC,
      pickedAt: ticket.pickedAt,
      editReason: "Farm's slip",
    },
  ]);
});

test("a paper ticket whose reply is lost, and is then corrected, is stored once", async ({
  dairy,
  open,
}) => {
  await dairy.addFarm("Alder Creek");
  const haul = await dairy.startLoad();
  const page = await open(dairy.dispatcher);
  await page.goto(`/office/loads?load=${haul.load.id}`);
  await button(page, "Add ticket").click();
  const editor = page.getByRole("dialog", { name: "Key in a paper ticket" });
  await editor.getByRole("searchbox").fill("alder");
  await editor.getByRole("button", { name: "Alder Creek" }).click();
  await fillTicket(page, { "Stick reading": "15", "Milk temperature": "3" });
  await editor.getByRole("checkbox", { name: "No sample was taken" }).click();
  await editor.getByLabel("Pickup time").fill("00:00");

  await page.route(
    "/tickets",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await button(page, "Save ticket").click();
  await expect(editor.getByRole("alert")).toBeVisible();
  await fillTicket(page, { "Stick reading": "16" });
  await button(page, "Save ticket").click();
  await expect(editor).toBeHidden();
  await expectStored(dairy).toMatchObject([
    { lbs: 1600, sampleBarcode: null, flags: ["no_sample", "keyed"] },
  ]);
});

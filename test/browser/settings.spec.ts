import { write } from "../support/messages";
import { expect, expectAccessible, signInAs, test } from "./fixtures";
import { openTab } from "./hauler-steps";

test("Settings shows each permission as it changes, and keeps the theme and units", async ({
  dairy,
  open,
}) => {
  const phone = await open(dairy.hauler, { permissions: [] });
  await openTab(phone, "Settings");
  await expect(phone.getByText("Hauler · Licence WI-55501")).toBeVisible();
  await expect(
    phone.getByText("Keep this phone on vehicle power"),
  ).toBeVisible();
  await expect(phone.getByText(/^Last synced \d/)).toBeVisible();
  await expect(phone.getByText(/^Milkshed \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(
    phone.getByRole("button", { name: "Allow location" }),
  ).toBeVisible();
  await expectAccessible(phone);

  await phone.context().grantPermissions(["geolocation", "notifications"]);
  await openTab(phone, "Today");
  await phone.evaluate(() =>
    document.dispatchEvent(new Event("visibilitychange")),
  );
  await openTab(phone, "Settings");
  for (const name of ["Location", "Notifications"])
    await expect(phone.getByRole("group", { name })).toContainText("Allowed");

  const choices = ["Night", "°F", "Kilometres"].map((name) =>
    phone.getByRole("radio", { name }),
  );
  for (const choice of choices) await choice.click();
  await phone.reload();
  for (const choice of choices) await expect(choice).toBeChecked();
  await expectAccessible(phone);
});

test("signing out and deleting local data are blocked until nothing is pending", async ({
  dairy,
  open,
}) => {
  const phone = await open(dairy.hauler);
  const sheet = phone.getByRole("dialog");
  await openTab(phone, "Messages");
  await expect(phone.getByText("No messages yet")).toBeVisible();
  await phone.context().setOffline(true);
  await phone.getByRole("button", { name: "Call me" }).click();

  for (const name of ["Sign out", "Delete local data"]) {
    await openTab(phone, "Settings");
    await phone.getByRole("button", { name }).click();
    await expect(sheet).toContainText("1 message not synced");
    await expect(sheet.getByRole("button", { name })).toHaveCount(0);
    await sheet.getByRole("button", { name: "Open sync queue" }).click();
    await expect(
      phone.getByRole("heading", { name: "Sync queue" }),
    ).toBeVisible();
    await phone.getByRole("button", { name: "Back" }).click();
  }

  await phone.context().setOffline(false);
  await phone.getByRole("button", { name: "Delete local data" }).click();
  await sheet.getByRole("button", { name: "Delete local data" }).click();
  await expect(phone.getByText("Local data deleted")).toBeVisible();
  await openTab(phone, "Messages");
  await expect(phone.getByRole("article")).toHaveText([/^Call me.*Sent$/]);
});

test("after sign-out the next driver sees nothing of the last", async ({
  server,
  dairy,
  open,
}) => {
  const next = await server.addUser("hauler", "Nico Next");
  await dairy.addRoute("North Ridge", [await dairy.addFarm("Alder Creek")]);
  await write(dairy.dispatcher, dairy.hauler, "The gate code is 4417");
  const phone = await open(dairy.hauler);
  const composer = phone.getByRole("textbox", { name: "Message" });
  await expect(phone.getByText("North Ridge").first()).toBeVisible();
  await openTab(phone, "Messages");
  await expect(phone.getByRole("article")).toContainText("gate code");
  await composer.fill("Half typed");
  await openTab(phone, "Settings");
  await phone.getByRole("button", { name: "Sign out" }).click();
  await phone
    .getByRole("dialog")
    .getByRole("button", { name: "Sign out" })
    .click();

  await signInAs(phone, next.login);
  await openTab(phone, "Messages");
  await expect(phone.getByText("No messages yet")).toBeVisible();
  await expect(composer).toHaveValue("");
  for (const tab of ["Today", "Route", "Load", "Settings"])
    await openTab(phone, tab);
  await expect(phone.getByText(next.login.email)).toBeVisible();
  await expect(phone.locator("body")).not.toContainText(
    /Harper|North Ridge|Alder Creek|gate code/,
  );
});

import type { Page } from "@playwright/test";
import {
  getLoadedScriptKb,
  SIGN_IN_SCRIPT_LIMIT_KB,
} from "../../dev/script-size";
import { takeCode } from "../support/mail";
import { expect, expectAccessible, signInAs, test } from "./fixtures";

const field = (page: Page, label: string) =>
  page.getByRole("textbox", { name: label, exact: true });
const press = (page: Page, name: string) =>
  page.getByRole("button", { name, exact: true }).click();

test("Sign-in stays within its download limit", async ({ open }) => {
  const page = await open(null);
  await expect(field(page, "Email")).toBeVisible();
  const loadedKb = await getLoadedScriptKb(page);
  expect(loadedKb).toBeGreaterThan(0);
  expect(loadedKb).toBeLessThanOrEqual(SIGN_IN_SCRIPT_LIMIT_KB);
});

test("a link survives Sign-in, reloads and the end of the session", async ({
  server,
  open,
}) => {
  const [admin, dispatcher] = await Promise.all([
    server.addUser("admin"),
    server.addUser("dispatcher"),
  ]);
  const link = "/office/masters?tab=trucks";
  const page = await open(null, { viewport: { width: 1280, height: 800 } });
  await page.goto(link);
  await expect(page).toHaveURL("/sign-in");
  await page.reload();
  await expect(page).toHaveTitle("Sign in · Milkshed");

  await press(page, "Sign in");
  await expect(page.getByText("Required")).toHaveCount(2);
  await field(page, "Email").fill(dispatcher.login.email);
  await field(page, "Password").fill("not the password");
  await page.keyboard.press("Enter");
  await expect(
    page.getByText("That email and password do not match."),
  ).toBeVisible();
  await expectAccessible(page);

  await signInAs(page, dispatcher.login);
  await expect(page).toHaveTitle("Masters · Milkshed");
  await page.reload();
  await expect(page).toHaveTitle("Masters · Milkshed");
  await expect(page).toHaveURL(link);

  const [cookie] = await page.context().cookies();
  expect(cookie).toMatchObject({ httpOnly: true, sameSite: "Strict" });
  const readable = await page.evaluate(() =>
    JSON.stringify([localStorage, sessionStorage, document.cookie]),
  );
  expect(readable).not.toContain(cookie.value.split(".")[1]);

  await admin.request("POST", `/users/${dispatcher.user.id}/sign-out`);
  await expect(page.getByText("Your session has ended")).toBeVisible();
  await signInAs(page, dispatcher.login);
  await expect(page).toHaveURL(link);
});

test("a hauler who forgot the password gets back in with a mailed code", async ({
  server,
  open,
}) => {
  const { email } = (await server.addUser("hauler")).login;
  const page = await open(null);
  await field(page, "Email").fill(email);
  await press(page, "Forgot password?");
  await press(page, "Send code");
  await expect(page.getByText("a code is on its way")).toBeVisible();

  await field(page, "New password").fill("cows before dawn");
  await field(page, "Code").fill("wrong123");
  await press(page, "Save and sign in");
  await expect(
    page.getByText("That code is wrong or has expired."),
  ).toBeVisible();
  await expectAccessible(page);

  await field(page, "Code").fill(await takeCode(server.mailbox, email));
  await press(page, "Save and sign in");
  await expect(page).toHaveTitle("Today · Milkshed");
  await page.goto("/office/export");
  await expect(page).toHaveURL("/hauler/today");
});

test("an invited hauler chooses a password, changes it, and signs out while offline", async ({
  server,
  open,
}) => {
  const email = "noa@example.com";
  const admin = await server.addUser("admin");
  await admin.request("POST", "/users", {
    name: "Noa New",
    email,
    role: "hauler",
  });
  const page = await open(null);
  await press(page, "I have a code");
  await field(page, "Code").fill(await takeCode(server.mailbox, email));
  await field(page, "Email").fill(email);
  await field(page, "New password").fill("the first password");
  await press(page, "Save and sign in");
  await expect(page).toHaveTitle("Today · Milkshed");

  await page.goto("/hauler/settings");
  await page.getByRole("button", { name: "Change password" }).click();
  await field(page, "Current password").fill("the first password");
  await field(page, "New password").fill("the second password");
  await expectAccessible(page);
  await press(page, "Save password");
  await expect(page.getByText("Password changed")).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Sign out" }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Sign out" })
    .click();
  await expect(page).toHaveURL("/sign-in");
  await page.context().setOffline(false);
  await expect.poll(() => page.context().cookies()).toEqual([]);

  await page.reload();
  await signInAs(page, { email, password: "the second password" });
  await expect(page).toHaveTitle("Today · Milkshed");
});
